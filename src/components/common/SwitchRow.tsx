import { Switch } from 'react-native';
import { useTheme } from 'styled-components/native';

import { Inert } from './Inert';
import { ListRow, type ListRowProps } from './ListRow';
import { INK } from '../../constants/palette';

interface Props extends ListRowProps {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch, which makes it one large target and one thing to read out. */
export function SwitchRow({ isOn, onChange, ...rest }: Props) {
  return (
    <ListRow
      {...rest}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={<SwitchIndicator isOn={isOn} />}
    />
  );
}

/** A switch to look at. What holds it takes the press. */
export function SwitchIndicator({ isOn }: { isOn: boolean }) {
  const { colors } = useTheme();
  return (
    <Inert>
      <Switch
        value={isOn}
        trackColor={{ false: colors.outline, true: colors.primary }}
        thumbColor={INK.light}
      />
    </Inert>
  );
}
