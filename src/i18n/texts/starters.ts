import { defineTexts } from '../defineTexts';

export const starters = defineTexts({
  en: {
    person: 'Me',
    category: {
      housing: 'Housing',
      utilities: 'Utilities',
      insurance: 'Insurance',
      transport: 'Transport',
      communication: 'Phone & internet',
      subscriptions: 'Subscriptions',
      health: 'Health & sport',
      family: 'Family',
      finance: 'Loans & savings',
      work: 'Work',
      uncategorised: 'Uncategorised',
    },
  },
  de: {
    person: 'Ich',
    category: {
      housing: 'Wohnen',
      utilities: 'Nebenkosten',
      insurance: 'Versicherungen',
      transport: 'Mobilität',
      communication: 'Telefon & Internet',
      subscriptions: 'Abos',
      health: 'Gesundheit & Sport',
      family: 'Familie',
      finance: 'Kredite & Sparen',
      work: 'Arbeit',
      uncategorised: 'Ohne Kategorie',
    },
  },
});
