import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from 'styled-components/native';

import { MenuNavigator } from './MenuNavigator';
import { TabScene } from './TabScene';
import { Icon } from '../components/common/Icon';
import { size, textStyles } from '../constants/tokens';
import { AnalyticsScreen } from '../screens/analytics/AnalyticsScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { ItemsScreen } from '../screens/items/ItemsScreen';
import type { TabRoutes } from '../types/routes';

const Tab = createBottomTabNavigator<TabRoutes>();

const ICONS = { Home: 'home', Items: 'list', Analytics: 'bar-chart', More: 'menu' } as const;

export function TabNavigator() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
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
        tabBarLabelStyle: textStyles.tag,
        tabBarStyle: { height: size.bar + bottom },
      })}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Items" component={ItemsScreen} />
      <Tab.Screen name="Analytics" component={AnalyticsScreen} />
      <Tab.Screen name="More" component={MenuNavigator} options={{ popToTopOnBlur: true }} />
    </Tab.Navigator>
  );
}
