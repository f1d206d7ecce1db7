import { defineTexts } from '../defineTexts';

export const welcome = defineTexts({
  en: {
    promise:
      'See what is left each month after your fixed costs. No account, no bank link: everything stays on this phone.',
    yourName: 'Your name',
    firstIncome: 'Your first income',
    salary: 'Salary',
    amount: 'Amount after tax',
    incomeName: 'Name of income',
    payday: 'Next payday',
    paydayMissing: 'Choose your next payday. It decides how much comes in each month.',
    start: 'Get started',
    import: 'Import a backup',
    skip: 'Skip',
    confirmSkip: {
      title: 'Skip without this income?',
      message: 'The income that you typed will not be saved.',
      confirm: 'Discard',
      cancel: 'Keep editing',
    },
  },
  de: {
    promise:
      'Sieh, was dir jeden Monat nach den Fixkosten bleibt. Ohne Konto, ohne Bankzugang: Alles bleibt auf diesem Handy.',
    yourName: 'Dein Name',
    firstIncome: 'Deine erste Einnahme',
    salary: 'Gehalt',
    amount: 'Betrag (netto)',
    incomeName: 'Bezeichnung',
    payday: 'Nächster Zahltag',
    paydayMissing:
      'Wähle deinen nächsten Zahltag. Von ihm hängt ab, wie viel in welchem Monat eingeht.',
    start: 'Los geht’s',
    import: 'Backup importieren',
    skip: 'Überspringen',
    confirmSkip: {
      title: 'Ohne diese Einnahme starten?',
      message: 'Die Einnahme, die du eingetragen hast, wird nicht gespeichert.',
      confirm: 'Verwerfen',
      cancel: 'Weiter bearbeiten',
    },
  },
});
