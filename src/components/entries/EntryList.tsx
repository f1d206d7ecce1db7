import { type ReactElement } from 'react';

import { EntryRow } from './EntryRow';
import type { Entry } from '../../budget/entries';
import { type ItemMonth, itemMonthsOf } from '../../budget/itemMonths';
import { List } from '../common/scrolling';

interface EntryGroup {
  key: string;
  heading: ReactElement;
  entries: readonly Entry[];
}

interface Props {
  groups: readonly EntryGroup[];
  header?: ReactElement;
  footer?: ReactElement;
  empty?: ReactElement;
}

type Line = EntryGroup | ItemMonth;

const keyOf = (line: Line) => ('heading' in line ? `heading ${line.key}` : line.item.id);
const renderLine = ({ item: line }: { item: Line }) =>
  'heading' in line ? line.heading : <EntryRow row={line} />;

/** Entries under headings. A group without entries is left out. */
export function EntryList({ groups, header, footer, empty }: Props) {
  const lines = groups.flatMap((group): Line[] =>
    group.entries.length > 0 ? [group, ...itemMonthsOf(group.entries)] : [],
  );
  return (
    <List
      data={lines}
      keyExtractor={keyOf}
      renderItem={renderLine}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={empty}
    />
  );
}
