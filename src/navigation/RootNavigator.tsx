import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useNavigationTheme } from '@/components/layout';
import { AboutScreen } from '@/screens/about/AboutScreen';
import { LegalScreen } from '@/screens/about/LegalScreen';
import { AccountScreen } from '@/screens/account/AccountScreen';
import { DeleteAccountScreen } from '@/screens/account/DeleteAccountScreen';
import { SignInScreen } from '@/screens/account/SignInScreen';
import { BackupFileScreen } from '@/screens/backup/BackupFileScreen';
import { BackupHistoryScreen } from '@/screens/backup/BackupHistoryScreen';
import { BackupScreen } from '@/screens/backup/BackupScreen';
import { CalculatorScreen } from '@/screens/calculator/CalculatorScreen';
import { CollectionScreen } from '@/screens/catalog/CollectionScreen';
import { DetailScreen } from '@/screens/catalog/detail/DetailScreen';
import { FinishedProjectsScreen } from '@/screens/goals/FinishedProjectsScreen';
import { ImportScreen } from '@/screens/import/ImportScreen';
import { PaywallScreen } from '@/screens/paywall/PaywallScreen';
import { SubscriptionScreen } from '@/screens/paywall/SubscriptionScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { AddThreadsScreen } from '@/screens/supplies/addMany/AddThreadsScreen';
import { BeadFormScreen } from '@/screens/supplies/forms/BeadFormScreen';
import { FabricFormScreen } from '@/screens/supplies/forms/FabricFormScreen';
import { ThreadFormScreen } from '@/screens/supplies/forms/ThreadFormScreen';
import { ViewerScreen } from '@/screens/viewer/ViewerScreen';

import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** No screen is a native modal, which on iOS would cover the app's sheets, dialogs and toasts. */
export function RootNavigator() {
  const theme = useNavigationTheme();
  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen
          name="Import"
          component={ImportScreen}
          options={{ animation: 'fade', gestureEnabled: false }}
        />
        <Stack.Screen name="Viewer" component={ViewerScreen} options={{ gestureEnabled: false }} />
        <Stack.Screen name="CatalogDetail" component={DetailScreen} />
        <Stack.Screen name="CatalogCollection" component={CollectionScreen} />
        <Stack.Screen name="ThreadForm" component={ThreadFormScreen} />
        <Stack.Screen name="FabricForm" component={FabricFormScreen} />
        <Stack.Screen name="BeadForm" component={BeadFormScreen} />
        <Stack.Screen name="AddThreads" component={AddThreadsScreen} />
        <Stack.Screen name="Calculator" component={CalculatorScreen} />
        <Stack.Screen name="FinishedProjects" component={FinishedProjectsScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="Account" component={AccountScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="BackupHistory" component={BackupHistoryScreen} />
        <Stack.Screen name="BackupFile" component={BackupFileScreen} />
        <Stack.Screen
          name="Paywall"
          component={PaywallScreen}
          options={{ animation: 'slide_from_bottom', gestureEnabled: false }}
        />
        <Stack.Screen name="Subscription" component={SubscriptionScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Legal" component={LegalScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
