import { cost, couple, PARTNER } from '../../../test/builders';
import { fileOf } from '../../../test/fakes/services';
import { runAppWith } from '../../../test/runningApp';
import { overridePayment } from '../../budget/edits/overrides';
import { changeAmount, changePayer, changeShared } from '../../budget/edits/values';
import { deleteSettlement, editSettlement } from '../../budget/settlements';
import { encodeBackup, openBackup } from '../../services/backup/backupFile';
import { proRefunded } from '../events';
import { selectItem } from '../selectors/household';
import { selectSettledMonths, selectSettlementFinder } from '../selectors/split';
import { deviceSettingsChanged } from '../slices/deviceSlice';
import { dayBegan } from '../slices/sessionSlice';
import { settlementSaved } from '../slices/settlementsSlice';
import { splitRuleChanged } from '../slices/splitSlice';
import { saveItem } from '../thunks/items';

const DECEMBER = '2026-12';
const rent = cost('Rent', 1000, { startDate: '2026-01-01', isShared: true });
const power = cost('Power', 100, { startDate: '2026-01-01', isShared: true, personId: PARTNER.id });

/** A couple that has split 50/50 since December, on 7 January. */
function launchCouple(recurringItems = [rent, power]) {
  const splitSettings = { mode: 'equal', customPercentPerson1: 50, startMonth: DECEMBER };
  return runAppWith({ ...couple(), recurringItems, splitSettings }, { proOwned: true });
}

const findSettlement = (app, month = DECEMBER) => selectSettlementFinder(app.state())(month);

function correctDecemberPower(app, amountCents) {
  const item = selectItem(app.state(), power.id);
  app.dispatch(saveItem(overridePayment(item, DECEMBER, { amountCents })));
}

test('a month before the split was switched on has no settlement', async () => {
  expect(findSettlement(await launchCouple(), '2026-11')).toBeUndefined();
});

test.each([
  ['2027-01-31', true],
  ['2027-02-01', false],
])("on %s, isForecast of January's settlement is %s", async (day, isForecast) => {
  const app = await launchCouple();
  app.dispatch(dayBegan(day));
  expect(findSettlement(app, '2027-01')).toMatchObject({ amountCents: 45_000, isForecast });
});

test('months that pass while the app is closed are settled', async () => {
  const app = await launchCouple();
  app.dispatch(dayBegan('2027-03-20'));
  expect(selectSettledMonths(app.state())).toEqual(['2027-02', '2027-01', DECEMBER]);
});

test('a split that started in 1900 lists only the months within reach', async () => {
  const splitSettings = { mode: 'equal', customPercentPerson1: 50, startMonth: '1900-01' };
  const app = await runAppWith({ ...couple(), splitSettings }, { proOwned: true });
  expect(selectSettledMonths(app.state())).toHaveLength(120);
});

test("handing the rent over from December reverses December's settlement", async () => {
  const app = await launchCouple();
  app.dispatch(saveItem(changePayer(rent, DECEMBER, PARTNER.id)));
  expect(findSettlement(app).amountCents).toBe(-55_000);
});

test('a settlement follows corrections, and keeps the amount from before the first', async () => {
  const app = await launchCouple();
  correctDecemberPower(app, 20_000);
  correctDecemberPower(app, 40_000);
  expect(findSettlement(app)).toMatchObject({
    amountCents: 30_000,
    record: { calculatedCents: 45_000 },
  });
});

test('an edit that moves no booked settlement stores no record', async () => {
  const app = await launchCouple();
  app.dispatch(saveItem(changeAmount({ ...rent, name: 'Flat' }, '2027-01', 110_000)));
  expect(app.state().settlements).toEqual([]);
});

test('marking a cost as shared for all months settles the booked months', async () => {
  const unshared = changeShared(rent, '2026-01', false);
  const app = await launchCouple([unshared]);
  app.dispatch(saveItem(changeShared(unshared, '2026-01', true)));
  expect(findSettlement(app).amountCents).toBe(50_000);
});

test('an edited settlement does not follow a correction', async () => {
  const app = await launchCouple();
  app.dispatch(settlementSaved(editSettlement(findSettlement(app), -1000)));
  correctDecemberPower(app, 40_000);
  expect(findSettlement(app)).toMatchObject({
    amountCents: -1000,
    calculatedCents: 30_000,
    record: { calculatedCents: 45_000 },
  });
});

test('a deleted settlement stays deleted after a correction', async () => {
  const app = await launchCouple();
  app.dispatch(settlementSaved(deleteSettlement(findSettlement(app))));
  correctDecemberPower(app, 40_000);
  expect(findSettlement(app).record).toMatchObject({ calculatedCents: 45_000, isDeleted: true });
});

test('a settlement that is reset follows corrections again', async () => {
  const app = await launchCouple();
  app.dispatch(settlementSaved(editSettlement(findSettlement(app), 1000)));
  app.dispatch(settlementSaved(editSettlement(findSettlement(app), 45_000)));
  correctDecemberPower(app, 40_000);
  expect(findSettlement(app).amountCents).toBe(30_000);
});

