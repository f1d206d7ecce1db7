import { cost, household } from '../../../test/builders';
import { runAppWith } from '../../../test/runningApp';
import { categoryDeleted, itemsSaved } from '../events';
import { selectCategory } from '../selectors/categories';
import { categorySaved } from '../slices/categoriesSlice';
import { settingsChanged } from '../slices/settingsSlice';
import { runUndoable, undo } from '../thunks/undo';

const mergeCategory = (categoryId, replacementId) => categoryDeleted({ categoryId, replacementId });
const createRent = (categoryId) => cost('Rent', 900, { categoryId });
const listItemCategoryIds = (app) => app.state().recurringItems.map((item) => item.categoryId);
const ownCategory = { id: 'own', name: 'Wohnen', color: '#123456', icon: 'home', isSystem: false };

test('merging Uncategorised moves its items and keeps it', async () => {
  const app = await runAppWith(household([createRent('uncategorised')]));
  const { categories } = app.state();
  app.dispatch(mergeCategory('uncategorised', 'housing'));
  expect(listItemCategoryIds(app)).toEqual(['housing']);
  expect(app.state().categories).toBe(categories);
});

test('merging a category into itself changes nothing', async () => {
  const app = await runAppWith(household([createRent('housing')]));
  const before = app.household();
  app.dispatch(mergeCategory('housing', 'housing'));
  expect(app.household()).toEqual(before);
});

test('merging into an unknown category moves the items to Uncategorised', async () => {
  const app = await runAppWith(household([createRent('housing')]));
  app.dispatch(mergeCategory('housing', 'unknown'));
  expect(listItemCategoryIds(app)).toEqual(['uncategorised']);
});

test('an item saved with a merged category follows each merge', async () => {
  const app = await runAppWith(household());
  app.dispatch(mergeCategory('housing', 'utilities'));
  app.dispatch(mergeCategory('utilities', 'family'));
  app.dispatch(itemsSaved({ items: [createRent('housing')] }));
  expect(listItemCategoryIds(await app.relaunch())).toEqual(['family']);
});

test('an undone merge no longer redirects its category', async () => {
  const app = await runAppWith(household());
  app.dispatch(undo(app.dispatch(runUndoable(mergeCategory('housing', 'family')))));
  expect(selectCategory(app.state(), 'housing').id).toBe('housing');
});

test('saving a category cannot change which one is the system category', async () => {
  const app = await runAppWith(household());
  app.dispatch(categorySaved({ ...ownCategory, isSystem: true }));
  app.dispatch(categorySaved({ ...ownCategory, id: 'uncategorised', name: 'Other' }));
  const systemCategories = app.state().categories.filter(({ isSystem }) => isSystem);
  expect(systemCategories).toMatchObject([{ id: 'uncategorised', name: 'Other' }]);
});

test('a starter is not translated to the name of an own category', async () => {
  const app = await runAppWith(household());
  app.dispatch(categorySaved(ownCategory));
  app.dispatch(settingsChanged({ language: 'de' }));
  const names = ['own', 'housing', 'family'].map((id) => selectCategory(app.state(), id).name);
  expect(names).toEqual(['Wohnen', 'Housing', 'Familie']);
});
