import { useState } from 'react';

import { getMonth } from '../../budget/calendar';
import { pickLater } from '../../budget/collections';
import { moveStart } from '../../budget/edits/lifecycle';
import { useFormat } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
import { MonthField } from '../calendar/CalendarFields';
import { ItemEditSheet, type ItemSheetProps } from '../items/ItemEditSheet';

export function StartSheet({ item, onClose }: ItemSheetProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const startMonth = getMonth(item.startDate);
  const [month, setMonth] = useState(startMonth);
  const isDirty = month !== startMonth;

  return (
    <ItemEditSheet
      title={t('history.moveStart')}
      item={item}
      edited={isDirty ? moveStart(item, month) : item}
      savedMessage={t('history.countsFrom', { month: format.month(month) })}
      isDirty={isDirty}
      onClose={onClose}
    >
      <MonthField
        label={t('history.startMonth')}
        value={month}
        max={item.end?.date && pickLater(getMonth(item.end.date), startMonth)}
        testID="start-month"
        onChange={setMonth}
      />
    </ItemEditSheet>
  );
}
