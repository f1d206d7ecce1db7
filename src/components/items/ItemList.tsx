import type { ReactElement, Ref } from 'react';
import type { FlatList } from 'react-native';

import { type ItemSummary, sumMonthlyCents } from '../../budget/itemList';
import { useFormat } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
import { ITEM_KINDS, type ItemKind } from '../../types/item';
import { getRowPosition, type RowPosition } from '../common/ListRow';
import { List } from '../common/scrolling';
import { SectionTitle } from '../common/SectionTitle';

/** As many as fill a tall phone. */
const VISIBLE_LINE_COUNT = 11;

export type ItemListLine =
  | { type: 'heading'; key: string; kind: ItemKind; itemCount: number; monthlyCents: number }
  | { type: 'item'; key: string; summary: ItemSummary; position: RowPosition };

function buildSection(summaries: readonly ItemSummary[], kind: ItemKind): ItemListLine[] {
  const group = summaries.filter(({ item }) => item.kind === kind);
  if (group.length === 0) return [];
  const monthlyCents = sumMonthlyCents(group, kind);
  return [
    { type: 'heading', key: kind, kind, itemCount: group.length, monthlyCents },
    ...group.map((summary, index): ItemListLine => ({
      type: 'item',
      key: `item ${summary.item.id}`,
      summary,
      position: getRowPosition(index, group.length),
    })),
  ];
}

interface Props {
  summaries: readonly ItemSummary[];
  header?: ReactElement;
  footer?: ReactElement;
  empty: ReactElement;
  ref?: Ref<FlatList<ItemListLine>>;
  renderRow(summary: ItemSummary, position: RowPosition): ReactElement;
}

/** Income, then fixed costs, each under its count and monthly total. */
export function ItemList({ summaries, header, footer, empty, ref, renderRow }: Props) {
  const { t } = useTranslation();
  const { money } = useFormat();

  function renderLine(line: ItemListLine) {
    if (line.type === 'item') return renderRow(line.summary, line.position);
    return (
      <SectionTitle
        grouped
        title={t(`items.count.${line.kind}`, { count: line.itemCount })}
        note={t('common.aMonth', { amount: money(line.monthlyCents) })}
        testID={`${line.kind}-items-total`}
      />
    );
  }

  return (
    <List
      grouped
      ref={ref}
      initialNumToRender={VISIBLE_LINE_COUNT}
      data={ITEM_KINDS.flatMap((kind) => buildSection(summaries, kind))}
      renderItem={({ item: line }) => renderLine(line)}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={empty}
    />
  );
}
