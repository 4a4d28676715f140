import { FinishedProjectsScreen } from './FinishedProjectsScreen';

export const goalsStackScreens = { FinishedProjects: FinishedProjectsScreen };
