import { styled } from 'styled-components/native';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';
import type { Tone } from '../../constants/themes';
import { size } from '../../constants/tokens';

interface Props extends TouchableProps {
  icon: IconName;
  label: string;
  tone?: Tone;
}

export function IconButton({ icon, label, tone = 'primary', ...rest }: Props) {
  return (
    <Target aria-label={label} {...rest}>
      <Icon name={icon} size={24} tone={tone} />
    </Target>
  );
}

const Target = styled(Touchable)`
  width: ${size.target}px;
  height: ${size.target}px;
  align-items: center;
  justify-content: center;
`;
