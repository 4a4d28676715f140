import { BackupFileScreen } from '../backup/BackupFileScreen';
import { BackupHistoryScreen } from '../backup/BackupHistoryScreen';
import { BackupScreen } from '../backup/BackupScreen';
import { AccountScreen } from './AccountScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { SignInScreen } from './SignInScreen';

export const accountStackScreens = {
  SignIn: SignInScreen,
  Account: AccountScreen,
  DeleteAccount: DeleteAccountScreen,
  Backup: BackupScreen,
  BackupHistory: BackupHistoryScreen,
  BackupFile: BackupFileScreen,
};
