import { couple, PARTNER } from '../../../test/builders';
import { fileOf } from '../../../test/fakes/services';
import { runAppWith } from '../../../test/runningApp';
import { changeAmount } from '../../budget/edits/values';
import { encodeBackup, openBackup } from '../../services/backup/backupFile';
import { personRemoved } from '../events';
import { selectBookedSettlements } from '../selectors/split';
import { entryEdited } from '../slices/entriesSlice';
import { dayBegan } from '../slices/sessionSlice';
import { importHousehold } from '../thunks/importing';
import { saveItem } from '../thunks/items';
import { settleEndedMonths } from '../thunks/settle';

function openOn(app, day) {
  app.dispatch(dayBegan(day));
  app.dispatch(settleEndedMonths());
}

const bookings = (app) =>
  selectBookedSettlements(app.state()).map(
    ({ entry }) => `${entry.dueDate} ${entry.deleted ? 'deleted' : entry.amountCents}`,
  );

async function splittingSinceJanuary() {
  const app = await runAppWith(couple({ startDate: '2026-01-01' }), { proOwned: true });
  openOn(app, '2027-01-07');
  return app;
}

test('nothing is booked before the 1st, or for the months before the split was switched on', async () => {
  const app = await splittingSinceJanuary();
  openOn(app, '2027-01-31');
  expect(bookings(app)).toEqual([]);
  openOn(app, '2027-02-01');
  expect(bookings(app)).toEqual(['2027-02-01 25000']);
  expect([app.month('2027-01').availableCents, app.month('2027-02').availableCents]).toEqual([
    300_000, 300_000,
  ]);
});

test('four months without opening the app book four settlements, once, which then stay fixed', async () => {
  let app = await splittingSinceJanuary();
  for (const day of ['2027-05-20', '2027-05-20', '2027-02-01', '2027-05-21']) {
    openOn(app, day);
    app.dispatch(saveItem(changeAmount(app.state().recurringItems[2], '2027-01', 5)));
    app = await app.relaunch();
  }
  expect(bookings(app)).toEqual(['05', '04', '03', '02'].map((month) => `2027-${month}-01 25000`));
});

test('an edited or deleted settlement stays so after a relaunch and a restore', async () => {
  const app = await splittingSinceJanuary();
  openOn(app, '2027-03-05');
  const [march, february] = selectBookedSettlements(app.state());
  app.dispatch(entryEdited({ ...march.entry, deleted: true }));
  app.dispatch(entryEdited({ ...february.entry, amountCents: 20_000, overridden: true }));

  const { crypto } = app.services;
  const restored = await runAppWith(couple(), { proOwned: true });
  const backup = await openBackup(
    crypto,
    fileOf(await encodeBackup(crypto, app.household())),
    app.state().settings,
  );
  await restored.dispatch(importHousehold(backup.household));

  for (const again of [await app.relaunch(), restored]) {
    openOn(again, '2027-03-06');
    expect(bookings(again)).toEqual(['2027-03-01 deleted', '2027-02-01 20000']);
  }
});

test.each([
  [[], 300_000],
  [['wages'], 200_000],
])(
  'removing the second person with the items %j leaves nothing that names them',
  async (itemIds, availableCents) => {
    const app = await splittingSinceJanuary();
    openOn(app, '2027-03-05');
    app.dispatch(personRemoved({ personId: PARTNER.id, heirId: 'person-1', itemIds }));
    const after = await app.relaunch();
    expect(JSON.stringify(after.household())).not.toContain(PARTNER.id);
    expect(after.state().entries).toEqual([]);
    expect(after.month('2027-03').availableCents).toBe(availableCents);
  },
);
