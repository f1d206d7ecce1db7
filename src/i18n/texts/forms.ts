import { defineTexts } from '../defineTexts';

export const forms = defineTexts({
  en: {
    name: 'Name',
    amount: 'Amount',
    nameEmpty: 'Enter a name.',
    nameTaken: '“{{name}}” already exists.',
    nameTooLong: 'Use at most {{max}} characters.',
    wholeNumber: 'Enter a whole number from {{min}} to {{max}}.',
    unsaved: {
      title: 'Discard your changes?',
      message: 'What you entered here has not been saved.',
      confirm: 'Discard',
      cancel: 'Keep editing',
    },
    previousMonth: 'Previous month',
    nextMonth: 'Next month',
    previousYear: 'Previous year',
    nextYear: 'Next year',
    chooseMonth: 'Choose a month',
  },
  de: {
    name: 'Name',
    amount: 'Betrag',
    nameEmpty: 'Gib einen Namen ein.',
    nameTaken: '„{{name}}“ gibt es schon.',
    nameTooLong: 'Verwende höchstens {{max}} Zeichen.',
    wholeNumber: 'Gib eine ganze Zahl von {{min}} bis {{max}} ein.',
    unsaved: {
      title: 'Änderungen verwerfen?',
      message: 'Deine Eingaben sind noch nicht gespeichert.',
      confirm: 'Verwerfen',
      cancel: 'Weiter bearbeiten',
    },
    previousMonth: 'Vorheriger Monat',
    nextMonth: 'Nächster Monat',
    previousYear: 'Vorheriges Jahr',
    nextYear: 'Nächstes Jahr',
    chooseMonth: 'Monat wählen',
  },
});
