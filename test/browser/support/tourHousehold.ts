import {
  cost,
  couple,
  endOn,
  fortnightly,
  household,
  income,
  PARTNER,
  yearly,
} from '../../builders';

const LONGEST_NAME = 'Wohngebäudeversicherungsbeitragsnachzahlung für das Haus Süd';
const LARGEST_AMOUNT = 999_999_999.99;

/** A household in which every screen has something to show. */
export function createTourHousehold(isExtreme) {
  const name = (usual, length = 60) => (isExtreme ? LONGEST_NAME.slice(0, length) : usual);
  const amount = (usual) => (isExtreme ? LARGEST_AMOUNT : usual);
  const since = (day, categoryId) => ({ startDate: `2026-${day}`, categoryId });
  const rent = cost('Rent', amount(1100), {
    ...since('01-01', 'housing'),
    name: name('Rent'),
    isShared: true,
  });
  const { people, categories } = couple();

  return household(
    [
      income('Salary', 1450, { ...since('01-02', 'work'), ...fortnightly }),
      income('Wages', amount(1800), { ...since('01-28', 'work'), personId: PARTNER.id }),
      {
        ...rent,
        amounts: [
          { ...rent.amounts[0], value: 104_000 },
          { ...rent.amounts[0], from: '2027-01' },
        ],
        paymentOverrides: { '2027-02': { amountCents: 90_000 } },
        pauses: [{ from: '2026-08-01', to: '2026-08-31' }],
        remind: true,
      },
      cost('Car insurance', amount(1200), {
        ...since('03-15', 'insurance'),
        ...yearly,
        contract: {
          termEndDate: '2027-03-14',
          renewalMonths: 12,
          noticeCount: 1,
          noticeUnit: 'month',
        },
      }),
      cost('Electricity', 92, { ...since('01-10', 'utilities'), isShared: true }),
      cost('Travel pass', 63, { ...since('01-15', 'transport'), paidManuallyFrom: '2026-12-01' }),
      cost('Internet', 39.99, since('01-20', 'communication')),
      cost('Streaming', 13.99, since('01-22', 'subscriptions')),
      cost('Gym', 29, {
        ...since('01-03', 'health'),
        paymentOverrides: { '2027-01': { isSkipped: true } },
      }),
      cost('Magazine', 8, { ...since('01-05', 'subscriptions'), ...endOn('2026-06-30') }),
    ],
    {
      people: [people[0], { ...PARTNER, name: name('Partner', 40) }],
      categories: categories.map((category) =>
        isExtreme && category.id === 'housing'
          ? { ...category, name: name('', 40), nameKey: undefined, color: '#FFFFFF' }
          : category,
      ),
      scenarios: [
        { id: 'move', name: name('A smaller flat'), baseType: 'real', createdAt: rent.createdAt },
      ],
      scenarioAdjustments: [
        {
          id: 'less',
          scenarioId: 'move',
          itemId: 'rent',
          enabled: true,
          overrideAmountCents: 80_000,
        },
      ],
      splitSettings: { mode: 'custom', customPercentPerson1: 60, startMonth: '2026-11' },
    },
  );
}
