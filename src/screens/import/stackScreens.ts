import { ImportScreen } from './ImportScreen';

export const importStackScreens = { Import: ImportScreen };
