export const goalsStackScreens = {};
