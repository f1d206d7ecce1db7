import { defineTexts } from '../defineTexts';

export const items = defineTexts({
  en: {
    add: 'Add an item',
    search: 'Search',
    clearSearch: 'Clear the search',
    all: 'All',
    showAll: 'Show all items',
    facet: {
      kind: 'Type',
      categoryId: 'Category',
      interval: 'Interval',
      personId: 'Person',
      status: 'Status',
    },
    status: {
      active: 'Active',
      upcoming: 'Starts later',
      paused: 'Paused',
      ended: 'Ended',
    },
    sort: 'Sort by',
    sorts: {
      amount: 'Amount a month',
      name: 'Name',
      nextDue: 'Next due date',
    },
    hidden_one: 'Show {{count}} hidden item',
    hidden_other: 'Show {{count}} hidden items',
    row: {
      next: 'next {{day}}',
      first: 'starts {{day}}',
      total: '{{amount}} in total',
      progress: '{{madeCount}} of {{paymentCount}} · {{amount}} left',
      usualPrice: 'Usually {{amount}}',
      previousPrice: 'New price, was {{amount}}',
      previousIncome: 'Was {{amount}}',
      change: '{{value}} from {{day}}',
      pausedUntil: 'Paused until {{day}}',
      end: 'Ends {{day}}',
      ended: 'Ended {{day}}',
    },
    count: {
      income_one: '{{count}} income',
      income_other: '{{count}} incomes',
      expense_one: '{{count}} fixed cost',
      expense_other: '{{count}} fixed costs',
    },
    delete: {
      message:
        'It has entries in earlier months. If you end it, those months stay as they were. If you delete it, they change too.',
      messageEnded:
        'It has already ended. Deleting it also takes its entries out of earlier months.',
      end: 'End it instead',
      everywhere: 'Delete from all months',
    },
    empty: {
      title: 'No items yet',
      message: 'An item is anything that repeats: salary, rent, insurance, a subscription.',
    },
    noMatch: {
      title: 'Nothing found',
      message: 'No item matches your search and filters.',
    },
  },
  de: {
    add: 'Posten hinzufügen',
    search: 'Suchen',
    clearSearch: 'Suche leeren',
    all: 'Alle',
    showAll: 'Alle Posten anzeigen',
    facet: {
      kind: 'Art',
      categoryId: 'Kategorie',
      interval: 'Wiederholung',
      personId: 'Person',
      status: 'Status',
    },
    status: {
      active: 'Aktiv',
      upcoming: 'Beginnt später',
      paused: 'Pausiert',
      ended: 'Beendet',
    },
    sort: 'Sortieren nach',
    sorts: {
      amount: 'Betrag im Monat',
      name: 'Name',
      nextDue: 'Fälligkeit',
    },
    hidden_one: '{{count}} ausgeblendeten Posten anzeigen',
    hidden_other: '{{count}} ausgeblendete Posten anzeigen',
    row: {
      next: 'fällig {{day}}',
      first: 'ab {{day}}',
      total: 'insgesamt {{amount}}',
      progress: '{{madeCount}} von {{paymentCount}} · noch {{amount}}',
      usualPrice: 'Regulär {{amount}}',
      previousPrice: 'Neuer Preis, vorher {{amount}}',
      previousIncome: 'Vorher {{amount}}',
      change: '{{value}} ab {{day}}',
      pausedUntil: 'Pausiert bis {{day}}',
      end: 'Endet am {{day}}',
      ended: 'Beendet am {{day}}',
    },
    count: {
      income_one: '{{count}} Einnahme',
      income_other: '{{count}} Einnahmen',
      expense_one: '{{count}} Ausgabe',
      expense_other: '{{count}} Ausgaben',
    },
    delete: {
      message:
        'Der Posten hat Buchungen in früheren Monaten. Beendest du ihn, bleiben diese Monate, wie sie waren. Löschst du ihn, ändern sie sich mit.',
      messageEnded:
        'Der Posten ist schon beendet. Beim Löschen verschwinden auch seine Buchungen in früheren Monaten.',
      end: 'Stattdessen beenden',
      everywhere: 'Aus allen Monaten löschen',
    },
    empty: {
      title: 'Noch keine Posten',
      message: 'Ein Posten ist alles, was wiederkehrt: Gehalt, Miete, eine Versicherung, ein Abo.',
    },
    noMatch: {
      title: 'Nichts gefunden',
      message: 'Kein Posten passt zu deiner Suche und den Filtern.',
    },
  },
});
