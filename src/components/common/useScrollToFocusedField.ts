import { useEffect, useRef } from 'react';
import { type ScrollView, TextInput, type View } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

import { useIsCoveredRef } from './Coverable';
import { space } from '../../constants/tokens';

/** Keeps the field's label in view. */
const TOP_MARGIN = space.xxl;

/**
 * For a scroll view that shrinks when the keyboard opens. `KeyboardAwareScrollView` would scroll
 * too far there, because it assumes that the keyboard overlaps it.
 */
export function useScrollToFocusedField() {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const isCoveredRef = useIsCoveredRef();

  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => {
      if (isCoveredRef.current || !contentRef.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_, top) =>
        scrollRef.current?.scrollTo({ y: Math.max(top - TOP_MARGIN, 0) }),
      );
    });
    return () => subscription.remove();
  }, [isCoveredRef]);

  return { scrollRef, contentRef };
}
