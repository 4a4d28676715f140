export const paywallStackScreens = {};
