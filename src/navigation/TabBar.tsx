import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo, type RefObject } from 'react';
import { Platform, View } from 'react-native';

import { useSetPressedTabKey } from './PressedTabProvider';
import { createThemedStyles } from '../components/common/createThemedStyles';
import { Icon } from '../components/common/Icon';
import { Text } from '../components/common/Text';
import { Touchable } from '../components/common/Touchable';
import { radius, size } from '../constants/tokens';
import type { NewItemDefaults } from '../hooks/useNewItemDefaults';
import { useTranslation } from '../i18n/useTranslation';
import type { TabRoutes } from '../types/routes';

type Navigation = BottomTabBarProps['navigation'];

const ICONS = { Home: 'home', Items: 'list', Analytics: 'bar-chart', More: 'menu' } as const;
/** VoiceOver has no trait for a tab. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

interface AddItemProps {
  navigation: Navigation;
  defaultsRef: RefObject<NewItemDefaults>;
}

/**
 * The tabs around the add button, which stays within the bar so that it covers no content. The
 * navigator's own bar renders every tab again on each navigation, with two icons for each.
 */
export function TabBar({
  state,
  navigation,
  insets,
  defaultsRef,
}: BottomTabBarProps & AddItemProps) {
  const styles = useStyles();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name }, index) => (
          <TabButton
            key={key}
            routeKey={key}
            name={name as keyof TabRoutes}
            isSelected={index === state.index}
            navigation={navigation}
          />
        ))}
      </View>
      <AddItemButton navigation={navigation} defaultsRef={defaultsRef} />
    </View>
  );
}

interface TabButtonProps {
  routeKey: string;
  name: keyof TabRoutes;
  isSelected: boolean;
  navigation: Navigation;
}

const TabButton = memo(function TabButton({
  routeKey,
  name,
  isSelected,
  navigation,
}: TabButtonProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const setPressedTabKey = useSetPressedTabKey();
  const label = t(`common.tabs.${name}`);
  const tone = isSelected ? 'primary' : 'secondary';

  function selectTab() {
    // On this event, the selected tab's stack pops to its first screen.
    navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    if (!isSelected) navigation.navigate(name);
  }

  return (
    <Touchable
      role={TAB_ROLE}
      aria-label={label}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      testID={`tab-${name.toLowerCase()}`}
      style={[styles.tab, name === 'Analytics' && styles.afterAddButton]}
      onPressIn={() => setPressedTabKey(routeKey)}
      onPressOut={() => setPressedTabKey(undefined)}
      onPress={selectTab}
    >
      <Icon name={isSelected ? ICONS[name] : `${ICONS[name]}-outline`} size={24} tone={tone} />
      <Text variant="tag" tone={tone} allowFontScaling={false} numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
});

const AddItemButton = memo(function AddItemButton({ navigation, defaultsRef }: AddItemProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={t('items.add')}
      testID="add-item"
      style={styles.addButton}
      onPress={() => navigation.navigate('ItemEditor', defaultsRef.current)}
    >
      <Icon name="add" size={30} tone="onPrimary" />
    </Touchable>
  );
});

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  bar: { backgroundColor: colors.page },
  tabs: {
    height: size.tabBar,
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.card },
  afterAddButton: { marginLeft: size.tabBar },
  addButton: {
    position: 'absolute',
    top: (size.tabBar - size.addButton) / 2,
    alignSelf: 'center',
    width: size.addButton,
    height: size.addButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: size.addButton / 2,
    backgroundColor: colors.primary,
    boxShadow: shadows.card,
  },
}));
