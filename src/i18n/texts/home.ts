import { defineTexts } from '../defineTexts';

export const home = defineTexts({
  en: {
    ofIncome: '{{share}} of income',
    ofFixedCosts: '{{share}} of fixed costs',
    withoutIncome: 'No income in this month',
    availableSpoken: 'Available: {{amount}} ({{note}})',
    fixedCosts: 'fixed costs',
    donutSpoken: 'Fixed costs take {{share}} of income. Their categories follow.',
    donutSpokenWithoutIncome: 'Fixed costs by category. The categories follow.',
    other: 'Other',
    remaining: 'Other categories',
    toThisMonth: 'Back to this month',
    addIncome: 'Add income',
    noIncome: 'To see what is left each month',
    nothingBooked: 'There are no entries in {{month}}.',
    firstMonth: {
      title: 'First complete month',
      incomplete: 'This month is incomplete',
      incompleteDetail:
        'Your household starts in {{month}}, and averages leave out what came before. Tap to move the start.',
      moved: 'Your household now starts in {{month}}',
    },
    empty: {
      title: 'What is left each month?',
      message:
        'Enter your income and fixed costs once. Monthroom fills in every month from then on.',
    },
  },
  de: {
    ofIncome: '{{share}} der Einnahmen',
    ofFixedCosts: '{{share}} der Fixkosten',
    withoutIncome: 'Keine Einnahmen in diesem Monat',
    availableSpoken: 'Verfügbar: {{amount}} ({{note}})',
    fixedCosts: 'Fixkosten',
    donutSpoken: 'Die Fixkosten machen {{share}} der Einnahmen aus. Es folgen die Kategorien.',
    donutSpokenWithoutIncome: 'Fixkosten nach Kategorie. Es folgen die Kategorien.',
    other: 'Sonstige',
    remaining: 'Übrige Kategorien',
    toThisMonth: 'Zurück zum aktuellen Monat',
    addIncome: 'Einnahme hinzufügen',
    noIncome: 'Dann siehst du, was jeden Monat bleibt',
    nothingBooked: 'Im {{month}} ist nichts gebucht.',
    firstMonth: {
      title: 'Erster vollständiger Monat',
      incomplete: 'Dieser Monat ist unvollständig',
      incompleteDetail:
        'Dein Haushalt beginnt im {{month}}, frühere Monate zählen in keinen Durchschnitt. Tippe, um den Beginn zu ändern.',
      moved: 'Dein Haushalt beginnt jetzt im {{month}}',
    },
    empty: {
      title: 'Was bleibt dir jeden Monat?',
      message:
        'Trage deine Einnahmen und Fixkosten einmal ein. Danach füllt Monthroom jeden Monat von selbst.',
    },
  },
});
