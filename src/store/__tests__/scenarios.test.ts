import * as fc from 'fast-check';

import { anyAmount, anyItems, anyPick, picked } from '../../../test/arbitraries';
import { cost, household, income } from '../../../test/builders';
import { runAppWith } from '../../../test/runningApp';
import { changeAmount } from '../../budget/edits/values';
import { bookMonth } from '../../budget/month';
import { itemsDeleted, scenarioDeleted } from '../events';
import { selectScenario, selectScenarioLedger } from '../selectors/scenarios';
import { adjustmentSaved } from '../slices/adjustmentsSlice';
import { scenarioRenamed } from '../slices/scenariosSlice';
import { saveItem } from '../thunks/items';
import { createScenario } from '../thunks/scenarios';

const available = (app, scenarioId, month = '2027-01') =>
  bookMonth(selectScenarioLedger(app.state(), scenarioId), month).availableCents / 100;
const adjust = (scenarioId, change) =>
  adjustmentSaved({
    id: `${scenarioId} ${change.itemId ?? change.ownItem.id}`,
    scenarioId,
    enabled: true,
    ...change,
  });

async function withScenario() {
  const paymentOverrides = { '2027-02': { amountCents: 5 }, '2027-03': { isSkipped: true } };
  const rent = changeAmount(cost('Rent', 1000, { paymentOverrides }), '2027-04', 110_000);
  const app = await runAppWith(household([income('Pay', 3000), rent]));
  return [app, app.dispatch(createScenario('Move', 'real'))];
}

test('a scenario from today follows the real items, also when one is deleted', async () => {
  const [app, id] = await withScenario();
  app.dispatch(adjust(id, { itemId: 'rent', enabled: false }));
  app.dispatch(saveItem(cost('Gym', 30)));
  expect([available(app, id), available(app, undefined)]).toEqual([2970, 1970]);
  app.dispatch(itemsDeleted({ itemIds: ['rent'] }));
  expect(available(await app.relaunch(), id)).toBe(2970);
});

test('an override replaces the amount of each payment, and a deleted one stays deleted', async () => {
  const [app, id] = await withScenario();
  app.dispatch(adjust(id, { itemId: 'rent', overrideAmountCents: 80_000 }));
  expect(['01', '02', '03', '04'].map((month) => available(app, id, `2027-${month}`))).toEqual([
    2200, 2200, 3000, 2200,
  ]);
});

test('a copy is independent of its source', async () => {
  const [app] = await withScenario();
  const blank = app.dispatch(createScenario('Abroad', 'blank'));
  app.dispatch(adjust(blank, { ownItem: income('Job', 2000) }));
  const copy = app.dispatch(createScenario('Copy', selectScenario(app.state(), blank)));
  app.dispatch(adjust(blank, { ownItem: income('Job', 500) }));
  expect([available(app, blank), available(app, copy)]).toEqual([500, 2000]);
  app.dispatch(scenarioDeleted({ scenarioId: blank }));
  expect(available(await app.relaunch(), copy)).toBe(2000);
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
            adjust(scenario.id, { itemId: item.id, enabled: false }),
            adjust(scenario.id, { itemId: item.id, overrideAmountCents: step.amount }),
            adjust(scenario.id, { ownItem: { ...item, id: `own ${item.id}` } }),
          ];
          app.dispatch(
            picked(
              [createScenario('Real', 'real'), createScenario('Blank', 'blank'), ...(edits ?? [])],
              step.action,
            ),
          );
          expect(Number.isFinite(available(app, scenario?.id))).toBe(true);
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
