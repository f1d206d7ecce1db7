import { styled } from 'styled-components/native';

import { Icon, type IconName } from './Icon';
import { Wrap } from './layout';
import type { ChoiceProps } from './Segmented';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';
import { radius, size, space } from '../../constants/tokens';

interface Props extends TouchableProps {
  label: string;
  isOn?: boolean;
  icon?: IconName;
}

export function Chip({ label, isOn = false, icon, ...rest }: Props) {
  const tone = isOn ? 'primary' : 'text';
  return (
    <Target {...rest}>
      <Pill $isOn={isOn}>
        <Text variant="label" tone={tone} numberOfLines={1}>
          {label}
        </Text>
        {icon && <Icon name={icon} size={14} tone={tone} />}
      </Pill>
    </Target>
  );
}

/** One choice among a few, laid out over as many lines as it takes. */
export function ChipChoice<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  return (
    <Wrap role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const isOn = option.value === value;
        return (
          <Chip
            key={String(option.value)}
            role="radio"
            aria-checked={isOn}
            label={option.label}
            isOn={isOn}
            testID={option.testID}
            icon={isOn ? 'checkmark' : undefined}
            onPress={() => onChange(option.value)}
          />
        );
      })}
    </Wrap>
  );
}

const Target = styled(Touchable)`
  min-height: ${size.target}px;
  max-width: 280px;
  justify-content: center;
`;

const Pill = styled.View<{ $isOn: boolean }>`
  padding: 7px 12px;
  flex-direction: row;
  align-items: center;
  gap: ${space.xs}px;
  border: 1px solid ${({ theme, $isOn }) => theme.colors[$isOn ? 'primary' : 'divider']};
  border-radius: ${radius.pill}px;
  background-color: ${({ theme, $isOn }) => theme.colors[$isOn ? 'primaryTint' : 'panel']};
`;
