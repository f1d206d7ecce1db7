import { cost, couple, listBookedAmounts, PARTNER } from '../../../test/builders';
import { runAppWith } from '../../../test/runningApp';
import { changePayer } from '../../budget/edits/values';
import { DEFAULT_SPLIT } from '../../constants/defaults';
import { selectItem } from '../selectors/household';
import { adjustmentSaved } from '../slices/adjustmentsSlice';
import { personRemoved, personSaved } from '../slices/peopleSlice';
import { saveItem } from '../thunks/items';
import { removePerson } from '../thunks/people';
import { createScenario } from '../thunks/scenarios';

const NEW_PERSON = { ...PARTNER, id: 'person-3', name: 'Flatmate' };
const rent = cost('Rent', 1000, { startDate: '2026-06-01' });

async function removePartner(item, itemAction) {
  const app = await runAppWith({ ...couple(), recurringItems: [item] });
  app.dispatch(removePerson(PARTNER.id, itemAction));
  return selectItem((await app.relaunch()).state(), item.id);
}

test.each([
  ['handOver', [1000, 1000, 1000]],
  ['end', [1000, 1000, 0]],
])('removing the second person with %s keeps past payments', async (itemAction, expected) => {
  const item = await removePartner(changePayer(rent, '2027-01', PARTNER.id), itemAction);
  expect(listBookedAmounts(item, ['2026-06', '2027-01', '2027-02'])).toEqual(expected);
});

test('an item that the second person takes over later ends only then', async () => {
  const item = await removePartner(changePayer(rent, '2027-06', PARTNER.id), 'end');
  expect(listBookedAmounts(item, ['2027-05', '2027-06'])).toEqual([1000, 0]);
});

test('an item that goes back to the first person is not ended', async () => {
  const handedBack = changePayer(changePayer(rent, '2027-01', PARTNER.id), '2027-03', 'person-1');
  expect((await removePartner(handedBack, 'end')).end).toBeUndefined();
});

test('a new second person inherits no percentage or debt', async () => {
  const app = await runAppWith({
    ...couple(),
    splitSettings: { mode: 'custom', customPercentPerson1: 70, startMonth: '2026-10' },
    settlements: [{ month: '2026-12', calculatedCents: 100, amountCents: 200 }],
  });
  app.dispatch(removePerson(PARTNER.id, 'handOver'));
  app.dispatch(personSaved(NEW_PERSON));
  expect([app.state().splitSettings, app.state().settlements]).toEqual([DEFAULT_SPLIT, []]);
});

test('a third person is ignored', async () => {
  const app = await runAppWith(couple());
  app.dispatch(personSaved(NEW_PERSON));
  expect(app.state().people).toEqual(couple().people);
});

test('the first person cannot be removed', async () => {
  const app = await runAppWith(couple());
  app.dispatch(personRemoved({ personId: 'person-1' }));
  expect(app.state().people).toEqual(couple().people);
});

test('a form that is saved after its person was removed leaves no reference to them', async () => {
  const app = await runAppWith(couple());
  const scenarioId = app.dispatch(createScenario('Move', 'real'));
  const gym = cost('Gym', 30, { personId: PARTNER.id });
  app.dispatch(removePerson(PARTNER.id, 'handOver'));
  app.dispatch(saveItem(gym));
  app.dispatch(adjustmentSaved({ id: 'own', scenarioId, enabled: true, ownItem: gym }));
  expect(JSON.stringify(app.household())).not.toContain(PARTNER.id);
});
