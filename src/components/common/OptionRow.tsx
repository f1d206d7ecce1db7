import type { ReactNode } from 'react';
import { styled } from 'styled-components/native';

import { Icon } from './Icon';
import { Fill } from './layout';
import { Note } from './Note';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { size, space } from '../../constants/tokens';

export interface OptionContent {
  label: string;
  detail?: string;
  leading?: ReactNode;
}

interface Props extends OptionContent {
  isOn: boolean;
  testID?: string;
  onPress(): void;
}

export function OptionRow({ label, detail, leading, isOn, testID, onPress }: Props) {
  return (
    <Frame role="radio" aria-checked={isOn} testID={testID} onPress={onPress}>
      {leading}
      <Fill>
        <Text variant={isOn ? 'strong' : 'body'} tone={isOn ? 'primary' : 'text'}>
          {label}
        </Text>
        {detail !== undefined && <Note>{detail}</Note>}
      </Fill>
      {isOn && <Icon name="checkmark" tone="primary" />}
    </Frame>
  );
}

const Frame = styled(Touchable)`
  min-height: ${size.field}px;
  padding: ${space.sm}px 0;
  flex-direction: row;
  align-items: center;
  gap: 12px;
`;
