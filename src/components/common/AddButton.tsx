import { styled, useTheme } from 'styled-components/native';

import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';
import { size, space } from '../../constants/tokens';

/** The round button over a tab's list. `List` leaves room for it below its last row. */
export function AddButton({ label, ...rest }: TouchableProps & { label: string }) {
  return (
    <Round aria-label={label} style={{ boxShadow: useTheme().shadows.raised }} {...rest}>
      <Icon name="add" size={30} tone="onPrimary" />
    </Round>
  );
}

const Round = styled(Touchable)`
  position: absolute;
  right: ${space.md}px;
  bottom: ${space.md}px;
  width: ${size.addButton}px;
  height: ${size.addButton}px;
  align-items: center;
  justify-content: center;
  border-radius: ${size.addButton / 2}px;
  background-color: ${({ theme }) => theme.colors.primary};
`;
