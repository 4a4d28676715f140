import { AddThreadsScreen } from './addMany/AddThreadsScreen';
import { BeadFormScreen } from './forms/BeadFormScreen';
import { FabricFormScreen } from './forms/FabricFormScreen';
import { ThreadFormScreen } from './forms/ThreadFormScreen';

export const suppliesStackScreens = {
  ThreadForm: ThreadFormScreen,
  FabricForm: FabricFormScreen,
  BeadForm: BeadFormScreen,
  AddThreads: AddThreadsScreen,
};
