import { styled } from 'styled-components/native';

import { Text } from './Text';
import { Touchable } from './Touchable';
import { size, space } from '../../constants/tokens';

export interface ChoiceProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; testID?: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function Segmented<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  return (
    <Track role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const isOn = option.value === value;
        return (
          <Segment
            key={option.label}
            role="radio"
            aria-checked={isOn}
            $isOn={isOn}
            testID={option.testID}
            onPress={() => onChange(option.value)}
          >
            <Text variant="label" align="center" tone={isOn ? 'onPrimary' : 'text'}>
              {option.label}
            </Text>
          </Segment>
        );
      })}
    </Track>
  );
}

const Track = styled.View`
  flex-direction: row;
  border: 1px solid ${({ theme }) => theme.colors.divider};
  border-radius: ${size.target / 2 + 1}px;
  background-color: ${({ theme }) => theme.colors.panel};
`;

const Segment = styled(Touchable)<{ $isOn: boolean }>`
  flex: 1;
  min-height: ${size.target}px;
  padding: 2px ${space.sm}px;
  justify-content: center;
  border-radius: ${size.target / 2}px;
  background-color: ${({ theme, $isOn }) => ($isOn ? theme.colors.primary : 'transparent')};
`;
