import { useCategory } from '../../hooks/useCategory';
import type { RecurringItem } from '../../types/item';
import { ListRow, type ListRowProps } from '../common/ListRow';

interface Props extends Omit<ListRowProps, 'title'> {
  item: RecurringItem;
}

/** A row with an item's name, on its category's colour and icon. */
export function ItemCardRow({ item, ...rest }: Props) {
  const { icon, color } = useCategory(item.categoryId);
  return (
    <ListRow
      title={item.name}
      icon={icon}
      color={color}
      valueTone={item.kind === 'income' ? 'income' : 'text'}
      {...rest}
    />
  );
}
