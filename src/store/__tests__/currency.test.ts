import { cost, fortnightly, household, THIS_MONTH, yearly } from '../../../test/builders';
import { runAppWith } from '../../../test/runningApp';
import { selectFormat } from '../selectors/household';
import { settingsChanged } from '../slices/settingsSlice';

const items = [
  cost('Insurance', 10_000, { ...yearly, bookingMode: 'spread' }),
  cost('Cleaning', 50, { ...fortnightly, bookingMode: 'spread' }),
];

test('spread rows in yen are whole and add up to the total', async () => {
  const app = await runAppWith(household(items));
  app.dispatch(settingsChanged({ currency: 'JPY' }));
  const { money } = selectFormat(app.state());
  const { expenses, availableCents } = app.month(THIS_MONTH);
  expect(expenses.map(({ amountCents }) => money(amountCents)).sort()).toEqual(['¥109', '¥833']);
  expect(money(availableCents)).toBe('-¥942');
});

test('changing the currency changes no item', async () => {
  const app = await runAppWith(household(items));
  const { recurringItems } = app.state();
  app.dispatch(settingsChanged({ currency: 'JPY' }));
  expect(app.state().recurringItems).toBe(recurringItems);
});
