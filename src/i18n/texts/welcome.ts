import { defineTexts } from '../defineTexts';

export const welcome = defineTexts({
  en: {
    promise:
      'See what is left each month after your fixed costs. No account, no bank link: everything stays on this phone.',
    yourName: 'Your name',
    firstIncome: 'Your first income',
    salary: 'Salary',
    amount: 'Amount after tax',
    start: 'Get started',
    import: 'Import a backup',
    skip: 'Skip',
  },
  de: {
    promise:
      'Sieh, was dir jeden Monat nach den Fixkosten bleibt. Ohne Konto, ohne Bankzugang: Alles bleibt auf diesem Handy.',
    yourName: 'Dein Name',
    firstIncome: 'Deine erste Einnahme',
    salary: 'Gehalt',
    amount: 'Betrag (netto)',
    start: 'Los geht’s',
    import: 'Backup importieren',
    skip: 'Überspringen',
  },
});
