import { defineTexts } from '../defineTexts';

export const setup = defineTexts({
  en: {
    title: 'Quick setup',
    teaser: 'Add your fixed costs from a checklist',
    note: 'Type an amount for what you have, and leave the rest empty. Each is due on the 1st until you change it.',
    nextDue: 'Next due in',
    needsMonth: 'Choose the month in which it is next due.',
    check: 'Check these: {{names}}',
    add_one: 'Add {{count}} item',
    add_other: 'Add {{count}} items',
    empty: {
      title: 'You have them all',
      message: 'Add anything else with the plus button on Home.',
    },
  },
  de: {
    title: 'Schnellstart',
    teaser: 'Trag deine Fixkosten per Checkliste ein',
    note: 'Trag bei allem, was du hast, den Betrag ein und lass den Rest leer. Fällig ist alles am 1., bis du es änderst.',
    nextDue: 'Nächste Fälligkeit',
    needsMonth: 'Wähl den Monat der nächsten Fälligkeit.',
    check: 'Bitte prüfen: {{names}}',
    add_one: '{{count}} Posten hinzufügen',
    add_other: '{{count}} Posten hinzufügen',
    empty: {
      title: 'Du hast schon alle',
      message: 'Alles Weitere trägst du mit dem Plus in der Übersicht ein.',
    },
  },
});
