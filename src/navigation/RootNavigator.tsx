import { NavigationContainer } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';

import { useNavigationTheme } from '@/components/layout';
import { accountStackScreens } from '@/screens/account/stackScreens';
import { calculatorStackScreens } from '@/screens/calculator/stackScreens';
import { catalogStackScreens } from '@/screens/catalog/stackScreens';
import { goalsStackScreens } from '@/screens/goals/stackScreens';
import { importStackScreens } from '@/screens/import/stackScreens';
import { moreStackScreens } from '@/screens/more/stackScreens';
import { paywallStackScreens } from '@/screens/paywall/stackScreens';
import { suppliesStackScreens } from '@/screens/supplies/stackScreens';
import { viewerStackScreens } from '@/screens/viewer/stackScreens';

import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

const SCREENS = {
  ...importStackScreens,
  ...viewerStackScreens,
  ...catalogStackScreens,
  ...suppliesStackScreens,
  ...calculatorStackScreens,
  ...goalsStackScreens,
  ...accountStackScreens,
  ...paywallStackScreens,
  ...moreStackScreens,
};

const OPTIONS: Record<string, NativeStackNavigationOptions> = {
  Viewer: { gestureEnabled: false },
  Import: { animation: 'fade', gestureEnabled: false },
  Paywall: { animation: 'slide_from_bottom', gestureEnabled: false },
};

export function RootNavigator(): ReactElement {
  const theme = useNavigationTheme();
  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {Object.entries(SCREENS).map(([name, component]) => (
          <Stack.Screen
            key={name}
            name={name as 'About'}
            component={component as ComponentType}
            options={OPTIONS[name]}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
