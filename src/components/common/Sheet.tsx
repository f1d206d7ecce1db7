import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, KeyboardAvoidingView, Platform, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';

import { IconButton } from './IconButton';
import { Fill, Row } from './layout';
import { Scroll } from './scrolling';
import { Text } from './Text';
import { useBackButton } from './useBackButton';
import { size, space } from '../../constants/tokens';

const RISE = Platform.OS === 'web' ? 0 : space.xxl;

interface Props {
  title: string;
  children: ReactNode;
  /** Stays at the foot, above the keyboard. */
  footer?: ReactNode;
  onClose(): void;
}

/** A panel at the foot of the screen, to show with `usePresent`. */
export function Sheet({ title, children, footer, onClose }: Props) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const [translateY] = useState(() => new Animated.Value(RISE));
  const close = () => onClose();

  useBackButton(close);
  useEffect(() => {
    if (RISE)
      Animated.timing(translateY, { toValue: 0, duration: 140, useNativeDriver: true }).start();
  }, [translateY]);

  return (
    <Scrim behavior="padding">
      <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={close} />
      <SheetSurface
        role="dialog"
        aria-label={title}
        aria-modal
        onAccessibilityEscape={close}
        style={{ marginTop: top + size.bar, paddingBottom: bottom, transform: [{ translateY }] }}
      >
        <Head>
          <Fill>
            <Text variant="heading" role="heading">
              {title}
            </Text>
          </Fill>
          <IconButton icon="close" label={t('common.close')} tone="secondary" onPress={close} />
        </Head>
        <Scroll contentContainerStyle={styles.content}>{children}</Scroll>
        {footer && <Foot>{footer}</Foot>}
      </SheetSurface>
    </Scrim>
  );
}

const Scrim = styled(KeyboardAvoidingView)`
  flex: 1;
  justify-content: flex-end;
  background-color: ${({ theme }) => theme.colors.scrim};
`;

export const SheetSurface = styled(Animated.View)`
  flex-shrink: 1;
  border-top-left-radius: 20px;
  border-top-right-radius: 20px;
  background-color: ${({ theme }) => theme.colors.sheet};
`;

const Head = styled(Row)`
  padding: 10px 6px 0 ${space.md}px;
`;

const Foot = styled.View`
  padding: ${space.sm}px ${space.md}px ${space.md}px;
  gap: ${space.sm}px;
`;

const styles = StyleSheet.create({
  content: { padding: space.md, paddingTop: space.xs, gap: 12 },
});
