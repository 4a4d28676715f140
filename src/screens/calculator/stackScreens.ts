export const calculatorStackScreens = {};
