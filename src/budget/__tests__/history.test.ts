import {
  booked,
  cost,
  entryEdit,
  fortnightly,
  ledgerOf,
  THIS_MONTH,
  yearly,
} from '../../../test/builders';
import { editConflicts } from '../conflicts';
import { indexEdits } from '../edits';
import { applyEdit, createScope } from '../itemEdit';
import { bookMonth } from '../month';
import { joinPauses, resumeIn } from '../pauses';
import { ALL_MONTHS, moveStep, removeStep, setAmountFrom, setSharedFrom } from '../revise';
import { pickTerms, termsIn } from '../terms';

const rent = cost('Rent', 900, { startDate: '2025-01-01' });
const risen = setAmountFrom(rent, '2027-04', 95_000);

function edit(item, change, from = THIS_MONTH) {
  const terms = { ...pickTerms(termsIn(item, THIS_MONTH)), ...change };
  return applyEdit(
    item,
    { whole: {}, terms },
    THIS_MONTH,
    from === 'all' ? ALL_MONTHS : createScope(from, THIS_MONTH),
  );
}

const dueDates = (item, months, entries?) =>
  months.map((month) =>
    bookMonth(ledgerOf([item], entries), month)
      .expenses.map(({ dueDate }) => dueDate)
      .join(),
  );

describe('a new amount', () => {
  const MONTHS = ['2025-01', '2026-12', '2027-03', '2027-04'];

  test.each([
    ['2027-04', [900, 900, 900, 920]],
    [THIS_MONTH, [900, 900, 920, 950]],
    ['2026-06', [900, 920, 920, 950]],
    ['all', [920, 920, 920, 920]],
  ])('from %s leaves the months before it, and a planned rise after it', (from, amounts) => {
    expect(booked(edit(risen, { amountCents: 92_000 }, from), MONTHS)).toEqual(amounts);
  });

  test('from a past month holds through today', () => {
    const item = edit(setAmountFrom(rent, '2026-10', 91_000), { amountCents: 92_000 }, '2026-06');
    expect(booked(item, ['2026-05', '2026-06', '2026-10', '2027-01'])).toEqual([
      900, 920, 920, 920,
    ]);
  });

  test('for all months spares those that had another interval', () => {
    const nowYearly = edit(rent, { ...yearly, amountCents: 1_200_000 }, '2026-01');
    expect(
      booked(edit(nowYearly, { amountCents: 1_320_000 }, 'all'), ['2025-12', '2026-01']),
    ).toEqual([900, 1100]);
  });

  test('that equals the old one adds no step', () => {
    expect(edit(rent, {})).toEqual(rent);
    expect(setAmountFrom(risen, '2027-04', 90_000)).toEqual(rent);
  });
});

test('a new person carries into a planned rise, which keeps its amount', () => {
  const item = edit(risen, { personId: 'person-2' });
  expect(termsIn(item, '2026-12').personId).toBe('person-1');
  expect(termsIn(item, '2027-04')).toMatchObject({ personId: 'person-2', amountCents: 95_000 });
});

test.each([
  ['2027-01-27', '2027-01-27'],
  ['2025-01-27', '2027-01-27'],
  ['2027-02-27', '2027-01-01'],
])(
  'a due day moved to %s leaves one entry this month, and a deleted June deleted',
  (startDate, thisMonths) => {
    const june = [entryEdit('rent', '2027-06', { deleted: true })];
    expect(
      dueDates(edit(rent, { startDate }), ['2026-12', '2027-01', '2027-02', '2027-06'], june),
    ).toEqual(['2026-12-01', thisMonths, '2027-02-27', '']);
  },
);

test('a switch to a yearly bill from a past month leaves no month empty', () => {
  const item = edit(
    rent,
    { ...yearly, amountCents: 1_200_000, startDate: '2027-03-01', spreadFrom: THIS_MONTH },
    '2026-11',
  );
  expect(booked(item, ['2026-10', '2026-11', '2027-01', '2027-03'])).toEqual([
    900, 1000, 1000, 1000,
  ]);
});

test('a switch to a yearly price leaves a planned monthly price monthly', () => {
  const item = edit(risen, { ...yearly, amountCents: 1_200_000 });
  expect(booked(item, ['2026-12', '2027-03', '2027-04'])).toEqual([900, 1000, 950]);
});

test('an interval corrected for all months keeps the amount of each step', () => {
  const item = edit(risen, { intervalCount: 2 }, 'all');
  expect(booked(item, ['2025-01', '2027-04'])).toEqual([450, 475]);
});

test('a step can be moved, or removed from the later steps that took it over too', () => {
  expect(booked(moveStep(risen, '2027-04', '2027-06'), ['2027-05', '2027-06'])).toEqual([900, 950]);
  expect(removeStep(setSharedFrom(risen, '2027-08', true), '2027-04')).toEqual(
    setSharedFrom(rent, '2027-08', true),
  );
});

describe('pauses', () => {
  test('book nothing', () => {
    const gym = cost('Gym', 30, { pauses: [{ from: '2027-06', to: '2027-08' }] });
    expect(booked(gym, ['2027-05', '2027-06', '2027-08', '2027-09'])).toEqual([30, 0, 0, 30]);
  });

  test('join where they touch', () => {
    const pauses = [
      { from: '2027-09' },
      { from: '2027-01', to: '2027-02' },
      { from: '2027-06', to: '2027-08' },
    ];
    expect(joinPauses(pauses)).toEqual([{ from: '2027-01', to: '2027-02' }, { from: '2027-06' }]);
  });

  test('keep their past when resumed', () => {
    expect(resumeIn([{ from: '2026-10' }], THIS_MONTH)).toEqual([
      { from: '2026-10', to: '2026-12' },
    ]);
    expect(resumeIn([{ from: THIS_MONTH }], THIS_MONTH)).toEqual([]);
  });
});

test('a save knows which single changes it would strand or give another meaning', () => {
  const [override, tombstone] = [
    entryEdit('rent', '2027-02', { amountCents: 5 }),
    entryEdit('rent', '2027-06', { deleted: true }),
  ];
  const conflictsWith = (after) => editConflicts(rent, after, indexEdits([override, tombstone]));
  expect(conflictsWith(edit(rent, { startDate: '2027-01-27' }))).toEqual({
    stranded: [],
    reinterpreted: [],
  });
  expect(conflictsWith({ ...rent, endDate: '2027-03-31' })).toEqual({
    stranded: [tombstone],
    reinterpreted: [],
  });
  expect(conflictsWith(edit(rent, yearly))).toEqual({ stranded: [], reinterpreted: [override] });
  expect(conflictsWith({ ...edit(rent, fortnightly), yearlyMode: 'due' }).stranded).toEqual([
    override,
    tombstone,
  ]);
});
