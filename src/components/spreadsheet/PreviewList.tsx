import { type ReactElement, useCallback, useMemo } from 'react';

import { PreviewListRow } from './PreviewListRow';
import { RowSheet } from './RowSheet';
import type { PreviewProps } from './usePreview';
import { groupBy, sumBy } from '../../budget/collections';
import { useTranslation } from '../../i18n/useTranslation';
import type { ItemDraft } from '../../services/spreadsheet/draft';
import type { PreviewRow } from '../../services/spreadsheet/preview';
import { ITEM_KINDS } from '../../types/item';
import { getRowPosition, type RowPosition } from '../common/ListRow';
import { usePresent } from '../common/OverlayHost';
import { List } from '../common/scrolling';
import { SectionTitle } from '../common/SectionTitle';

const SECTIONS = [...ITEM_KINDS, 'leftOut'] as const;
type Section = (typeof SECTIONS)[number];
type Line = Section | { row: PreviewRow; position: RowPosition };

/** A tick does not change a row's section, so that no row moves under the finger. */
function buildLines(rows: readonly PreviewRow[]): Line[] {
  const rowsBySection = groupBy(rows, ({ item, exclusion }) =>
    item && !exclusion ? item.kind : 'leftOut',
  );
  return SECTIONS.flatMap((section): Line[] => {
    const group = rowsBySection.get(section);
    if (!group) return [];
    return [
      section,
      ...group.map((row, index) => ({ row, position: getRowPosition(index, group.length) })),
    ];
  });
}

export function PreviewList({ preview, header }: PreviewProps & { header: ReactElement }) {
  const { rows, selectedRows, target, isSelected, tickRow, correctRow } = preview;
  const { t } = useTranslation();
  const present = usePresent();
  const lines = useMemo(() => buildLines(rows), [rows]);

  const editRow = useCallback(
    async (row: PreviewRow) => {
      const correction = await present<Partial<ItemDraft>>((close) => (
        <RowSheet row={row} target={target} onClose={close} />
      ));
      if (correction) correctRow(row.index, correction);
    },
    [present, target, correctRow],
  );

  function renderTitle(section: Section) {
    if (section === 'leftOut') return <SectionTitle grouped title={t('spreadsheet.leftOut')} />;
    const cents = sumBy(selectedRows, (row) => (row.draft.kind === section ? row.monthlyCents : 0));
    return (
      <SectionTitle
        grouped
        title={lines[0] === 'income' ? t(`common.kinds.${section}`) : t('spreadsheet.toAdd')}
        note={t('common.aMonth', { amount: target.format.money(cents) })}
        testID={`spreadsheet-${section}-total`}
      />
    );
  }

  return (
    <List
      grouped
      data={lines}
      ListHeaderComponent={header}
      keyExtractor={(line) => (typeof line === 'string' ? line : String(line.row.index))}
      renderItem={({ item: line }) =>
        typeof line === 'string' ? (
          renderTitle(line)
        ) : (
          <PreviewListRow
            {...line}
            target={target}
            isSelected={isSelected(line.row)}
            isEveryIntervalAssumed={preview.isEveryIntervalAssumed}
            onTick={tickRow}
            onEdit={editRow}
          />
        )
      }
    />
  );
}
