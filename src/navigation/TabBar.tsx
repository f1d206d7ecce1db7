import { BottomTabBar, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '../components/common/createThemedStyles';
import { Icon } from '../components/common/Icon';
import { Touchable } from '../components/common/Touchable';
import { size } from '../constants/tokens';

interface Props extends BottomTabBarProps {
  onAddItem(): void;
}

/** The tabs around the add button, which stays within the bar so that it covers no content. */
export function TabBar({ onAddItem, ...barProps }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View>
      <BottomTabBar {...barProps} />
      <Touchable
        aria-label={t('items.add')}
        testID="add-item"
        style={styles.addButton}
        onPress={onAddItem}
      >
        <Icon name="add" size={30} tone="onPrimary" />
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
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
