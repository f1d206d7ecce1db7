import { cost, THIS_MONTH } from '../../../test/builders';
import { findSplitChange } from '../edits/splitChanges';
import { changeAmount, changePayer, changeShared, moveValueChange } from '../edits/values';

const rent = changeShared(cost('Rent', 1000, { startDate: '2026-01-01' }), '2026-10', true);

test.each([
  [
    'moving "shared"',
    moveValueChange(rent, 'shared', '2026-10', '2027-01'),
    { from: '2026-10', to: '2026-12' },
  ],
  ['a new payer', changePayer(rent, '2027-04', 'person-2'), { from: '2027-04' }],
  ['a new amount', changeAmount(rent, '2027-04', 110_000), undefined],
])('finds the months whose payer or sharing changes by %s', (_, edited, expected) => {
  expect(findSplitChange(rent, edited, THIS_MONTH)).toEqual(expected);
});
