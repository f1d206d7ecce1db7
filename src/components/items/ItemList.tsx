import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type ItemSummary, monthlyTotal } from '../../budget/itemList';
import { useFormat } from '../../hooks/store';
import { ITEM_KINDS, type ItemKind } from '../../types/item';
import { List } from '../common/scrolling';
import { SectionTitle } from '../common/SectionTitle';

interface Props {
  summaries: readonly ItemSummary[];
  header?: ReactElement;
  footer?: ReactElement;
  empty: ReactElement;
  renderRow(summary: ItemSummary): ReactElement;
}

/** Income, then fixed costs, each under its count and monthly total. */
export function ItemList({ summaries, header, footer, empty, renderRow }: Props) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const ofKind = (kind: ItemKind) => summaries.filter(({ item }) => item.kind === kind);
  const lines = ITEM_KINDS.flatMap((kind) => {
    const group = ofKind(kind);
    return group.length > 0 ? [kind, ...group] : [];
  });

  const renderTotal = (kind: ItemKind) => (
    <SectionTitle
      title={t(`items.count.${kind}`, { count: ofKind(kind).length })}
      note={t('common.aMonth', { amount: money(monthlyTotal(summaries, kind)) })}
      testID={`${kind}-items-total`}
    />
  );

  return (
    <List
      data={lines}
      initialNumToRender={7}
      keyExtractor={(line) => (typeof line === 'string' ? `heading ${line}` : line.item.id)}
      renderItem={({ item: line }) =>
        typeof line === 'string' ? renderTotal(line) : renderRow(line)
      }
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={empty}
    />
  );
}
