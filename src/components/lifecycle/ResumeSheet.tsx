import { useState } from 'react';

import { shiftDay } from '../../budget/calendar';
import { convertToDateEnd, suggestResumeDate } from '../../budget/edits/interruptions';
import { resumeItem } from '../../budget/edits/lifecycle';
import { useFormat, useToday } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
import { DayField } from '../calendar/CalendarFields';
import { Note } from '../common/Note';
import { ItemEditSheet, type ItemSheetProps } from '../items/ItemEditSheet';

/** Continues an item after its end. */
export function ResumeSheet({ item, onClose }: ItemSheetProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const ended = convertToDateEnd(item);
  const endDate = ended.end?.date ?? today;
  const suggestedDate = suggestResumeDate(item, endDate, today);
  const [date, setDate] = useState(suggestedDate);

  return (
    <ItemEditSheet
      title={t('lifecycle.resume')}
      item={item}
      edited={resumeItem(ended, date)}
      savedMessage={t('lifecycle.resumed', { name: item.name, when: format.day(date) })}
      isDirty={date !== suggestedDate}
      onClose={onClose}
    >
      <DayField
        label={t('lifecycle.resumeDate')}
        value={date}
        min={shiftDay(endDate, 1)}
        testID="resume-date"
        onChange={setDate}
      />
      <Note>{t('lifecycle.resumeDetail')}</Note>
    </ItemEditSheet>
  );
}
