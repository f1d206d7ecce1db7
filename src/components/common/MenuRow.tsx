import { ListRow, type ListRowProps } from './ListRow';

/** A row that opens another screen. */
export function MenuRow(props: ListRowProps) {
  return <ListRow hasChevron={!props.trailing} {...props} />;
}
