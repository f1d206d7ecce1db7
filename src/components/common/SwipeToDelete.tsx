import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Swipeable } from 'react-native-gesture-handler';
import { styled } from 'styled-components/native';

import { Icon } from './Icon';
import { Text } from './Text';
import { radius, space } from '../../constants/tokens';

interface Props {
  children: ReactNode;
  onDelete(): void;
}

/** Deletes on a swipe to the left. The row springs back, since deleting may ask first. */
export function SwipeToDelete({ children, onDelete }: Props) {
  const row = useRef<Swipeable>(null);
  return (
    <Swipeable
      ref={row}
      rightThreshold={80}
      overshootRight={false}
      useNativeAnimations={Platform.OS !== 'web'}
      renderRightActions={() => <DeleteMark />}
      onSwipeableOpen={() => row.current?.close()}
      onSwipeableWillOpen={onDelete}
    >
      {children}
    </Swipeable>
  );
}

function DeleteMark() {
  const { t } = useTranslation();
  return (
    <Mark aria-hidden>
      <Icon name="trash-outline" tone="expense" />
      <Text variant="tag" tone="expense">
        {t('common.delete')}
      </Text>
    </Mark>
  );
}

const Mark = styled.View`
  width: 104px;
  margin-left: ${space.sm}px;
  align-items: center;
  justify-content: center;
  border-radius: ${radius.card}px;
  background-color: ${({ theme }) => theme.colors.expenseTint};
`;
