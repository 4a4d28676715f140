export const moreStackScreens = {};
