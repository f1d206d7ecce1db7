// In plain.json, person 1 pays a shared rent of 1,000.00, which was split 60/40 from January to March.
import { readFileSync } from 'node:fs';

import { readHousehold } from '..';
import { runAppWith } from '../../../../test/runningApp';
import { listMonthsFrom } from '../../../budget/calendar';
import { overridePayment } from '../../../budget/edits/overrides';
import { isSettlementEdited } from '../../../budget/settlements';
import { DEFAULT_SETTINGS } from '../../../constants/defaults';
import { MONTH_REACH } from '../../../constants/limits';
import { selectItem } from '../../../store/selectors/household';
import { selectSettledMonths, selectSettlementFinder } from '../../../store/selectors/split';
import { dayBegan } from '../../../store/slices/sessionSlice';
import { saveItem } from '../../../store/thunks/items';

const BOOKED = ['2027-03 40000', '2027-02 40000 deleted', '2027-01 35000 edited'];

async function launchMigrated(modifyPayload = () => undefined, today = '2027-04-10') {
  const file = JSON.parse(readFileSync('test/fixtures/v1/plain.json', 'utf8'));
  modifyPayload(file.payload);
  const app = await runAppWith(readHousehold(file, DEFAULT_SETTINGS), { proOwned: true });
  app.dispatch(dayBegan(today));
  return app;
}

const findRent = (payload) => payload.recurringItems.find(({ id }) => id === 'rent');

function listSettlements(app) {
  return selectSettledMonths(app.state()).map((month) => {
    const settlement = selectSettlementFinder(app.state())(month);
    const edited = isSettlementEdited(settlement) ? ' edited' : '';
    const deleted = settlement.record?.isDeleted ? ' deleted' : '';
    return `${month} ${settlement.amountCents}${edited}${deleted}`;
  });
}

test.each([
  ['nothing', () => undefined],
  ['the mode', (payload) => (payload.splitSettings.mode = 'income')],
  ['the percentage', (payload) => (payload.splitSettings.customPercentPerson1 = 10)],
  ['the rent', (payload) => (findRent(payload).amountCents = 123_400)],
  ['the payer', (payload) => (findRent(payload).personId = 'person-2')],
])('settlements keep amount, edit and deletion if %s has changed since', async (_, modify) => {
  expect(listSettlements(await launchMigrated(modify))).toEqual(BOOKED);
});

test('a settlement keeps its direction', async () => {
  const app = await launchMigrated(({ settlements }) =>
    Object.assign(settlements[0], { fromPersonId: 'person-1', toPersonId: 'person-2' }),
  );
  expect(listSettlements(app).at(-1)).toBe('2027-01 -35000 edited');
});

test('an unedited settlement follows later corrections by the mode of its month', async () => {
  const app = await launchMigrated((payload) => (payload.splitSettings.mode = 'equal'));
  const rent = selectItem(app.state(), 'rent');
  app.dispatch(saveItem(overridePayment(rent, '2027-03', { amountCents: 200_000 })));
  expect(listSettlements(app)[0]).toBe('2027-03 80000');
});

test('a month that version 1 left unsettled gains no settlement', async () => {
  const app = await launchMigrated(({ settlements }) => settlements.splice(1, 1));
  expect(selectSettledMonths(app.state())).toEqual(['2027-03', '2027-01']);
});

test('the months after a refund in version 1 gain no settlement', async () => {
  const app = await launchMigrated(
    (payload) => delete payload.splitSettings.openMonth,
    '2027-08-01',
  );
  expect(listSettlements(app)).toEqual(BOOKED);
});

test('the months from openMonth on are settled when they end', async () => {
  const app = await launchMigrated(undefined, '2027-05-01');
  expect(selectSettledMonths(app.state())[0]).toBe('2027-04');
});

test('a settlement that is ten years old follows corrections', async () => {
  const months = listMonthsFrom('2017-04', MONTH_REACH);
  const app = await launchMigrated((payload) => {
    findRent(payload).startDate = '2017-04-01';
    const unedited = payload.settlements.at(-1);
    payload.settlements = months.map((month) => ({ ...unedited, id: month, month }));
  });
  const rent = selectItem(app.state(), 'rent');
  app.dispatch(saveItem(overridePayment(rent, '2017-04', { amountCents: 200_000 })));
  expect(listSettlements(app).at(-1)).toBe('2017-04 80000');
});
