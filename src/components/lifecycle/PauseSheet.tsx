import { useState } from 'react';
import { shallowEqual } from 'react-redux';

import { useLifecycleTexts } from './useLifecycleTexts';
import { getMonth } from '../../budget/calendar';
import { pickEarlier, pickLater } from '../../budget/collections';
import { changePause, suggestPauseMonth } from '../../budget/edits/interruptions';
import { pauseItem, removePause } from '../../budget/edits/lifecycle';
import { useToday } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
import type { Pause } from '../../types/item';
import { MonthField } from '../calendar/CalendarFields';
import { LinkButton } from '../common/Button';
import { Column } from '../common/layout';
import { PressGuard } from '../common/PressGuard';
import { type EditAction, EditActionChoice } from '../items/EditActionChoice';
import { ItemEditSheet, type ItemSheetProps } from '../items/ItemEditSheet';

/** Changes or removes `pause`. Without it, adds one. */
export function PauseSheet({ item, pause, onClose }: ItemSheetProps & { pause?: Pause }) {
  const { t } = useTranslation();
  const today = useToday();
  const { describePause } = useLifecycleTexts();
  const startMonth = getMonth(item.startDate);
  const initialMonths = {
    from: pause ? getMonth(pause.from) : pickLater(suggestPauseMonth(item, today), startMonth),
    to: pause?.to && getMonth(pause.to),
  };
  const [months, setMonths] = useState(initialMonths);
  const [action, setAction] = useState<EditAction>('change');
  const { from, to } = months;
  const isRemoving = action === 'remove';
  const isDirty = !shallowEqual(months, initialMonths);

  function applyEdit() {
    if (!pause) return pauseItem(item, from, to);
    if (isRemoving) return removePause(item, pause);
    return isDirty ? changePause(item, pause, from, to) : item;
  }

  return (
    <ItemEditSheet
      title={pause ? describePause(pause) : t('lifecycle.addPause')}
      item={item}
      edited={applyEdit()}
      savedMessage={t(isRemoving ? 'lifecycle.pauseRemoved' : 'lifecycle.pauseSaved')}
      submitLabel={isRemoving ? t('lifecycle.removePause') : undefined}
      isDirty={isDirty}
      onClose={onClose}
    >
      {pause && (
        <EditActionChoice actions={['change', 'remove']} value={action} onChange={setAction} />
      )}
      {!isRemoving && (
        <>
          <MonthField
            label={t('lifecycle.firstMonth')}
            value={from}
            min={pickEarlier(startMonth, initialMonths.from)}
            testID="pause-from"
            onChange={(month) => setMonths({ from: month, to: to && pickLater(to, month) })}
          />
          <Column>
            <MonthField
              label={t('lifecycle.lastMonth')}
              value={to ?? from}
              blank={to ? undefined : t('lifecycle.untilResumed')}
              min={from}
              testID="pause-to"
              onChange={(month) => setMonths({ from, to: month })}
            />
            {to && (
              <LinkButton
                icon="infinite"
                label={t('lifecycle.leaveOpen')}
                onPress={() => setMonths({ from, to: undefined })}
              />
            )}
          </Column>
        </>
      )}
      <PressGuard key={action} />
    </ItemEditSheet>
  );
}
