import { defineTexts } from '../defineTexts';

export const amounts = defineTexts({
  en: {
    problem: {
      empty: 'Enter an amount.',
      zero: 'The amount must be more than zero.',
      negative: 'Enter the amount without a minus sign.',
      notANumber: 'Use digits only, such as {{example}}.',
      separators: 'A point, comma or space is out of place. Write it like {{groupedExample}}.',
      decimals: 'Use at most two decimals.',
      tooLarge: 'The largest amount is {{max}}.',
      otherCurrency: 'This amount is in {{typed}}, but your household counts in {{household}}.',
    },
    searchCurrencies: 'Search by name or code',
    noConversion: 'Changing the currency does not convert amounts.',
    noCurrency: { title: 'No currency found', message: 'Try its three-letter code, such as USD.' },
  },
  de: {
    problem: {
      empty: 'Gib einen Betrag ein.',
      zero: 'Der Betrag muss größer als null sein.',
      negative: 'Gib den Betrag ohne Minuszeichen ein.',
      notANumber: 'Verwende nur Ziffern, etwa {{example}}.',
      separators:
        'Ein Punkt, Komma oder Leerzeichen steht falsch. Richtig ist etwa {{groupedExample}}.',
      decimals: 'Verwende höchstens zwei Nachkommastellen.',
      tooLarge: 'Der höchste Betrag ist {{max}}.',
      otherCurrency: 'Dieser Betrag ist in {{typed}}, dein Haushalt rechnet aber in {{household}}.',
    },
    searchCurrencies: 'Währung suchen',
    noConversion: 'Ein Wechsel rechnet keine Beträge um.',
    noCurrency: {
      title: 'Keine Währung gefunden',
      message: 'Versuch es mit dem Kürzel, etwa USD.',
    },
  },
});
