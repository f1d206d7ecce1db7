import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { createContext, memo, type ReactNode, use, useState } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from './createThemedStyles';
import { FieldSequence } from './FieldSequence';
import { IconButton } from './IconButton';
import { NoticeOutlet } from './NoticeOutlet';
import { useCurrentNotice } from './notices';
import { Text } from './Text';
import { estimateLongestWordWidth } from './textFit';
import { useWindow } from './WindowProvider';
import { MAX_TITLE_FONT_SCALE, size, space } from '../../constants/tokens';
import { useTranslation } from '../../i18n/useTranslation';

const BAR_PADDING = 6;

/** Something for every screen to show below its title. */
export const BannerContext = createContext<ReactNode>(null);

/** False until a stack's route has been painted once. */
export const IsContentReadyContext = createContext(true);

interface Props {
  title: ReactNode;
  left?: ReactNode;
  right?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({ title, left, right, footer, children }: Props) {
  const styles = useStyles();
  const banner = use(BannerContext);
  const insets = useSafeAreaInsets();
  // The tab bar's height includes the bottom inset.
  const tabBarHeight = use(BottomTabBarHeightContext);
  const paddingBottom = tabBarHeight === undefined ? insets.bottom : 0;

  return (
    <View style={[styles.page, { paddingTop: insets.top, paddingBottom }]}>
      <View style={styles.bar}>
        <View style={styles.barSide}>{left}</View>
        <View style={styles.fill}>
          {typeof title === 'string' ? <ScreenTitle>{title}</ScreenTitle> : title}
        </View>
        <View style={styles.barSide}>{right}</View>
      </View>
      {banner && <View style={styles.banner}>{banner}</View>}
      <View style={styles.fill} testID="screen-content">
        <FieldSequence>{children}</FieldSequence>
      </View>
      <ScreenBottom footer={footer} keyboardOffset={tabBarHeight ?? insets.bottom} />
    </View>
  );
}

interface BottomProps {
  footer: ReactNode;
  keyboardOffset: number;
}

/** The notice and the footer. Their animated view mounts once there is one of them to show. */
const ScreenBottom = memo(function ScreenBottom({ footer, keyboardOffset }: BottomProps) {
  const styles = useStyles();
  const notice = useCurrentNotice();
  const [isNeeded, setNeeded] = useState(false);
  if (!isNeeded && (footer || notice)) setNeeded(true);
  if (!isNeeded) return null;

  return (
    <KeyboardStickyView offset={{ opened: keyboardOffset }}>
      <NoticeOutlet />
      {footer && <View style={styles.footer}>{footer}</View>}
    </KeyboardStickyView>
  );
});

/** A title whose longest word does not fit is set smaller, and then hyphenated. */
export function ScreenTitle({ children }: { children: string }) {
  const { width, fontScale } = useWindow();
  const lineWidth = width - 2 * (size.target + BAR_PADDING);
  const availableWidth = lineWidth / Math.min(fontScale, MAX_TITLE_FONT_SCALE);
  const variant =
    estimateLongestWordWidth(children, 'title') <= availableWidth ? 'title' : 'strong';
  return (
    <Text
      variant={variant}
      align="center"
      role="heading"
      numberOfLines={2}
      lineWidth={lineWidth}
      maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
    >
      {children}
    </Text>
  );
}

/**
 * A screen stacked over the tabs, with a back or close button. Its first render holds only the
 * title bar, so that the slide starts at once and the content renders during it.
 */
export function StackedScreen({ closes, footer, children, ...rest }: Props & { closes?: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isContentReady = use(IsContentReadyContext);
  const back = (
    <IconButton
      icon={closes ? 'close' : 'arrow-back'}
      label={t(closes ? 'common.close' : 'common.back')}
      tone="text"
      testID="back"
      onPress={() => navigation.goBack()}
    />
  );
  return (
    <Screen left={back} footer={isContentReady && footer} {...rest}>
      {isContentReady && children}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  bar: {
    minHeight: size.bar,
    paddingHorizontal: BAR_PADDING,
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  barSide: { minWidth: size.target },
  banner: { paddingTop: space.sm, paddingHorizontal: space.md },
  footer: {
    paddingVertical: 12,
    paddingHorizontal: space.md,
    gap: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.page,
  },
}));
