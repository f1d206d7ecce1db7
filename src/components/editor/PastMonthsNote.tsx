import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { changesPastTotals } from '../../budget/pastChanges';
import { useThisMonth } from '../../hooks/store';
import type { BookingMode, ItemKind, RecurringItem } from '../../types/item';
import { Note } from '../common/Note';

type Props = { item: RecurringItem } & (
  { field: 'kind'; value: ItemKind } | { field: 'yearlyMode'; value: BookingMode }
);

/** Renders a warning if setting `field` to `value` on the whole item changes earlier months. */
export const PastMonthsNote = memo(function PastMonthsNote({ item, field, value }: Props) {
  const { t } = useTranslation();
  const thisMonth = useThisMonth();
  const revision = { before: item, after: { ...item, [field]: value } };
  if (item[field] === value || !changesPastTotals(revision, thisMonth)) return null;
  return <Note testID="past-months-note">{t('editor.affectsPast')}</Note>;
});
