export const accountStackScreens = {};
