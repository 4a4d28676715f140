import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { TabBar } from '@/components/layout';
import { CatalogScreen } from '@/screens/catalog/CatalogScreen';
import { GoalsScreen } from '@/screens/goals/GoalsScreen';
import { MoreScreen } from '@/screens/more/MoreScreen';
import { ProjectsScreen } from '@/screens/projects/ProjectsScreen';
import { SuppliesScreen } from '@/screens/supplies/SuppliesScreen';

import type { TabParamList } from './routes';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Projects" component={ProjectsScreen} />
      <Tab.Screen name="Patterns" component={CatalogScreen} />
      <Tab.Screen name="Supplies" component={SuppliesScreen} />
      <Tab.Screen name="Goals" component={GoalsScreen} />
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
}
