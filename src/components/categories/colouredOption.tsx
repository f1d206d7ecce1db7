import { Disc, type IconName } from '../common/Icon';
import type { Option } from '../common/useOptionPicker';

interface Coloured {
  id: string;
  name: string;
  color: string;
  icon?: IconName;
}

/** A category or a person as something to choose. */
export function colouredOption({ id, name, color, icon = 'person' }: Coloured): Option<string> {
  return { value: id, label: name, leading: <Disc color={color} icon={icon} size={32} /> };
}
