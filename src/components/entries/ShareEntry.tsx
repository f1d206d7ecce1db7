import { useState } from 'react';
import { View } from 'react-native';

import { EntryFacts } from './EntryFacts';
import { PaymentForm } from './PaymentForm';
import { ShareForm } from './ShareForm';
import { listRelatedBills } from '../../budget/edits/singlePayments';
import { type Entry, listEntryPayments } from '../../budget/entries';
import { useFormat } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
import type { PaymentKey } from '../../types/item';
import { RadioRow } from '../common/RadioRow';
import { SectionTitle } from '../common/SectionTitle';
import { useConfirmDiscard } from '../common/useChoiceDialog';

/** The entry of a spread bill. It edits one bill, first in its due month, or this month's share. */
export function ShareEntry({ entry, paymentKey }: { entry: Entry; paymentKey?: PaymentKey }) {
  const { item, month } = entry;
  const { t } = useTranslation();
  const format = useFormat();
  const confirmDiscard = useConfirmDiscard();
  const dueKey = paymentKey ?? listEntryPayments(entry)[0]?.key;
  const [selectedKey, setSelectedKey] = useState(dueKey);
  const bills = listRelatedBills(entry);
  const selectedBill = bills.find(({ key }) => key === selectedKey);

  function renderHeader(isDirty: () => boolean) {
    async function selectBill(key: PaymentKey | undefined) {
      if (key !== selectedBill?.key && (!isDirty() || (await confirmDiscard())))
        setSelectedKey(key);
    }

    return (
      <>
        <EntryFacts payment={selectedBill ?? entry.payment} month={month} paymentKey={dueKey} />
        <View role="radiogroup" aria-label={t('entries.target')}>
          <SectionTitle title={t('entries.target')} />
          {bills.map((bill) => (
            <RadioRow
              key={bill.key}
              label={t(`entries.bill.${item.kind}`, { day: format.day(bill.dueDate) })}
              detail={t(bill.isSkipped ? 'entries.skipped' : 'entries.billDetail', {
                amount: format.money(bill.amountCents),
              })}
              isSelected={bill === selectedBill}
              testID="entry-bill"
              onPress={() => selectBill(bill.key)}
            />
          ))}
          <RadioRow
            label={t('entries.share')}
            detail={format.money(entry.isDeleted ? 0 : entry.amountCents)}
            isSelected={!selectedBill}
            testID="entry-share"
            onPress={() => selectBill(undefined)}
          />
        </View>
      </>
    );
  }

  const screenProps = { title: format.month(month), renderHeader };
  return selectedBill ? (
    <PaymentForm key={selectedBill.key} payment={selectedBill} {...screenProps} />
  ) : (
    <ShareForm entry={entry} {...screenProps} />
  );
}
