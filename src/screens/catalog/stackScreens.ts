export const catalogStackScreens = {};
