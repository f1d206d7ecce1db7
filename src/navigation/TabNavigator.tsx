import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from 'styled-components/native';

import { MenuNavigator } from './MenuNavigator';
import { TabBar } from './TabBar';
import { TabScene } from './TabScene';
import { Icon } from '../components/common/Icon';
import { size, textStyles } from '../constants/tokens';
import { type NewItemDefaults, SetNewItemDefaultsContext } from '../hooks/useNewItemDefaults';
import { AnalyticsScreen } from '../screens/analytics/AnalyticsScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { ItemsScreen } from '../screens/items/ItemsScreen';
import type { TabRoutes } from '../types/routes';

const Tab = createBottomTabNavigator<TabRoutes>();

const ICONS = { Home: 'home', Items: 'list', Analytics: 'bar-chart', More: 'menu' } as const;

/** The two middle tabs leave room for the add button. */
const LEFT_OF_ADD_BUTTON = { tabBarItemStyle: { marginRight: size.tabBar / 2 } };
const RIGHT_OF_ADD_BUTTON = { tabBarItemStyle: { marginLeft: size.tabBar / 2 } };

/** Extends into the tab's padding, which the German labels need at 320 points. */
const LABEL_STYLE = { ...textStyles.tag, marginHorizontal: -5, maxWidth: 96 };

export function TabNavigator() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  // A ref, so that a month switch on Home does not render the navigator.
  const newItemDefaults = useRef<NewItemDefaults>({});
  const setNewItemDefaults = useCallback((defaults: NewItemDefaults) => {
    newItemDefaults.current = defaults;
  }, []);

  return (
    <SetNewItemDefaultsContext value={setNewItemDefaults}>
      <Tab.Navigator
        tabBar={(props) => (
          <TabBar
            {...props}
            onAddItem={() => props.navigation.navigate('ItemEditor', newItemDefaults.current)}
          />
        )}
        screenLayout={({ children }) => <TabScene>{children}</TabScene>}
        screenOptions={({ route: { name } }) => ({
          headerShown: false,
          title: t(`common.tabs.${name}`),
          tabBarButtonTestID: `tab-${name.toLowerCase()}`,
          tabBarIcon: ({ focused }) => (
            <Icon
              name={focused ? ICONS[name] : `${ICONS[name]}-outline`}
              size={24}
              tone={focused ? 'primary' : 'secondary'}
            />
          ),
          tabBarInactiveTintColor: colors.secondary,
          tabBarAllowFontScaling: false,
          tabBarLabelPosition: 'below-icon',
          tabBarLabelStyle: LABEL_STYLE,
          tabBarStyle: { height: size.tabBar + bottom },
        })}
      >
        <Tab.Screen name="Home" component={HomeScreen} />
        <Tab.Screen name="Items" component={ItemsScreen} options={LEFT_OF_ADD_BUTTON} />
        <Tab.Screen name="Analytics" component={AnalyticsScreen} options={RIGHT_OF_ADD_BUTTON} />
        <Tab.Screen name="More" component={MenuNavigator} options={{ popToTopOnBlur: true }} />
      </Tab.Navigator>
    </SetNewItemDefaultsContext>
  );
}
