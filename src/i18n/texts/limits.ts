import { defineTexts } from '../defineTexts';

export const limits = defineTexts({
  en: {
    notImported: 'The file holds too much.',
    notSaved: 'Not saved.',
    itemCount: 'The limit is {{max, number}} items.',
    categoryCount: 'The limit is {{max, number}} categories.',
    scenarioCount: 'The limit is {{max, number}} scenarios.',
    itemChangeCount: 'The limit is {{max, number}} changes and pauses for one item.',
    monthlyPaymentCount: 'The limit is {{max, number}} payments in a month.',
    yearlyCents: 'The limit for all amounts together is {{max, number}} a year.',
    byteCount: 'The limit for a household’s data is {{max, number}} MB.',
  },
  de: {
    notImported: 'Die Datei enthält zu viel.',
    notSaved: 'Nicht gespeichert.',
    itemCount: 'Die Grenze liegt bei {{max, number}} Posten.',
    categoryCount: 'Die Grenze liegt bei {{max, number}} Kategorien.',
    scenarioCount: 'Die Grenze liegt bei {{max, number}} Szenarien.',
    itemChangeCount: 'Die Grenze liegt bei {{max, number}} Änderungen und Pausen pro Posten.',
    monthlyPaymentCount: 'Die Grenze liegt bei {{max, number}} Zahlungen im Monat.',
    yearlyCents: 'Die Grenze für alle Beträge zusammen liegt bei {{max, number}} im Jahr.',
    byteCount: 'Die Grenze für die Daten eines Haushalts liegt bei {{max, number}} MB.',
  },
});
