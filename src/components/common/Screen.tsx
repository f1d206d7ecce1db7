import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { createContext, type ReactNode, use } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';

import { IconButton } from './IconButton';
import { Fill, Page } from './layout';
import { Text } from './Text';
import { size, space } from '../../constants/tokens';

/** Something for every screen to show below its title. */
export const BannerContext = createContext<ReactNode>(null);

interface Props {
  title: ReactNode;
  left?: ReactNode;
  right?: ReactNode;
  /** Stays at the foot, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({ title, left, right, footer, children }: Props) {
  const banner = use(BannerContext);
  const insets = useSafeAreaInsets();
  // The tab bar keeps clear of the home bar itself.
  const inTabs = use(BottomTabBarHeightContext) !== undefined;
  return (
    <Page style={{ paddingBottom: inTabs ? 0 : insets.bottom }}>
      <AboveKeyboard behavior="padding">
        <Bar style={{ marginTop: insets.top }}>
          <Side>{left}</Side>
          <Fill>{typeof title === 'string' ? <ScreenTitle>{title}</ScreenTitle> : title}</Fill>
          <Side>{right}</Side>
        </Bar>
        {banner && <Banner>{banner}</Banner>}
        <Fill>{children}</Fill>
        {footer && <Footer>{footer}</Footer>}
      </AboveKeyboard>
    </Page>
  );
}

export function ScreenTitle({ children }: { children: string }) {
  return (
    <Text
      variant="title"
      align="center"
      role="heading"
      numberOfLines={2}
      maxFontSizeMultiplier={1.4}
    >
      {children}
    </Text>
  );
}

/** A screen stacked over the tabs, with its way back. */
export function StackedScreen({ closes, ...rest }: Props & { closes?: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const back = (
    <IconButton
      icon={closes ? 'close' : 'arrow-back'}
      label={t(closes ? 'common.close' : 'common.back')}
      tone="text"
      testID="back"
      onPress={() => navigation.goBack()}
    />
  );
  return <Screen left={back} {...rest} />;
}

const AboveKeyboard = styled(KeyboardAvoidingView)`
  flex: 1;
`;

const Bar = styled.View`
  min-height: ${size.bar}px;
  padding: 0 6px;
  flex-direction: row;
  align-items: center;
  border-bottom-width: 1px;
  border-bottom-color: ${({ theme }) => theme.colors.divider};
`;

const Banner = styled.View`
  padding: ${space.sm}px ${space.md}px 0;
`;

const Side = styled.View`
  min-width: ${size.target}px;
`;

const Footer = styled.View`
  padding: 12px ${space.md}px;
  gap: ${space.sm}px;
  border-top-width: 1px;
  border-top-color: ${({ theme }) => theme.colors.divider};
`;
