import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getLaterMonth } from '../../budget/calendar';
import type { Pause } from '../../types/item';
import { MonthField } from '../calendar/CalendarFields';
import { Button, LinkButton } from '../common/Button';
import { Note } from '../common/Note';
import { FormSheet } from '../forms/FormSheet';

interface Props {
  pause: Pause;
  isRemovable: boolean;
  /** Closes with what takes the pause's place, which is nothing when it is removed. */
  onClose(replacement?: Pause[]): void;
}

export function PauseSheet({ pause: initial, isRemovable, onClose }: Props) {
  const { t } = useTranslation();
  const [pause, setPause] = useState(initial);
  const { from, to } = pause;

  return (
    <FormSheet
      title={t('pauses.sheet')}
      isDirty={pause !== initial}
      onSubmit={() => onClose([pause])}
      onClose={onClose}
    >
      <Note>{t('pauses.note')}</Note>
      <MonthField
        label={t('pauses.first')}
        value={from}
        testID="pause-from"
        onChange={(month) => setPause({ from: month, to: to && getLaterMonth(to, month) })}
      />
      <MonthField
        label={t('pauses.last')}
        value={to ?? from}
        blank={to ? undefined : t('pauses.untilResumed')}
        min={from}
        testID="pause-to"
        onChange={(month) => setPause({ from, to: month })}
      />
      {to !== undefined && (
        <LinkButton
          icon="infinite"
          label={t('pauses.leaveOpen')}
          onPress={() => setPause({ from })}
        />
      )}
      {isRemovable && (
        <Button kind="danger" label={t('pauses.remove')} onPress={() => onClose([])} />
      )}
    </FormSheet>
  );
}
