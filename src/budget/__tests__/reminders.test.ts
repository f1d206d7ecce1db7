import { cost, income, TODAY } from '../../../test/builders';
import { summarizeItem } from '../itemList';
import { calculateReminderThreshold } from '../reminders';

test('reminders are offered from 1.5 times the median expense', () => {
  const items = [cost('A', 10), cost('B', 40), cost('C', 900), income('Pay', 3000)];
  expect(calculateReminderThreshold(items.map((item) => summarizeItem(item, TODAY, 1)))).toBe(6000);
  expect(calculateReminderThreshold([])).toBe(Infinity);
});
