import { INTERVAL_PRESETS } from '../../src/budget/interval';
import type { StarterKey } from '../../src/types/category';
import type { DayRule, Schedule } from '../../src/types/schedule';

type Recurrence = Omit<Schedule, 'anchorDate'>;

const { monthly, quarterly, halfYearly, yearly } = INTERVAL_PRESETS;
const everyWeeks = (intervalCount: number): Recurrence => ({ intervalUnit: 'week', intervalCount });

const monthlyOn = (...dayRules: DayRule[]): Recurrence => ({ ...monthly, dayRules });

/** The amounts are whole currency units as of ten years ago. Income is positive. */
export type CatalogueRow = [
  english: string,
  german: string,
  category: StarterKey,
  amount: number,
  recurrence: Recurrence,
];

export const CATALOGUE: readonly CatalogueRow[] = [
  ['Salary', 'Gehalt', 'work', 2750, monthlyOn({ type: 'lastWorkingDay' })],
  [
    'Second salary',
    'Zweites Gehalt',
    'work',
    850,
    monthlyOn({ type: 'dayOfMonth', day: 15 }, { type: 'dayOfMonth', day: 31 }),
  ],
  ['Child benefit', 'Kindergeld', 'family', 220, monthly],
  ['Bonus', 'Weihnachtsgeld', 'work', 1400, yearly],
  ['Rent', 'Miete', 'housing', -1050, { ...monthly, weekendShift: 'before' }],
  ['Garage', 'Garage', 'housing', -55, monthly],
  ['Tenants’ association', 'Mieterverein', 'housing', -84, yearly],
  ['Cleaning', 'Putzhilfe', 'housing', -40, everyWeeks(2)],
  [
    'Electricity',
    'Strom',
    'utilities',
    -82,
    { ...monthly, months: [2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12] },
  ],
  ['Heating', 'Heizung', 'utilities', -105, monthly],
  ['Water', 'Wasser', 'utilities', -96, quarterly],
  ['Broadcasting fee', 'Rundfunkbeitrag', 'utilities', -50, quarterly],
  ['Waste collection', 'Müllabfuhr', 'utilities', -88, halfYearly],
  ['Car insurance', 'Kfz-Versicherung', 'insurance', -640, yearly],
  ['Home insurance', 'Hausrat', 'insurance', -118, yearly],
  ['Liability insurance', 'Haftpflicht', 'insurance', -68, yearly],
  ['Income protection', 'Berufsunfähigkeit', 'insurance', -72, monthly],
  ['Dental plan', 'Zahnzusatz', 'insurance', -19, monthly],
  ['Life insurance', 'Risikoleben', 'insurance', -90, halfYearly],
  ['Travel pass', 'Deutschlandticket', 'transport', -52, monthly],
  ['Vehicle tax', 'Kfz-Steuer', 'transport', -140, yearly],
  [
    'Vehicle inspection',
    'Hauptuntersuchung',
    'transport',
    -125,
    { intervalUnit: 'year', intervalCount: 2 },
  ],
  ['Breakdown cover', 'Pannenhilfe', 'transport', -59, yearly],
  ['Bike lease', 'Fahrradleasing', 'transport', -48, monthly],
  ['Internet', 'Internet', 'communication', -36, monthly],
  ['Mobile phone', 'Handy', 'communication', -18, monthly],
  [
    'Prepaid phone',
    'Prepaid-Handy',
    'communication',
    -9,
    { intervalUnit: 'day', intervalCount: 28 },
  ],
  ['Streaming', 'Streaming', 'subscriptions', -12, monthly],
  ['Music', 'Musik', 'subscriptions', -15, monthly],
  ['Newspaper', 'Zeitung', 'subscriptions', -66, quarterly],
  ['Photo storage', 'Fotospeicher', 'subscriptions', -28, yearly],
  [
    'Utility back payment',
    'Nebenkosten-Nachzahlung',
    'utilities',
    -240,
    { intervalUnit: 'once', intervalCount: 1 },
  ],
  ['Gym', 'Fitnessstudio', 'health', -29, monthly],
  ['Sports club', 'Sportverein', 'health', -75, halfYearly],
  ['Contact lenses', 'Kontaktlinsen', 'health', -32, everyWeeks(6)],
  ['Childcare', 'Kita', 'family', -210, monthly],
  ['Pocket money', 'Taschengeld', 'family', -4, everyWeeks(1)],
  [
    'Music lessons',
    'Musikschule',
    'family',
    -46,
    monthlyOn({ type: 'weekday', weekday: 3, ordinal: 2 }),
  ],
  ['Savings plan', 'Sparplan', 'finance', -150, monthly],
  ['Account fee', 'Kontogebühr', 'finance', -12, quarterly],
];
