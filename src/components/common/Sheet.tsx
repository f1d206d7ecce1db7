import { type ReactNode, useEffect, useRef } from 'react';
import { Pressable, StyleSheet, type Text as NativeText, View, type ViewProps } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsCoveredRef } from './Coverable';
import { createThemedStyles } from './createThemedStyles';
import { FieldSequence } from './FieldSequence';
import { IconButton } from './IconButton';
import { NoticeOutlet } from './NoticeOutlet';
import { Scroll } from './scrolling';
import { Text } from './Text';
import { useBackButton } from './useBackButton';
import { useDragToClose } from './useDragToClose';
import { useFeedback } from './useFeedback';
import { useOverlayProgress } from './useOverlayProgress';
import { useScrollToFocusedField } from './useScrollToFocusedField';
import { useWindow } from './WindowProvider';
import { duration, MAX_TITLE_FONT_SCALE, radius, size, space } from '../../constants/tokens';
import { useTranslation } from '../../i18n/useTranslation';

/** Above this font scale a footer can be taller than the screen, so it scrolls with the content. */
const MAX_FIXED_FOOTER_FONT_SCALE = 1.2;

interface Props {
  title: string;
  children: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  onClose(): void;
}

/** A panel at the bottom of the screen, to show with `usePresent`. */
export function Sheet({ title, children, footer, onClose }: Props) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const isFooterFixed = useWindow().fontScale <= MAX_FIXED_FOOTER_FONT_SCALE;
  const isCoveredRef = useIsCoveredRef();
  const close = () => {
    if (!isCoveredRef.current) onClose();
  };
  const { dragGesture, dragStyle } = useDragToClose(close);
  const { scrollRef, contentRef } = useScrollToFocusedField();
  useBackButton(close);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={styles.container}
    >
      <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={close} />
      <View style={[styles.noticeArea, { marginTop: top }]}>
        <NoticeOutlet isInSheet />
      </View>
      <SlidingPanel>
        <Animated.View
          role="dialog"
          aria-label={title}
          aria-modal
          style={[styles.surface, { paddingBottom: bottom }, dragStyle]}
          onAccessibilityEscape={close}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} style={styles.header} testID="sheet-header">
              <SheetHeaderContent title={title} onClose={close} />
            </View>
          </GestureDetector>
          <Scroll ref={scrollRef} contentContainerStyle={styles.contentContainer}>
            <View ref={contentRef} style={styles.content}>
              <FieldSequence>{children}</FieldSequence>
              {!isFooterFixed && footer}
            </View>
          </Scroll>
          {isFooterFixed && footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </SlidingPanel>
    </KeyboardAvoidingView>
  );
}

function SlidingPanel({ children }: { children: ReactNode }) {
  const { height } = useWindow();
  const progress = useOverlayProgress(duration.slide);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * height }],
  }));
  return <Animated.View style={[useStyles().panel, slideStyle]}>{children}</Animated.View>;
}

function SheetHeaderContent({ title, onClose }: Pick<Props, 'title' | 'onClose'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const feedback = useFeedback();
  const titleRef = useRef<NativeText>(null);

  // A screen reader cannot focus a view that is still outside the screen.
  useEffect(() => {
    const timeout = setTimeout(() => {
      if (titleRef.current) feedback.moveScreenReaderFocus(titleRef.current);
    }, duration.slide);
    return () => clearTimeout(timeout);
  }, [feedback]);

  return (
    <>
      <View style={styles.dragHandle} />
      <Text
        ref={titleRef}
        variant="heading"
        role="heading"
        maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      <IconButton icon="close" label={t('common.close')} tone="secondary" onPress={onClose} />
    </>
  );
}

/** A sheet's background alone, for a panel that cannot be closed. */
export function SheetSurface(props: ViewProps) {
  return <View style={useStyles().surface} {...props} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1, justifyContent: 'flex-end' },
  noticeArea: { minHeight: size.bar, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: { flexShrink: 1 },
  surface: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.sheet,
  },
  header: {
    paddingTop: 14,
    paddingLeft: space.md,
    paddingRight: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  dragHandle: {
    position: 'absolute',
    top: 6,
    left: '50%',
    width: space.xl,
    height: 4,
    marginLeft: -space.xl / 2,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
  title: { flex: 1, paddingVertical: 6 },
  contentContainer: { padding: space.md, paddingTop: space.xs },
  content: { gap: 12 },
  footer: { padding: space.md, paddingTop: space.sm, gap: space.sm },
}));
