import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';
import type { Tone } from '../../constants/themes';
import { size } from '../../constants/tokens';

interface Props extends TouchableProps {
  icon: IconName;
  label: string;
  tone?: Tone;
}

export function IconButton({ icon, label, tone = 'primary', style, ...rest }: Props) {
  return (
    <Touchable aria-label={label} {...rest} style={[styles.target, style]}>
      <Icon name={icon} size={24} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: size.target / 2,
  },
});
