import type { ReactNode } from 'react';
import { styled } from 'styled-components/native';

import { Disc, type IconName } from './Icon';
import { Column } from './layout';
import { Text } from './Text';
import { space } from '../../constants/tokens';

interface Props {
  icon: IconName;
  title: string;
  message: string;
  /** The buttons for what to do next. */
  children?: ReactNode;
}

/** Fills a screen or list that has nothing else to show, and says what to do next. */
export function EmptyState({ icon, title, message, children }: Props) {
  return (
    <Column $gap="sm">
      <Centred>
        <Disc icon={icon} size={72} />
        <Text variant="title" align="center" role="heading">
          {title}
        </Text>
        <Text tone="secondary" align="center">
          {message}
        </Text>
      </Centred>
      {children}
    </Column>
  );
}

const Centred = styled.View`
  align-items: center;
  gap: 12px;
  padding: ${space.lg}px ${space.sm}px ${space.md}px;
`;
