import { defineTexts } from '../defineTexts';

export const home = defineTexts({
  en: {
    ofIncome: '{{share}} of income',
    availableSpoken: 'Available: {{amount}} ({{share}} of income)',
    whereItGoes: 'Where it goes',
    fixedCosts: 'fixed costs',
    donutSpoken: 'Fixed costs take {{share}} of income. Their categories follow.',
    other: 'Other',
    remaining: 'Other categories',
    toThisMonth: 'Back to this month',
    addIncome: 'Add income',
    noIncome: 'Then you see what is left each month',
    nothingBooked: 'Nothing is booked in {{month}}.',
    empty: {
      title: 'What is left each month?',
      message:
        'Enter your income and fixed costs once. Monthroom fills in every month from then on.',
    },
  },
  de: {
    ofIncome: '{{share}} der Einnahmen',
    availableSpoken: 'Verfügbar: {{amount}} ({{share}} der Einnahmen)',
    whereItGoes: 'Wohin dein Geld geht',
    fixedCosts: 'Fixkosten',
    donutSpoken: 'Die Fixkosten machen {{share}} der Einnahmen aus. Es folgen die Kategorien.',
    other: 'Sonstige',
    remaining: 'Übrige Kategorien',
    toThisMonth: 'Zurück zum aktuellen Monat',
    addIncome: 'Einnahme hinzufügen',
    noIncome: 'Dann siehst du, was jeden Monat bleibt',
    nothingBooked: 'Im {{month}} ist nichts gebucht.',
    empty: {
      title: 'Was bleibt dir jeden Monat?',
      message:
        'Trag deine Einnahmen und Fixkosten einmal ein. Danach füllt Monthroom jeden Monat von selbst.',
    },
  },
});
