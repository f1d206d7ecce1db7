import { cost, household, yearly } from '../builders';
import { expect, test } from './support/test';

const ownItem = cost('Boat', 1200, {
  ...yearly,
  startDate: '2026-06-01',
  anchorDate: '2026-09-15',
});

async function openScenario(app) {
  const tables = {
    scenarios: [{ id: 'plan', name: 'Plan', baseType: 'blank', createdAt: ownItem.createdAt }],
    scenarioAdjustments: [{ id: 'boat', scenarioId: 'plan', enabled: true, ownItem }],
  };
  await app.startWith(household([cost('Rent', 1000)], tables), '?pro=1');
  await app.more('scenarios');
  await app.tap('scenario-row');
}

test("a scenario's own item is changed as a whole, without a sheet", async ({ app }) => {
  await openScenario(app);
  await app.tap('adjustment-row', 'Boat');
  await app.fillItem({ amount: '2400' });
  await app.tap('item-save');
  await expect(app.get('scenario-available')).toHaveText('-€200.00');
});

test("a scenario's new item starts on its date, without a question", async ({ app }) => {
  await openScenario(app);
  await app.tap('add-scenario-item');
  await app.fillItem({ name: 'Mooring', amount: '80', start: '2027-02-01' });
  await app.tap('item-save');
  // The average of twelve months: 100 in each, and 80 in all but January.
  await expect(app.get('scenario-available')).toHaveText('-€173.33');
});
