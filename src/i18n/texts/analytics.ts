import { defineTexts } from '../defineTexts';

export const analytics = defineTexts({
  en: {
    ratio: 'Fixed-cost ratio',
    average: 'Monthly average, {{span}}',
    earlier: 'Twelve months earlier',
    later: 'Twelve months later',
    flows: 'Month by month',
    monthSpoken: '{{month}}: fixed costs {{expenses}}, income {{income}}',
    deviation: 'Deviation',
    deviationNote:
      'Fixed costs above or below a typical month: the median of up to twelve earlier months.',
    baseline: 'Compared with {{span}}',
    noBaseline: 'There is no earlier month to compare with.',
    by: {
      category: 'Fixed costs by category',
      person: 'Fixed costs by person',
    },
    allMonths: 'All months',
    allMonthsDetail: 'The figures of each month as a list',
    empty: {
      title: 'Nothing to analyse yet',
      message: 'Add your income and fixed costs to see how they develop.',
    },
  },
  de: {
    ratio: 'Fixkostenquote',
    average: 'Monatsschnitt, {{span}}',
    earlier: 'Zwölf Monate früher',
    later: 'Zwölf Monate später',
    flows: 'Monat für Monat',
    monthSpoken: '{{month}}: Fixkosten {{expenses}}, Einnahmen {{income}}',
    deviation: 'Abweichung',
    deviationNote:
      'Fixkosten über oder unter einem typischen Monat, dem Median von bis zu zwölf Monaten davor.',
    baseline: 'Verglichen mit {{span}}',
    noBaseline: 'Es gibt keinen früheren Monat zum Vergleich.',
    by: {
      category: 'Fixkosten nach Kategorie',
      person: 'Fixkosten nach Person',
    },
    allMonths: 'Alle Monate',
    allMonthsDetail: 'Die Zahlen jedes Monats als Liste',
    empty: {
      title: 'Noch nichts auszuwerten',
      message: 'Trage deine Einnahmen und Fixkosten ein, um ihren Verlauf zu sehen.',
    },
  },
});
