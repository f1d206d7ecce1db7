import { useCategory } from '../../hooks/useCategory';
import type { RecurringItem } from '../../types/item';
import { CardRow, type CardRowProps } from '../common/CardRow';

interface Props extends Omit<CardRowProps, 'title'> {
  item: RecurringItem;
  /** Whether the category's name comes before the detail. */
  namesCategory?: boolean;
}

/** A row with an item's name, on its category's colour and icon. */
export function ItemCardRow({ item, namesCategory, detail, ...rest }: Props) {
  const { name, icon, color } = useCategory(item.categoryId);
  const named = detail ? `${name} · ${detail}` : name;
  return (
    <CardRow
      title={item.name}
      icon={icon}
      color={color}
      detail={namesCategory ? named : detail}
      valueTone={item.kind === 'income' ? 'income' : 'text'}
      {...rest}
    />
  );
}
