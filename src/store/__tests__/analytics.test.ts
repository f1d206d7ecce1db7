import { cost, household, income } from '../../../test/builders';
import { runAppWith } from '../../../test/runningApp';
import { calculateKeyFigures } from '../../budget/analytics';
import { selectFirstReportMonth, selectReportGetter } from '../selectors/analytics';
import { saveItem } from '../thunks/items';

test("entering a loan's true start in 2024 changes no average income", async () => {
  const app = await runAppWith(household());
  app.dispatch(saveItem(income('Pay', 5618)));
  app.dispatch(saveItem(cost('Loan', 289, { startDate: '2024-06-15' })));
  const { trends } = selectReportGetter(app.state())(selectFirstReportMonth(app.state()));
  expect(calculateKeyFigures(trends).incomeCents).toBe(561_800);
});
