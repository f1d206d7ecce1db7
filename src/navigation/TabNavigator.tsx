import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useCallback, useRef } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MenuNavigator } from './MenuNavigator';
import { PressedTabProvider } from './PressedTabProvider';
import { TabBar } from './TabBar';
import { TabScene } from './TabScene';
import { size } from '../constants/tokens';
import { type NewItemDefaults, SetNewItemDefaultsContext } from '../hooks/useNewItemDefaults';
import { AnalyticsScreen } from '../screens/analytics/AnalyticsScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { ItemsScreen } from '../screens/items/ItemsScreen';
import type { TabRoutes } from '../types/routes';

const Tab = createBottomTabNavigator<TabRoutes>();

export function TabNavigator() {
  const { bottom } = useSafeAreaInsets();
  // A ref, so that a month switch on Home does not render the navigator.
  const newItemDefaults = useRef<NewItemDefaults>({});
  const setNewItemDefaults = useCallback((defaults: NewItemDefaults) => {
    newItemDefaults.current = defaults;
  }, []);

  return (
    <SetNewItemDefaultsContext value={setNewItemDefaults}>
      <PressedTabProvider>
        <Tab.Navigator
          tabBar={(props) => <TabBar {...props} defaultsRef={newItemDefaults} />}
          screenLayout={({ children }) => <TabScene>{children}</TabScene>}
          screenOptions={{
            headerShown: false,
            lazy: false,
            // Screens read the bar's height from here.
            tabBarStyle: { height: size.tabBar + bottom },
          }}
        >
          <Tab.Screen name="Home" component={HomeScreen} />
          <Tab.Screen name="Items" component={ItemsScreen} />
          <Tab.Screen name="Analytics" component={AnalyticsScreen} />
          <Tab.Screen name="More" component={MenuNavigator} options={{ popToTopOnBlur: true }} />
        </Tab.Navigator>
      </PressedTabProvider>
    </SetNewItemDefaultsContext>
  );
}
