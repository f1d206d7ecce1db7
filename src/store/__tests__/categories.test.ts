import * as fc from 'fast-check';

import { anyItems, anyPick, picked } from '../../../test/arbitraries';
import { cost, household, THIS_MONTH } from '../../../test/builders';
import { runAppWith } from '../../../test/runningApp';
import { sumBy } from '../../budget/collections';
import { categoryDeleted } from '../events';
import { selectCategory, selectCategoryUses } from '../selectors/categories';
import { selectLegend } from '../selectors/months';
import { selectPresets } from '../selectors/presets';
import { categorySaved } from '../slices/categoriesSlice';
import { itemsMoved } from '../slices/itemsSlice';
import { settingsChanged } from '../slices/settingsSlice';
import { runUndoable, undo } from '../thunks/undo';

const MONTHS = ['2026-03', THIS_MONTH, '2027-09'];
const rent = cost('Rent', 900, { categoryId: 'housing', startDate: '2026-01-01' });
const withScenario = {
  scenarios: [
    {
      id: 'move',
      name: 'Move',
      baseType: 'blank',
      includesRealItems: false,
      createdAt: rent.createdAt,
    },
  ],
  scenarioAdjustments: [
    { id: 'own', scenarioId: 'move', enabled: true, ownItem: { ...rent, id: 'new rent' } },
  ],
};
const renamed = (app, id, name) =>
  categorySaved({ ...selectCategory(app.state(), id), name, nameKey: undefined, color: '#123456' });

test('a rename and recolour show in every month, and no month is generated again', async () => {
  const app = await runAppWith(household([rent]));
  const before = MONTHS.map(app.month);
  app.dispatch(renamed(app, 'housing', 'Flat'));
  MONTHS.forEach((month, at) => {
    expect(app.month(month)).toBe(before[at]);
    expect(selectLegend(app.state(), month).top[0].category).toMatchObject({
      name: 'Flat',
      color: '#123456',
    });
  });
});

test('starter categories follow the language until they are renamed', async () => {
  const app = await runAppWith(household());
  app.dispatch(renamed(app, 'housing', 'Flat'));
  app.dispatch(settingsChanged({ language: 'de' }));
  const { state } = await app.relaunch();
  expect(
    ['housing', 'insurance', 'uncategorised'].map((id) => selectCategory(state(), id).name),
  ).toEqual(['Flat', 'Versicherungen', 'Ohne Kategorie']);
});

test('a deleted starter hands on all of its items, stays deleted, and presets do without it', async () => {
  const first = await runAppWith(
    household(
      [{ ...rent, name: 'Old flat', end: { date: '2026-06-30', isRefunded: false } }],
      withScenario,
    ),
  );
  first.dispatch(categoryDeleted({ categoryId: 'housing', replacementId: 'uncategorised' }));
  const app = await first.relaunch();
  const presetCategory = () =>
    selectPresets(app.state()).find(({ name }) => name === 'Rent').categoryId;
  expect(selectCategoryUses(app.state(), 'uncategorised')).toBe(2);
  expect(presetCategory()).toBe('uncategorised');

  app.dispatch(
    categorySaved({ id: 'mine', name: 'housing', color: '#123456', icon: 'home', isSystem: false }),
  );
  expect(presetCategory()).toBe('mine');
});

test('no change to categories leaves an item without one, or moves a total', async () => {
  const anyStep = fc.record({
    kind: fc.constantFrom('add', 'rename', 'merge', 'delete', 'move'),
    first: anyPick,
    second: anyPick,
    isUndone: fc.boolean(),
  });

  await fc.assert(
    fc.asyncProperty(
      anyItems(15),
      fc.array(anyStep, { maxLength: 25, size: 'max' }),
      async (items, steps) => {
        const app = await runAppWith(household(items, withScenario));
        const totals = () =>
          MONTHS.map((month) => {
            const { top, other } = selectLegend(app.state(), month);
            return [
              app.month(month).availableCents,
              sumBy(top, ({ cents }) => cents) + (other?.cents ?? 0),
            ];
          });
        const totalsBefore = totals();

        for (const [at, { kind, first, second, isUndone }] of steps.entries()) {
          const before = app.household();
          const [category, other] = [
            picked(before.categories, first),
            picked(before.categories, second),
          ];
          const remove = (replacementId) =>
            !category.isSystem &&
            category.id !== replacementId &&
            categoryDeleted({ categoryId: category.id, replacementId });
          const action = {
            add: categorySaved({
              ...category,
              id: `new ${at}`,
              name: `New ${at}`,
              nameKey: undefined,
              isSystem: false,
            }),
            rename: renamed(app, category.id, `Renamed ${at}`),
            merge: remove(other.id),
            delete: remove('uncategorised'),
            move: itemsMoved({
              itemIds: items.slice(second % items.length).map(({ id }) => id),
              categoryId: category.id,
            }),
          }[kind];
          if (!action) continue;

          const undoable = app.dispatch(runUndoable(action));
          if (isUndone) app.dispatch(undo(undoable));
          expect(app.household()).toEqual(isUndone ? before : undoable.after);
          expect(
            sumBy(app.state().categories, ({ id }) => selectCategoryUses(app.state(), id)),
          ).toBe(items.length + 1);
          expect(totals()).toEqual(totalsBefore);
        }
        expect((await app.relaunch()).household()).toEqual(app.household());
      },
    ),
  );
});
