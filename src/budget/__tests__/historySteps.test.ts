import { cost, listBookedAmounts, listPaymentRows, yearly } from '../../../test/builders';
import { setDueDate } from '../edits/anchors';
import { changeSchedule } from '../edits/schedules';
import { correctStep, getStepTargets, moveStep, removeStep } from '../edits/steps';
import { applyTermsEdit } from '../edits/termsEdit';
import { changeAmount, changePayer, changeShared } from '../edits/values';
import { canMoveStep, getStepTerms, listHistorySteps } from '../historySteps';
import { findPayment } from '../payments';

const findLatestStep = (item, name) => listHistorySteps(item).find((step) => step.name === name);

function moveLatestStep(item, name, key) {
  const step = findLatestStep(item, name);
  return moveStep(item, step, findPayment(getStepTargets(item, step), key));
}

describe('rent with a change in each history', () => {
  const initial = cost('Rent', 1000, { startDate: '2026-01-01' });
  const march = findPayment(initial, '2027-03');
  const rent = [
    (item) => changeSchedule(item, march, setDueDate(march.schedule, '2027-03-15')),
    (item) => changeAmount(item, '2027-04', 110_000),
    (item) => changePayer(item, '2027-05', 'person-2'),
    (item) => changeShared(item, '2027-06', true),
  ].reduce((item, applyChange) => applyChange(item), initial);

  test('lists only the amount before any change', () => {
    expect(listHistorySteps(initial).map(({ name }) => name)).toEqual(['amounts']);
  });

  test('lists its changes latest first, each with its first payment', () => {
    const changes = listHistorySteps(rent).filter(canMoveStep);
    expect(changes.map(({ name, first }) => [name, first.scheduledDate])).toEqual([
      ['shared', '2027-06-15'],
      ['payers', '2027-05-15'],
      ['amounts', '2027-04-15'],
      ['schedules', '2027-03-15'],
    ]);
  });

  test.each(['amounts', 'schedules', 'payers', 'shared'])(
    'changes only %s when that step is removed',
    (name) => {
      expect(removeStep(rent, findLatestStep(rent, name))).toEqual({
        ...rent,
        [name]: initial[name],
      });
    },
  );

  test.each(['amounts', 'schedules', 'payers', 'shared'])(
    'changes only %s when that step is moved',
    (name) => {
      const moved = moveLatestStep(rent, name, '2027-09');
      expect(moved).toEqual({
        ...rent,
        [name]: [initial[name][0], expect.objectContaining({ from: '2027-09' })],
      });
    },
  );

  test('keeps its earlier payments when the new due day is corrected', () => {
    const step = findLatestStep(rent, 'schedules');
    const terms = getStepTerms(rent, step);
    const schedule = setDueDate(terms.schedule, '2027-03-20');
    expect(
      listPaymentRows(correctStep(rent, step, { ...terms, schedule }), '2027-02-01', '2027-04-30'),
    ).toEqual([
      ['2027-02-01', 1000],
      ['2027-03-20', 1000],
      ['2027-04-20', 1100],
    ]);
  });

  test('keeps the rise when the initial amount is corrected', () => {
    const step = listHistorySteps(rent).findLast(({ name }) => name === 'amounts');
    const item = correctStep(rent, step, { ...getStepTerms(rent, step), amountCents: 101_000 });
    expect(listBookedAmounts(item, ['2026-01', '2027-04'])).toEqual([1010, 1100]);
  });
});

describe('a switch to another frequency and price', () => {
  const streaming = cost('Streaming', 12, { startDate: '2026-01-20' });
  const nanny = cost('Nanny', 150, { intervalUnit: 'week', startDate: '2027-01-04' });

  function switchPlan(item, key, interval) {
    const shown = findPayment(item, key);
    const schedule = setDueDate({ ...shown.schedule, ...interval }, shown.scheduledDate);
    return applyTermsEdit(item, { shown, schedule, amountCents: 12_000 });
  }

  test.each([
    ['monthly to yearly', streaming, '2027-04', yearly],
    ['monthly to weekly', streaming, '2027-04', { intervalUnit: 'week' }],
    ['weekly to monthly', nanny, '2027-01-18', { intervalUnit: 'month' }],
  ])('from %s is removed with its price', (_, initial, key, interval) => {
    const item = switchPlan(initial, key, interval);
    expect(removeStep(item, findLatestStep(item, 'schedules'))).toEqual(initial);
  });

  test.each(['2027-02', '2027-07'])('moves to %s with its price', (key) => {
    const item = switchPlan(streaming, '2027-04', yearly);
    expect(moveLatestStep(item, 'schedules', key)).toEqual(switchPlan(streaming, key, yearly));
  });

  test('does not let its price move alone', () => {
    const item = switchPlan(streaming, '2027-04', yearly);
    expect(canMoveStep(findLatestStep(item, 'amounts'))).toBe(false);
  });
});
