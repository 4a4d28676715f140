export const suppliesStackScreens = {};