test('each booked month keeps its rule', async () => {
  const app = await launchCouple();
  for (const [month, customPercentPerson1] of [
    ['2027-01', 10],
    ['2027-01', 60],
    ['2027-02', 100],
  ]) {
    app.dispatch(splitRuleChanged({ month, rule: { mode: 'custom', customPercentPerson1 } }));
  }
  const relaunched = await app.relaunch();
  expect(
    [DECEMBER, '2027-01', '2027-02'].map((month) => findSettlement(relaunched, month).amountCents),
  ).toEqual([45_000, 34_000, -10_000]);
});

test('a clock that was a year ahead leaves no trace', async () => {
  const app = await launchCouple();
  const expected = app.household();
  app.dispatch(dayBegan('2028-01-07'));
  app.dispatch(dayBegan('2027-01-07'));
  expect(app.household()).toEqual(expected);
  expect(selectSettledMonths(app.state())).toEqual([DECEMBER]);
});

test('a clock that was a year behind leaves no trace', async () => {
  const app = await launchCouple();
  const expected = app.household();
  app.dispatch(dayBegan('2026-01-07'));
  app.dispatch(dayBegan('2027-01-07'));
  expect(app.household()).toEqual(expected);
});

describe('a split that was switched on with the clock a year ahead', () => {
  let app;

  beforeEach(async () => {
    const firstRun = await runAppWith({ ...couple(), recurringItems: [rent, power] });
    firstRun.dispatch(dayBegan('2028-01-07'));
    firstRun.dispatch(deviceSettingsChanged({ proOwned: true }));
    app = await firstRun.relaunch();
    app.dispatch(dayBegan('2027-01-07'));
  });

  test('has a forecast for the real month', () => {
    expect(findSettlement(app, '2027-01')).toMatchObject({ isForecast: true });
  });

  test('settles the real month when it ends', () => {
    app.dispatch(dayBegan('2027-02-01'));
    expect(selectSettledMonths(app.state())).toEqual(['2027-01']);
  });
});

describe('a split that was switched on when the clock showed 7 February', () => {
  let app;

  beforeEach(async () => {
    const splitSettings = { mode: 'equal', customPercentPerson1: 50 };
    app = await runAppWith({ ...couple(), recurringItems: [rent, power], splitSettings });
    app.dispatch(dayBegan('2027-02-07'));
    app.dispatch(deviceSettingsChanged({ proOwned: true }));
  });

  const setClock = (days) => days.forEach((day) => app.dispatch(dayBegan(day)));

  test.each([[['2027-01-07', '2027-02-01']], [['2027-01-07', '2027-01-08', '2027-02-20']]])(
    'settles January if the clock runs on from there: %j',
    (days) => {
      setClock(days);
      expect(selectSettledMonths(app.state())).toEqual(['2027-01']);
    },
  );

  test('settles January after a relaunch in it', async () => {
    app = await app.relaunch();
    setClock(['2027-01-07']);
    app = await app.relaunch();
    setClock(['2027-02-01']);
    expect(selectSettledMonths(app.state())).toEqual(['2027-01']);
  });

  test('settles January by the mode that was chosen at the start', () => {
    const rule = { mode: 'custom', customPercentPerson1: 70 };
    app.dispatch(splitRuleChanged({ rule, month: '2027-02' }));
    setClock(['2027-01-07', '2027-02-01']);
    expect(findSettlement(app, '2027-01').amountCents).toBe(23_000);
  });

  test('keeps no trace of a clock that was a month behind', () => {
    const expected = app.household();
    setClock(['2027-01-07', '2027-02-07']);
    expect(app.household()).toEqual(expected);
  });
});

test('a month that ends between a refund and a new purchase is settled', async () => {
  const app = await launchCouple();
  app.dispatch(dayBegan('2027-01-28'));
  app.dispatch(proRefunded());
  app.dispatch(dayBegan('2027-02-02'));
  app.dispatch(deviceSettingsChanged({ proOwned: true }));
  expect(findSettlement(app, '2027-01')).toMatchObject({ amountCents: 45_000, isForecast: false });
});

test('a backup keeps edits and deletions', async () => {
  const app = await launchCouple();
  app.dispatch(dayBegan('2027-02-05'));
  app.dispatch(settlementSaved(editSettlement(findSettlement(app), -20_000)));
  app.dispatch(settlementSaved(deleteSettlement(findSettlement(app, '2027-01'))));

  const { crypto } = app.services;
  const file = fileOf(await encodeBackup(crypto, app.household()));
  const { household } = await openBackup(crypto, file, app.state().settings);
  expect(household.settlements).toEqual([
    { month: DECEMBER, calculatedCents: 45_000, amountCents: -20_000 },
    { month: '2027-01', calculatedCents: 45_000, isDeleted: true },
  ]);
});
