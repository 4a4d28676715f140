import { ViewerScreen } from './ViewerScreen';

export const viewerStackScreens = { Viewer: ViewerScreen };
