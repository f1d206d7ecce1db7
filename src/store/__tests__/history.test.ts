import * as fc from 'fast-check';

import {
  anyAmount,
  anyItems,
  anyMonth,
  anyPick,
  anySchedule,
  picked,
} from '../../../test/arbitraries';
import { cost, entryEdit, household, THIS_MONTH } from '../../../test/builders';
import { runAppWith } from '../../../test/runningApp';
import { monthsFrom, shiftMonth } from '../../budget/calendar';
import { toStoredEntry } from '../../budget/entries';
import { applyEdit, createScope } from '../../budget/itemEdit';
import { joinPauses, resumeIn } from '../../budget/pauses';
import { removeStep } from '../../budget/revise';
import { pickTerms, termsIn } from '../../budget/terms';
import { itemsDeleted } from '../events';
import { entryEdited } from '../slices/entriesSlice';
import { saveItem } from '../thunks/items';
import { runUndoable, undo } from '../thunks/undo';

const MONTHS = monthsFrom(shiftMonth(THIS_MONTH, -16), 33);

const anyStep = fc.record({
  kind: fc.constantFrom(
    'amount',
    'schedule',
    'dueDay',
    'removeStep',
    'pause',
    'resume',
    'override',
    'delete',
    'delete',
  ),
  then: fc.constantFrom('keep', 'keep', 'undo', 'relaunch'),
  pick: anyPick,
  month: anyMonth,
  amountCents: anyAmount,
  schedule: anySchedule,
});

const entriesIn = (app, month) => [...app.month(month).income, ...app.month(month).expenses];
const picture = (app, months) =>
  months.flatMap((month) =>
    entriesIn(app, month).map(({ id, dueDate, amountCents }) => `${id} ${dueDate} ${amountCents}`),
  );

/** The action for a step, which must leave every month before the step's own as it was. */
function actionFor(app, { kind, pick, month, amountCents, schedule }) {
  const item = picked(app.state().recurringItems, pick);
  const entry = picked(entriesIn(app, month), pick);
  const revise = (change) =>
    saveItem(
      applyEdit(
        item,
        { whole: {}, terms: { ...pickTerms(termsIn(item, THIS_MONTH)), ...change } },
        THIS_MONTH,
        createScope(month, THIS_MONTH),
      ),
    );
  const step = item.changes.find(({ from }) => from >= month);

  return {
    amount: () => revise({ amountCents }),
    schedule: () => revise({ ...schedule, spreadFrom: pick % 2 ? THIS_MONTH : undefined }),
    dueDay: () => revise({ startDate: schedule.startDate }),
    removeStep: () => step && saveItem(removeStep(item, step.from)),
    pause: () =>
      saveItem({
        ...item,
        pauses: joinPauses([...item.pauses, { from: month, to: shiftMonth(month, pick % 4) }]),
      }),
    resume: () => saveItem({ ...item, pauses: resumeIn(item.pauses, month) }),
    override: () =>
      entry && entryEdited({ ...toStoredEntry(entry), amountCents, overridden: true }),
    delete: () => entry && entryEdited({ ...toStoredEntry(entry), deleted: true }),
  }[kind]();
}

test('no change moves an earlier month, doubles an entry or brings a deleted one back', async () => {
  await fc.assert(
    fc.asyncProperty(
      anyItems(2),
      fc.array(anyStep, { maxLength: 20, size: 'max' }),
      async (items, steps) => {
        let app = await runAppWith(household(items));
        const deleted = new Set();

        for (const step of steps) {
          const action = actionFor(app, step);
          if (!action) continue;
          const earlier = MONTHS.filter((month) => month < step.month);
          const [pastBefore, allBefore] = [picture(app, earlier), picture(app, MONTHS)];
          const undoable = app.dispatch(runUndoable(action));
          const allAfter = picture(app, MONTHS);
          expect(picture(app, earlier)).toEqual(pastBefore);

          if (step.then === 'undo') app.dispatch(undo(undoable));
          else if (step.kind === 'delete') deleted.add(action.payload.id);
          if (step.then === 'relaunch') app = await app.relaunch();

          const lines = picture(app, MONTHS);
          const ids = lines.map((line) => line.split(' ')[0]);
          expect(lines).toEqual(step.then === 'undo' ? allBefore : allAfter);
          expect(new Set(ids).size).toBe(ids.length);
          expect(ids.filter((id) => deleted.has(id))).toEqual([]);
        }
        expect((await app.relaunch()).household()).toEqual(app.household());
      },
    ),
  );
});

describe('deleting an item', () => {
  const before = household([cost('Rent', 900), cost('Gym', 30)], {
    entries: [entryEdit('rent', '2027-06', { deleted: true })],
  });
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
