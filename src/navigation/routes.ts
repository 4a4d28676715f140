import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { PremiumFeature } from '@/domain/entitlement';

export type TabParamList = {
  Projects: undefined;
  Patterns: undefined;
  Supplies: { neededForProjectId?: string } | undefined;
  Goals: undefined;
  More: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Import: { importId: string };
  Viewer: { projectId: string };
  CatalogDetail: { entryId: string };
  CatalogCollection: { collectionId: string; title: string };
  /** Edits `threadId`, or adds a thread prefilled with the other parameters. */
  ThreadForm: { threadId?: string; brand?: string; code?: string; name?: string; rgb?: string } | undefined;
  FabricForm: { fabricId?: string } | undefined;
  /** Edits `beadId`, or adds a bead prefilled with the other parameters. */
  BeadForm: { beadId?: string; brand?: string; code?: string; color?: string } | undefined;
  AddThreads: undefined;
  Calculator: { projectId?: string } | undefined;
  FinishedProjects: undefined;
  SignIn: undefined;
  Account: undefined;
  DeleteAccount: undefined;
  Backup: undefined;
  BackupHistory: undefined;
  BackupFile: undefined;
  Paywall: { feature?: PremiumFeature } | undefined;
  Subscription: undefined;
  Settings: undefined;
  About: undefined;
  Legal: { document: 'terms' | 'privacy' };
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  NativeStackScreenProps<RootStackParamList>
>;
