// A model test over all actions. A form builds its action from the state in which it was opened,
// and can be submitted after any other steps, an undo or a change of the clock.
import * as fc from 'fast-check';

import { picked } from '../../../test/arbitraries';
import { cost, couple, household, PARTNER } from '../../../test/builders';
import { fileOf } from '../../../test/fakes/services';
import { anyItemEdit, applyItemEdit } from '../../../test/itemEdits';
import { runAppWith } from '../../../test/runningApp';
import { encodeBackup, openBackup } from '../../services/backup/backupFile';
import { createSnapshotRepository } from '../../services/storage/snapshotRepository';
import * as events from '../events';
import { pickHousehold } from '../selectors/household';
import { selectScenarioMonths } from '../selectors/scenarios';
import { adjustmentsSlice } from '../slices/adjustmentsSlice';
import { categoriesSlice } from '../slices/categoriesSlice';
import { deviceSettingsChanged } from '../slices/deviceSlice';
import { itemsSlice } from '../slices/itemsSlice';
import { peopleSlice } from '../slices/peopleSlice';
import { scenariosSlice } from '../slices/scenariosSlice';
import { dayBegan } from '../slices/sessionSlice';
import { settingsSlice } from '../slices/settingsSlice';
import { settlementsSlice } from '../slices/settlementsSlice';
import { splitSlice } from '../slices/splitSlice';
import { importHousehold } from '../thunks/importing';
import { saveItem } from '../thunks/items';
import { removePerson } from '../thunks/people';
import { createScenario } from '../thunks/scenarios';
import { runUndoable, undo } from '../thunks/undo';

const SLICES = [
  adjustmentsSlice,
  categoriesSlice,
  itemsSlice,
  peopleSlice,
  scenariosSlice,
  settingsSlice,
  settlementsSlice,
  splitSlice,
];
const actions = Object.assign({}, events, ...SLICES.map((slice) => slice.actions));

/** The rows that a form shows when it opens, and new rows that refer to them. */
function pickRows(state, step, id) {
  const [category, otherCategory] = [step.pick, step.cents].map((pick) =>
    picked(state.categories, pick),
  );
  const person = picked(state.people, step.pick);
  const itemFields = { ...step.schedule, startDate: step.schedule.anchorDate, isShared: true };
  return {
    id,
    category,
    otherCategory,
    person,
    item: picked(state.recurringItems, step.pick),
    scenario: picked(state.scenarios, step.pick),
    adjustment: picked(state.scenarioAdjustments, step.pick),
    createItem: (fields) =>
      cost(id, 10, { ...itemFields, categoryId: category.id, personId: person.id, ...fields }),
  };
}

