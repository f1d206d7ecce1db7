import { ListRow, type ListRowProps } from './ListRow';

export type CardRowProps = ListRowProps;

/** A row that is a card of its own. */
export function CardRow(props: CardRowProps) {
  return <ListRow position="only" {...props} />;
}

/** A row that opens another screen. */
export function MenuRow(props: CardRowProps) {
  return <ListRow hasChevron={!props.trailing} {...props} />;
}
