import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { type StepAnswer, StepSheet } from './StepSheet';
import { getLaterMonth, shiftMonth } from '../../budget/calendar';
import { moveStep, removeStep, setAmountFrom, stepsOf } from '../../budget/revise';
import { firstMonthOf, termsIn } from '../../budget/terms';
import { useFormat, useThisMonth } from '../../hooks/store';
import { usePersonName } from '../../hooks/usePersonName';
import { useUndoable } from '../../hooks/useUndoable';
import { saveItem } from '../../store/thunks/items';
import type { RecurringItem, TermsChange } from '../../types/item';
import { LinkButton } from '../common/Button';
import { MenuRow } from '../common/CardRow';
import { Column } from '../common/layout';
import { usePresent } from '../common/OverlayHost';
import { SectionTitle } from '../common/SectionTitle';

/** An item's terms over time. Its changes are saved at once, apart from the form above it. */
export const PriceHistory = memo(function PriceHistory({ item }: { item: RecurringItem }) {
  const { t } = useTranslation();
  const format = useFormat();
  const present = usePresent();
  const undoable = useUndoable();
  const thisMonth = useThisMonth();
  const nameOf = usePersonName();
  const steps = stepsOf(item);
  const firstMonth = firstMonthOf(item);
  const save = (revised: RecurringItem) => undoable(saveItem(revised), t('history.saved'));

  async function add() {
    const from = shiftMonth(getLaterMonth(firstMonth, thisMonth), 1);
    const step = { from, amountCents: termsIn(item, from).amountCents };
    const answer = await present<StepAnswer>((close) => (
      <StepSheet title={t('history.add')} step={step} range={{ min: firstMonth }} onClose={close} />
    ));
    if (answer && answer !== 'remove') save(setAmountFrom(item, answer.from, answer.amountCents));
  }

  async function correct(step: TermsChange, at: number) {
    const [previous, next] = [steps[at - 1], steps[at + 1]];
    const range = previous && {
      min: shiftMonth(at > 1 ? previous.from : firstMonth, 1),
      max: next && shiftMonth(next.from, -1),
    };
    const answer = await present<StepAnswer>((close) => (
      <StepSheet
        title={t('history.correct')}
        step={step}
        range={range}
        isRemovable={!!previous}
        onClose={close}
      />
    ));
    if (answer === 'remove') save(removeStep(item, step.from));
    else if (answer)
      save(setAmountFrom(moveStep(item, step.from, answer.from), answer.from, answer.amountCents));
  }

  function describe(step: TermsChange, previous: TermsChange = step) {
    const facts = [
      format.interval(step),
      step.startDate !== previous.startDate &&
        t('entries.due', { day: format.day(step.startDate) }),
      step.personId !== previous.personId && nameOf(step.personId),
      step.shared !== previous.shared && t(step.shared ? 'history.shared' : 'history.notShared'),
    ];
    return facts.filter(Boolean).join(' · ');
  }

  return (
    <Column $gap="sm">
      <SectionTitle title={t('history.title')} />
      {steps
        .map((step, at) => (
          <MenuRow
            key={step.from}
            title={t('history.from', {
              month: format.shortMonth(at === 0 ? firstMonth : step.from),
            })}
            detail={describe(step, steps[at - 1])}
            value={format.money(step.amountCents)}
            testID="price-step"
            onPress={() => correct(step, at)}
          />
        ))
        .reverse()}
      <LinkButton icon="add" label={t('history.add')} testID="price-add" onPress={add} />
    </Column>
  );
});