/** By action name. Each returns a falsy value if the state has no row to open the form with. */
const FORMS = {
  itemsSaved({ item, createItem }, step) {
    const edited = item && step.pick % 3 > 0 ? applyItemEdit(item, step)?.item : createItem({});
    return edited && saveItem(edited);
  },
  itemsMoved: ({ item, category }) =>
    item && actions.itemsMoved({ itemIds: [item.id], categoryId: category.id }),
  itemsDeleted: ({ item }) => item && actions.itemsDeleted({ itemIds: [item.id] }),
  spreadsheetImported: ({ id, category, createItem }) =>
    actions.spreadsheetImported({
      items: [createItem({ categoryId: id, personId: id })],
      categories: [{ ...category, id, isSystem: false }],
      people: [{ ...PARTNER, id }],
    }),
  categorySaved: ({ id, category }, { pick }) =>
    actions.categorySaved({
      ...category,
      id: picked([id, category.id], pick),
      name: id,
      nameKey: undefined,
    }),
  categoryDeleted: ({ category, otherCategory }) =>
    actions.categoryDeleted({ categoryId: category.id, replacementId: otherCategory.id }),
  personSaved: ({ id, person }, { cents }) =>
    actions.personSaved(
      picked(
        [
          { ...PARTNER, id },
          { ...person, name: id },
        ],
        cents,
      ),
    ),
  personRemoved: ({ person }, { cents }) =>
    removePerson(person.id, picked(['handOver', 'end'], cents)),
  scenarioCreated: ({ id, scenario = 'real' }, { pick }) =>
    createScenario(id, picked(['real', 'blank', scenario], pick)),
  scenarioRenamed: ({ id, scenario }) =>
    scenario && actions.scenarioRenamed({ scenarioId: scenario.id, name: id }),
  scenarioDeleted: ({ scenario }) =>
    scenario && actions.scenarioDeleted({ scenarioId: scenario.id }),
  adjustmentSaved({ id, scenario, item, createItem }, { cents }) {
    const fields =
      item && cents % 2
        ? { itemId: item.id, overrideAmountCents: cents }
        : { ownItem: createItem({}) };
    return (
      scenario && actions.adjustmentSaved({ id, scenarioId: scenario.id, enabled: true, ...fields })
    );
  },
  adjustmentDeleted: ({ adjustment }) => adjustment && actions.adjustmentDeleted(adjustment),
  splitRuleChanged: (_, { month, pick }) =>
    actions.splitRuleChanged({
      month,
      rule: { mode: picked(['equal', 'income', 'custom'], pick), customPercentPerson1: pick % 101 },
    }),
  settlementSaved: (_, { month, cents }) =>
    actions.settlementSaved({ month, calculatedCents: -500, amountCents: cents }),
  settingsChanged: (_, { month, pick }) =>
    actions.settingsChanged(
      picked([{ language: 'de' }, { currency: 'JPY' }, { firstMonth: month }], pick),
    ),
  proRefunded: (_, { pick }) =>
    picked([actions.proRefunded(), deviceSettingsChanged({ proOwned: true })], pick),
  householdReplaced: (_, { pick }) =>
    actions.householdReplaced(picked([couple(), household()], pick)),
};

const anyStep = fc.record({
  type: fc.constantFrom('save', 'save', 'open', 'open', 'submit', 'submit', 'undo', 'changeClock'),
  formName: fc.constantFrom(...Object.keys(FORMS), 'itemsSaved', 'scenarioCreated'),
  values: anyItemEdit,
});

/** Runs random steps, and calls `check` with the app after each one that changes the household. */
function assertForReachableStates(check) {
  return fc.assert(
    fc.asyncProperty(
      fc.array(anyStep, { minLength: 10, maxLength: 40, size: 'max' }),
      async (steps) => {
        const app = await runAppWith(couple(), { proOwned: true });
        const openForms = [];
        let undoable;
        for (const [index, { type, formName, values }] of steps.entries()) {
          const action = FORMS[formName](pickRows(app.state(), values, `row${index}`), values);
          const submitted = type === 'submit' ? openForms.shift() : type === 'save' && action;
          if (submitted) undoable = app.dispatch(runUndoable(submitted));
          else if (type === 'undo' && undoable) app.dispatch(undo(undoable));
          else {
            if (type === 'open') openForms.push(action);
            if (type === 'changeClock') {
              app.services.clock.time = `${values.day}T12:00`;
              app.dispatch(dayBegan(values.day));
            }
            continue;
          }
          await check(app);
        }
      },
    ),
    { numRuns: 60 },
  );
}

test('the model has a form for every action on the household', () => {
  expect(Object.keys(FORMS).sort()).toEqual(Object.keys(actions).sort());
});

test('every reachable state saves and reopens', () =>
  assertForReachableStates(async (app) => {
    await app.saver.flush();
    const { snapshot } = await createSnapshotRepository(app.services).open();
    expect(pickHousehold(snapshot.state)).toEqual(app.household());
  }));

test('every reachable state exports to a file that imports', () =>
  assertForReachableStates(async ({ services: { crypto }, household: getHousehold }) => {
    const file = fileOf(await encodeBackup(crypto, getHousehold()));
    const other = await runAppWith(household());
    await other.dispatch(
      importHousehold((await openBackup(crypto, file, other.state().settings)).household),
    );
    expect(other.household()).toEqual(getHousehold());
  }));

test('every reachable state books whole cents in each scenario', () =>
  assertForReachableStates(({ state }) => {
    for (const { id } of [{}, ...state().scenarios]) {
      const months = selectScenarioMonths(state(), id);
      expect(months.filter(({ availableCents }) => !Number.isSafeInteger(availableCents))).toEqual(
        [],
      );
    }
  }));
