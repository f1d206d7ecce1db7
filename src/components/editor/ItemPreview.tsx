import { buildTermsEdit, buildWholeItem, getBookingMode } from './buildItem';
import { type ItemFormProps, useItemTexts } from './useItemForm';
import { removeSupersededPlans } from '../../budget/edits/plannedFrequencies';
import { applyTermsEdit } from '../../budget/edits/termsEdit';
import { canSpread, isDayBased, isLongerThanAMonth, isOneOff } from '../../budget/interval';
import type { RunningOption } from '../../budget/newItem';
import { listPayments } from '../../budget/payments';
import { calculateMonthlyCents } from '../../budget/rates';
import { useRootSelector } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
import { selectRoundingUnit } from '../../store/selectors/household';
import type { RecurringItem } from '../../types/item';
import { LinkButton } from '../common/Button';
import { Panel } from '../common/layout';
import { Text } from '../common/Text';

/** The monthly figure and the next due dates, as the form stands. */
export function ItemPreview({ form }: ItemFormProps) {
  const { t } = useTranslation();
  const { format, today } = form;
  const texts = useItemTexts(form);
  const whole = form.mode === 'change' ? undefined : buildWholeItem(form, texts);
  const edit = buildTermsEdit(form, texts);
  const item = whole?.item ?? applyTermsEdit(removeSupersededPlans(form.item, edit, today), edit);
  const amountCents = format.centsOf(texts.amount);
  const showsYears = isLongerThanAMonth(form.choices.schedule);
  const days = listPayments(item, { from: today, limit: showsYears ? 2 : 3 })
    .map(({ dueDate }) => (showsYears ? format.day(dueDate) : format.shortDay(dueDate, today)))
    .join(' · ');
  const dueText = days ? t('editor.preview.nextDue', { days }) : t('editor.preview.nothingDue');

  return (
    <Panel testID="item-preview">
      {amountCents > 0 && <MonthlyFigure form={form} amountCents={amountCents} />}
      <Text variant="small" tone="secondary">
        {form.choices.schedule.isUndated ? t('schedule.undated') : dueText}
      </Text>
      {whole?.note && <RunningNote form={form} item={item} option={whole.note} />}
    </Panel>
  );
}

function MonthlyFigure({ form, amountCents }: ItemFormProps & { amountCents: number }) {
  const { t } = useTranslation();
  const roundingUnit = useRootSelector(selectRoundingUnit);
  const { format } = form;
  const { schedule } = form.choices;

  if (isOneOff(schedule)) {
    const values = { amount: format.money(amountCents), month: format.month(schedule.anchorDate) };
    return <Text variant="strong">{t('editor.preview.once', values)}</Text>;
  }
  const isAverage = isDayBased(schedule) || (canSpread(schedule) && getBookingMode(form) === 'due');
  const amount = format.money(calculateMonthlyCents(amountCents, schedule, roundingUnit));
  return (
    <Text variant="strong">
      {t(isAverage ? 'editor.preview.average' : 'editor.preview.monthly', { amount })}
    </Text>
  );
}

interface RunningNoteProps extends ItemFormProps {
  item: RecurringItem;
  option: RunningOption;
}

/** Says from which month a spread bill counts, and switches to the other with one tap. */
function RunningNote({ form: { format, choices, choose }, item, option }: RunningNoteProps) {
  const { t } = useTranslation();
  const { anchorDate } = choices.schedule;
  const isRunning = item.startDate < anchorDate;
  const otherMonth = format.month(isRunning ? anchorDate : option.item.startDate);
  return (
    <>
      <Text variant="small" tone="secondary">
        {t('editor.preview.countedFrom', { month: format.month(item.startDate) })}
      </Text>
      <LinkButton
        label={t('editor.preview.countFromInstead', { month: otherMonth })}
        testID="item-running"
        style={{ marginTop: -8, marginBottom: -12 }}
        onPress={() => choose({ isRunning: !isRunning })}
      />
    </>
  );
}
