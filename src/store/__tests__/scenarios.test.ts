import * as fc from 'fast-check';

import { anyAmount, anyItems, anyPick, picked } from '../../../test/arbitraries';
import { cost, household, income } from '../../../test/builders';
import { runAppWith } from '../../../test/runningApp';
import { changeAmount } from '../../budget/edits/values';
import { itemsDeleted, scenarioDeleted } from '../events';
import {
  selectScenario,
  selectScenarioMonths,
  selectScenarioOutcome,
} from '../selectors/scenarios';
import { adjustmentSaved } from '../slices/adjustmentsSlice';
import { scenarioRenamed } from '../slices/scenariosSlice';
import { saveItem } from '../thunks/items';
import { createScenario } from '../thunks/scenarios';

const getAvailable = (app, scenarioId, month = '2027-01') =>
  selectScenarioMonths(app.state(), scenarioId).find((totals) => totals.month === month)
    .availableCents / 100;
const saveAdjustment = (scenarioId, change) =>
  adjustmentSaved({
    id: `${scenarioId} ${change.itemId ?? change.ownItem.id}`,
    scenarioId,
    enabled: true,
    ...change,
  });

async function launchWithScenario() {
  const paymentOverrides = { '2027-02': { amountCents: 5 }, '2027-03': { isSkipped: true } };
  const rent = changeAmount(cost('Rent', 1000, { paymentOverrides }), '2027-04', 110_000);
  const app = await runAppWith(household([income('Pay', 3000), rent]));
  return [app, app.dispatch(createScenario('Move', 'real'))];
}

test('a scenario from today follows the real items, also when one is deleted', async () => {
  const [app, id] = await launchWithScenario();
  app.dispatch(saveAdjustment(id, { itemId: 'rent', enabled: false }));
  app.dispatch(saveItem(cost('Gym', 30)));
  expect([getAvailable(app, id), getAvailable(app, undefined)]).toEqual([2970, 1970]);
  app.dispatch(itemsDeleted({ itemIds: ['rent'] }));
  expect(getAvailable(await app.relaunch(), id)).toBe(2970);
});

test('an override replaces the amount of each payment, and a deleted one stays deleted', async () => {
  const [app, id] = await launchWithScenario();
  app.dispatch(saveAdjustment(id, { itemId: 'rent', overrideAmountCents: 80_000 }));
  expect(['01', '02', '03', '04'].map((month) => getAvailable(app, id, `2027-${month}`))).toEqual([
    2200, 2200, 3000, 2200,
  ]);
});

test.each([
  ['scenario', { scenarioId: 'missing', itemId: 'rent' }],
  ['item', { itemId: 'missing' }],
])('an adjustment of a missing %s is not stored', async (_, fields) => {
  const [app, id] = await launchWithScenario();
  app.dispatch(saveAdjustment(id, { enabled: false, ...fields }));
  expect(app.state().scenarioAdjustments).toEqual([]);
});

test('the outcome is the average of the coming twelve months', async () => {
  const app = await runAppWith(household([income('Pay', 3000), cost('Rent', 1000)]));
  const id = app.dispatch(createScenario('Buy', 'real'));
  app.dispatch(saveAdjustment(id, { itemId: 'rent', enabled: false }));
  app.dispatch(
    saveAdjustment(id, { ownItem: cost('Mortgage', 1400, { startDate: '2027-02-01' }) }),
  );
  // (1,000 − 11 × 400) ÷ 12 = −283.33
  expect(selectScenarioOutcome(app.state(), id)).toEqual({
    availableCents: 171_667,
    differenceCents: -28_333,
  });
});

test('a copy is independent of its source', async () => {
  const [app] = await launchWithScenario();
  const blank = app.dispatch(createScenario('Abroad', 'blank'));
  app.dispatch(saveAdjustment(blank, { ownItem: income('Job', 2000) }));
  const copy = app.dispatch(createScenario('Copy', selectScenario(app.state(), blank)));
  app.dispatch(saveAdjustment(blank, { ownItem: income('Job', 500) }));
  expect([getAvailable(app, blank), getAvailable(app, copy)]).toEqual([500, 2000]);
  app.dispatch(scenarioDeleted({ scenarioId: blank }));
  expect(getAvailable(await app.relaunch(), copy)).toBe(2000);
});

test('no sequence of scenario edits changes a real table', async () => {
  const anyStep = fc.record({
    action: anyPick,
    scenario: anyPick,
    item: anyPick,
    amount: anyAmount,
  });
  await fc.assert(
    fc.asyncProperty(
      anyItems(6),
      fc.array(anyStep, { maxLength: 20, size: 'max' }),
      async (items, steps) => {
        const app = await runAppWith(household(items));
        for (const step of steps) {
          const scenario = picked(app.state().scenarios, step.scenario);
          const item = picked(items, step.item);
          const edits = scenario && [
            createScenario('Copy', scenario),
            scenarioRenamed({ scenarioId: scenario.id, name: 'Renamed' }),
            scenarioDeleted({ scenarioId: scenario.id }),
            saveAdjustment(scenario.id, { itemId: item.id, enabled: false }),
            saveAdjustment(scenario.id, { itemId: item.id, overrideAmountCents: step.amount }),
            saveAdjustment(scenario.id, { ownItem: { ...item, id: `own ${item.id}` } }),
          ];
          app.dispatch(
            picked(
              [createScenario('Real', 'real'), createScenario('Blank', 'blank'), ...(edits ?? [])],
              step.action,
            ),
          );
          expect(Number.isFinite(getAvailable(app, scenario?.id))).toBe(true);
        }
        expect({
          ...(await app.relaunch()).household(),
          scenarios: [],
          scenarioAdjustments: [],
        }).toEqual(household(items));
      },
    ),
  );
});
