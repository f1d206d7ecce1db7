import { defineTexts } from '../defineTexts';

export const calendar = defineTexts({
  en: {
    chooseYear: 'Choose a year',
    earlierYears: 'Earlier years',
    laterYears: 'Later years',
    thisMonth: 'This month',
  },
  de: {
    chooseYear: 'Jahr wählen',
    earlierYears: 'Frühere Jahre',
    laterYears: 'Spätere Jahre',
    thisMonth: 'Dieser Monat',
  },
});
