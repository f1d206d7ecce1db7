import { useState } from 'react';
import { View } from 'react-native';

import { getYear } from '../../budget/calendar';
import { groupBy } from '../../budget/collections';
import type { Payment } from '../../budget/payments';
import { size } from '../../constants/tokens';
import { useFormat, useToday } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
import type { PaymentKey } from '../../types/item';
import { CalendarCell, CalendarGrid } from '../calendar/CalendarCell';
import { OptionRow } from '../common/OptionRow';
import { usePresent } from '../common/OverlayHost';
import { Sheet } from '../common/Sheet';
import { Stepper } from '../common/Stepper';
import { Text } from '../common/Text';

/** More payments than this are paged by year, unless each has a year of its own. */
const MAX_LIST_LENGTH = 8;
const COLUMN_COUNT = 3;

interface Props {
  label: string;
  payments: readonly Payment[];
  selectedKey?: PaymentKey;
  onPick(payment: Payment): void;
}

const groupByYear = (payments: readonly Payment[]) => [
  ...groupBy(payments, ({ key }) => String(getYear(key))),
];

/** Returns a function that offers `payments` by date. Closing the sheet picks none. */
export function usePaymentPicker() {
  const present = usePresent();
  return (title: string, payments: readonly Payment[], selectedKey?: PaymentKey) => {
    const isPaged = payments.length > Math.max(MAX_LIST_LENGTH, groupByYear(payments).length);
    const Picker = isPaged ? PaymentGrid : PaymentList;
    return present<Payment>((close) => (
      <Sheet title={title} onClose={close}>
        <Picker label={title} payments={payments} selectedKey={selectedKey} onPick={close} />
      </Sheet>
    ));
  };
}

function PaymentList({ label, payments, selectedKey, onPick }: Props) {
  const format = useFormat();
  return (
    <View role="radiogroup" aria-label={label}>
      {payments.map((payment) => (
        <OptionRow
          key={payment.key}
          label={format.longDay(payment.scheduledDate)}
          isOn={payment.key === selectedKey}
          onPress={() => onPick(payment)}
        />
      ))}
    </View>
  );
}

function PaymentGrid({ label, payments, selectedKey, onPick }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const initialYear = getYear(selectedKey ?? today);
  const pages = groupByYear(payments);
  const [pageIndex, setPageIndex] = useState(
    Math.max(
      pages.findIndex(([year]) => Number(year) >= initialYear),
      0,
    ),
  );
  const [year, pagePayments = []] = pages[pageIndex] ?? [];
  // Every page is as tall as the fullest, so that the stepper stays under the finger.
  const rowCount = Math.ceil(Math.max(...pages.map(([, rows]) => rows.length)) / COLUMN_COUNT);

  return (
    <>
      <Stepper
        backLabel={t('forms.previousYear')}
        forwardLabel={t('forms.nextYear')}
        canGoBack={pageIndex > 0}
        canGoForward={pageIndex < pages.length - 1}
        onStep={(step) => setPageIndex(pageIndex + step)}
      >
        <Text variant="strong" align="center" testID="picker-year">
          {year}
        </Text>
      </Stepper>
      <View style={{ minHeight: rowCount * size.target }}>
        <CalendarGrid label={label}>
          {pagePayments.map((payment) => (
            <CalendarCell
              key={payment.key}
              columnCount={COLUMN_COUNT}
              text={format.shortDay(payment.scheduledDate, payment.key)}
              aria-label={format.longDay(payment.scheduledDate)}
              isSelected={payment.key === selectedKey}
              onPress={() => onPick(payment)}
            />
          ))}
        </CalendarGrid>
      </View>
    </>
  );
}
