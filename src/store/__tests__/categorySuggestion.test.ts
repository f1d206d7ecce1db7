import { cost, household } from '../../../test/builders';
import { runAppWith } from '../../../test/runningApp';
import { categoryDeleted } from '../events';
import { selectCategorySuggester, selectStarterCategory } from '../selectors/categories';
import { categorySaved } from '../slices/categoriesSlice';

const saveCategory = (id, name) =>
  categorySaved({ id, name, color: '#123456', icon: 'paw', isSystem: false });
const suggestCategory = (app, name, kind = 'expense') =>
  selectCategorySuggester(app.state())(name, kind);

test('a common word suggests its starter category', async () => {
  const app = await runAppWith(household());
  expect(suggestCategory(app, 'Netflix')).toBe('subscriptions');
});

test.each(['', '  ', 'The', 'Xyzzy'])('"%s" suggests nothing', async (name) => {
  const app = await runAppWith(household([cost('?', 5, { categoryId: 'family' })]));
  expect(suggestCategory(app, name)).toBeUndefined();
});

test('an own item with the same name takes precedence over a common word', async () => {
  const app = await runAppWith(household([cost('Netflix', 14, { categoryId: 'family' })]));
  expect(suggestCategory(app, ' NETFLIX ')).toBe('family');
});

test('an own item with the same first word suggests its category', async () => {
  const app = await runAppWith(household([cost('Ballet Mia', 30, { categoryId: 'family' })]));
  expect(suggestCategory(app, 'Ballet Tom')).toBe('family');
});

test('an own item with the same first word but another topic is ignored', async () => {
  const app = await runAppWith(household([cost('Car insurance', 40, { categoryId: 'insurance' })]));
  expect(suggestCategory(app, 'Car loan')).toBe('finance');
});

test('an uncategorised own item is ignored', async () => {
  const app = await runAppWith(household([cost('Netflix', 14, { categoryId: 'uncategorised' })]));
  expect(suggestCategory(app, 'Netflix')).toBe('subscriptions');
});

test('an own expense suggests nothing for an income', async () => {
  const app = await runAppWith(household([cost('Acme', 14, { categoryId: 'family' })]));
  expect(suggestCategory(app, 'Acme', 'income')).toBeUndefined();
});

test('a starter renamed to "Pets" gets no insurance', async () => {
  const app = await runAppWith(household());
  app.dispatch(saveCategory('insurance', 'Pets'));
  expect(suggestCategory(app, 'Car insurance')).toBeUndefined();
  expect(selectStarterCategory(app.state(), 'insurance').id).toBe('uncategorised');
});

test('a starter renamed within its topic keeps its suggestions', async () => {
  const app = await runAppWith(household());
  app.dispatch(saveCategory('housing', 'Our flat'));
  expect(suggestCategory(app, 'Rent')).toBe('housing');
});

test('an own category is suggested for the topic of its name', async () => {
  const app = await runAppWith(household());
  app.dispatch(saveCategory('own', 'Pets'));
  expect(suggestCategory(app, 'Hundefutter')).toBe('own');
});

test('a deleted starter is not suggested', async () => {
  const app = await runAppWith(household());
  app.dispatch(categoryDeleted({ categoryId: 'housing', replacementId: 'uncategorised' }));
  expect(suggestCategory(app, 'Rent')).toBeUndefined();
});
