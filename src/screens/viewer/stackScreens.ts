export const viewerStackScreens = {};
