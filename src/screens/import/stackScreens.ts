export const importStackScreens = {};
