import { cost, household } from '../../../test/builders';
import { runAppWith } from '../../../test/runningApp';
import { itemsDeleted } from '../events';
import { saveItem } from '../thunks/items';
import { runUndoable, undo } from '../thunks/undo';

describe('the first month', () => {
  test('is the month in which the first item is entered, whatever its start', async () => {
    const app = await runAppWith(household());
    app.dispatch(saveItem(cost('Loan', 289, { startDate: '2024-06-15' })));
    expect(app.state().settings.firstMonth).toBe('2027-01');
  });

  test('does not move with a later item', async () => {
    const app = await runAppWith(household([cost('Rent', 900)]));
    app.dispatch(saveItem(cost('Gym', 30, { createdAt: '2027-05-10T09:00:00.000Z' })));
    expect(app.state().settings.firstMonth).toBe('2027-01');
  });
});

describe('deleting an item', () => {
  const rent = cost('Rent', 900, { paymentOverrides: { '2027-06': { isSkipped: true } } });
  const before = household([rent, cost('Gym', 30)]);
  const deleteRent = runUndoable(itemsDeleted({ itemIds: ['rent'] }));

  test('takes its single changes along, and an undo brings all of it back', async () => {
    const app = await runAppWith(before);
    const undoable = app.dispatch(deleteRent);
    expect(app.household()).toEqual(household([cost('Gym', 30)]));
    app.dispatch(undo(undoable));
    expect(app.household()).toEqual(before);
  });

  test('cannot be undone at the cost of a later change', async () => {
    const app = await runAppWith(before);
    const undoable = app.dispatch(deleteRent);
    app.dispatch(saveItem(cost('Phone', 20)));
    app.dispatch(undo(undoable));
    expect(app.state().recurringItems.map(({ name }) => name)).toEqual(['Gym', 'Phone']);
  });
});
