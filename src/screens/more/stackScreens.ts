import { AboutScreen } from '../about/AboutScreen';
import { LegalScreen } from '../about/LegalScreen';
import { SettingsScreen } from '../settings/SettingsScreen';

export const moreStackScreens = { Settings: SettingsScreen, About: AboutScreen, Legal: LegalScreen };
