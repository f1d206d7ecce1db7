import { memo } from 'react';

import { describeReason, describeTiming, shortenCell } from './describeRow';
import { useTranslation } from '../../i18n/useTranslation';
import type { ImportTarget, PreviewRow } from '../../services/spreadsheet/preview';
import { ListRow, type RowPosition } from '../common/ListRow';

interface Props {
  row: PreviewRow;
  target: ImportTarget;
  position: RowPosition;
  isSelected: boolean;
  /** If true, the summary states the assumed interval once for all rows. */
  isEveryIntervalAssumed: boolean;
  onTick(index: number, isTicked: boolean): void;
  onEdit(row: PreviewRow): void;
}

export const PreviewListRow = memo(function PreviewListRow(props: Props) {
  const { row, target, position, isSelected, isEveryIntervalAssumed, onTick, onEdit } = props;
  const { item, draft, source, category, person, assumptions } = row;
  const { t } = useTranslation();

  const title = item?.name ?? shortenCell(draft.name || source.cells.filter(Boolean).join(' · '));
  const value = item && target.format.flow(item.kind, item.amounts[0].value);
  const checkbox = item && {
    label: t('spreadsheet.include', { name: title }),
    isChecked: isSelected,
    testID: 'spreadsheet-tick',
    onChange: (isTicked: boolean) => onTick(row.index, isTicked),
  };
  const common = { position, title, checkbox, onPress: () => onEdit(row) };

  if (!item || row.exclusion) {
    return (
      <ListRow
        {...common}
        detail={describeReason(t, row, target.format.currency)}
        {...(isSelected && { value, footnote: t('spreadsheet.addedAnyway') })}
        hasChevron={!item}
        testID="spreadsheet-left-out"
      />
    );
  }

  const footnotes = [
    person.id !== target.people[0].id && person.name,
    ...assumptions
      .filter((assumption) => assumption !== 'monthly' || !isEveryIntervalAssumed)
      .map((assumption) => t(`spreadsheet.assumption.${assumption}`)),
  ];
  return (
    <ListRow
      {...common}
      icon={category.icon}
      color={category.color}
      detail={describeTiming(t, item, draft, target)}
      footnote={footnotes.filter(Boolean).join(' · ')}
      value={value}
      valueTone={item.kind === 'income' ? 'income' : undefined}
      isMuted={!isSelected}
      hasFullWidthLines
      testID="spreadsheet-row"
    />
  );
});
