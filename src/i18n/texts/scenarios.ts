import { defineTexts } from '../defineTexts';

export const scenarios = defineTexts({
  en: {
    title: 'Scenarios',
    new: 'New scenario',
    rename: 'Rename',
    compare: 'Compare',
    comparison: 'Comparison',
    comparisonNote: 'What is available each month, and the difference between the two.',
    left: 'Compare',
    right: 'With',
    real: 'Real figures',
    total: 'All {{count}} months',
    base: {
      real: {
        label: 'From today’s figures',
        detail: 'Follows your real items as they change',
      },
      blank: {
        label: 'From scratch',
        detail: 'Starts without any items',
      },
    },
    copyOf: 'Copy of “{{name}}”',
    available: 'Available per month',
    againstReal: '{{amount}} compared with your real figures',
    howTo:
      'Switch items off, tap one to change it, or add new ones. Your real items stay as they are.',
    item: 'Scenario item',
    addItem: 'Add an item',
    onlyHere: 'only here',
    timing: {
      starts: 'from {{day}}',
      ends: 'until {{day}}',
      paused: 'paused {{span}}',
      pausedFrom: 'paused from {{month}}',
    },
    off: 'Off',
    insteadOf: 'instead of {{amount}}',
    amount: 'Amount in this scenario',
    empty: {
      title: 'What if?',
      message: 'Try a new flat, a new job or a life without the car, and see what would be left.',
      action: 'Create a scenario',
    },
  },
  de: {
    title: 'Szenarien',
    new: 'Neues Szenario',
    rename: 'Umbenennen',
    compare: 'Vergleichen',
    comparison: 'Vergleich',
    comparisonNote: 'Was jeden Monat verfügbar ist und wie groß der Unterschied ist.',
    left: 'Vergleiche',
    right: 'Mit',
    real: 'Echte Zahlen',
    total: 'Alle {{count}} Monate',
    base: {
      real: {
        label: 'Aus den heutigen Zahlen',
        detail: 'Folgt deinen echten Posten, wenn sie sich ändern',
      },
      blank: {
        label: 'Von Grund auf',
        detail: 'Beginnt ohne Posten',
      },
    },
    copyOf: 'Kopie von „{{name}}“',
    available: 'Verfügbar pro Monat',
    againstReal: '{{amount}} gegenüber den echten Zahlen',
    howTo:
      'Schalte Posten aus, tippe einen zum Ändern an oder füge neue hinzu. Deine echten Posten bleiben, wie sie sind.',
    item: 'Szenario-Posten',
    addItem: 'Posten hinzufügen',
    onlyHere: 'nur hier',
    timing: {
      starts: 'ab {{day}}',
      ends: 'bis {{day}}',
      paused: 'pausiert {{span}}',
      pausedFrom: 'pausiert ab {{month}}',
    },
    off: 'Aus',
    insteadOf: 'statt {{amount}}',
    amount: 'Betrag in diesem Szenario',
    empty: {
      title: 'Was wäre, wenn?',
      message:
        'Spiele eine neue Wohnung, einen neuen Job oder ein Leben ohne Auto durch und sieh, was bliebe.',
      action: 'Szenario anlegen',
    },
  },
});
