import { IconButton } from './IconButton';
import type { TouchableProps } from './Touchable';

/** The plus at the right of a list's title. The round button in the tab bar adds items only. */
export function AddButton(props: TouchableProps & { label: string }) {
  return <IconButton icon="add-circle-outline" {...props} />;
}
