import { View } from 'react-native';

import { type ContractFields, getRenewal } from './contractValues';
import { DeadlineCard } from './DeadlineCard';
import { useCancellation } from './useCancellation';
import { useContractSheet } from './useContractSheet';
import { findCancelDeadline, findPassedDeadline } from '../../budget/contracts';
import { getFirstOccurrence } from '../../budget/terms';
import { useFormat, useToday } from '../../hooks/store';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useSaveItem } from '../../hooks/useSaveItem';
import { useTranslation } from '../../i18n/useTranslation';
import type { Day } from '../../types/calendar';
import type { Contract, RecurringItem } from '../../types/item';
import { usePickers } from '../calendar/usePickers';
import { ListRow } from '../common/ListRow';
import { PressGuard } from '../common/PressGuard';
import { Scroll } from '../common/scrolling';
import { PermissionHint } from '../items/PermissionHint';
import { EndRow } from '../lifecycle/EndRow';

export function ContractOverview({ item }: { item: RecurringItem }) {
  const { contract, note, trialEndDate } = item;
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const deadline = findCancelDeadline(item, today);
  const passedDeadline = findPassedDeadline(item, today);
  const recordCancellation = useCancellation();
  const saveItem = useSaveItem();
  const notifications = useNotificationPermission();
  const showContractSheet = useContractSheet(notifications.refresh);
  const { pickDay } = usePickers();

  async function editContract(field: keyof ContractFields) {
    const fields = await showContractSheet(item, field);
    if (fields) saveItem({ ...item, ...fields }, t('contracts.saved'));
  }

  async function editTrial(current: Day) {
    const max = getFirstOccurrence(item).scheduledDate;
    const day = await pickDay(t('contracts.trialEnd'), current, undefined, max);
    if (day) saveItem({ ...item, trialEndDate: day }, t('contracts.saved'));
  }

  function describeTerm(term: Contract) {
    const endDate = deadline && !deadline.isTrial ? deadline.termEndDate : term.termEndDate;
    const renewal = t(`contracts.renews.${getRenewal(term)}`, { months: term.renewalMonths ?? 0 });
    const notice = t(`contracts.notices.${term.noticeUnit}`, { count: term.noticeCount });
    return {
      title: t('contracts.termUntil', { day: format.day(endDate) }),
      detail: `${renewal} · ${notice}`,
    };
  }

  return (
    <>
      <Scroll form>
        {deadline && <DeadlineCard deadline={deadline} />}
        {passedDeadline && (
          <ListRow
            plainIcon="checkmark"
            title={t('contracts.cancelledEarlier', { day: format.day(passedDeadline.date) })}
            detail={t('contracts.earlierEffect', { day: format.day(passedDeadline.termEndDate) })}
            testID="contract-cancel-earlier"
            onPress={() => recordCancellation(passedDeadline)}
          />
        )}
        {deadline && <PermissionHint {...notifications} />}
        {item.end && <EndRow item={item} />}
        <View>
          <ListRow
            position="first"
            plainIcon="calendar-outline"
            title={t('contracts.addTerm')}
            detail={t('contracts.addTermDetail')}
            {...(contract && describeTerm(contract))}
            hasChevron
            testID="contract-term"
            onPress={() => editContract('contract')}
          />
          {trialEndDate && (
            <ListRow
              position="middle"
              plainIcon="gift-outline"
              title={t('contracts.trialUntil', { day: format.day(trialEndDate) })}
              hasChevron
              testID="contract-trial"
              onPress={() => editTrial(trialEndDate)}
            />
          )}
          <ListRow
            position="last"
            plainIcon="create-outline"
            title={t(note ? 'contracts.note' : 'contracts.addNote')}
            detail={note ?? t('contracts.noteHint')}
            hasChevron
            testID="contract-note-row"
            onPress={() => editContract('note')}
          />
        </View>
      </Scroll>
      <PressGuard key={item.updatedAt} />
    </>
  );
}
