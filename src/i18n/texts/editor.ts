import { defineTexts } from '../defineTexts';

export const editor = defineTexts({
  en: {
    new: 'New item',
    edit: 'Edit item',
    duplicate: 'Duplicate',
    suggestion: 'Fill in as {{name}}',
    firstDue: 'First due',
    repeats: 'Repeats',
    every: 'Every',
    unit: 'Unit',
    units: {
      day: 'Days',
      week: 'Weeks',
      month: 'Months',
      year: 'Years',
    },
    countIt: 'Count it',
    mode: {
      due: 'In the due month',
      spread: 'Spread evenly',
    },
    everyMonth: '{{amount}} every month',
    onAverage: '{{amount}} a month on average',
    nextDue: 'Next due {{days}}',
    nothingDue: 'No more payments are due.',
    countedFrom: 'Counted from {{month}} on.',
    countFromInstead: 'Count from {{month}} instead',
    extras: 'End date, person',
    extrasWithReminder: 'End date, person, reminder',
    endDate: 'End date',
    noEnd: 'None',
    removeEnd: 'Remove the end date',
    endsTooEarly: 'The end date is before the first due date.',
    checkEnd: 'Check the end date.',
    person: {
      income: 'Earned by',
      expense: 'Paid by',
    },
    shared: 'Shared cost',
    sharedDetail: 'Counts in Fair Split',
    scope: {
      title: 'From when does this apply?',
      message: 'Earlier months stay as they were, unless you correct them all.',
      now: 'From this month',
      chosen: 'From another month',
      all: 'All months (a correction)',
    },
    affectsPast: 'This applies to the whole item, so earlier months change too.',
    savedWithPast: '“{{name}}” saved, also for earlier months',
    savedWithReset: '“{{name}}” saved and its entries reset',
    removedEntries: {
      title: 'Keep the entries so far?',
      message_one:
        'The new schedule starts on {{day}}. That would remove an entry before it ({{months}}).',
      message_other:
        'The new schedule starts on {{day}}. That would remove {{count}} entries before it ({{months}}).',
      keep: 'Keep, and switch in {{month}}',
      remove_one: 'Remove the entry',
      remove_other: 'Remove the entries',
    },
    restart: {
      title: 'Was there a break?',
      message: 'This item had ended. Should the time since then count ({{months}})?',
      pause: 'Leave it empty, as a pause',
      book: 'Count it too',
    },
    conflict: {
      title: 'You changed single entries',
      stranded_one:
        'An entry that you changed or deleted no longer occurs ({{months}}). If you keep the change, it applies again should the entry return.',
      stranded_other:
        '{{count}} entries that you changed or deleted no longer occur ({{months}}). If you keep the changes, they apply again should the entries return.',
      reinterpreted_one:
        'You set the amount for {{months}} while the item was counted the other way. If you keep it, that month still books exactly this amount.',
      reinterpreted_other:
        'You set the amounts for {{months}} while the item was counted the other way. If you keep them, those months still book exactly these amounts.',
      keep: 'Save and keep my changes',
      drop: 'Save and reset those entries',
    },
  },
  de: {
    new: 'Neuer Posten',
    edit: 'Posten bearbeiten',
    duplicate: 'Duplizieren',
    suggestion: 'Als {{name}} ausfüllen',
    firstDue: 'Erstmals fällig',
    repeats: 'Wiederholung',
    every: 'Alle',
    unit: 'Einheit',
    units: {
      day: 'Tage',
      week: 'Wochen',
      month: 'Monate',
      year: 'Jahre',
    },
    countIt: 'Anrechnen',
    mode: {
      due: 'Bei Fälligkeit',
      spread: 'Verteilt',
    },
    everyMonth: '{{amount}} jeden Monat',
    onAverage: 'Im Schnitt {{amount}} im Monat',
    nextDue: 'Demnächst fällig: {{days}}',
    nothingDue: 'Es wird nichts mehr fällig.',
    countedFrom: 'Zählt ab {{month}}.',
    countFromInstead: 'Stattdessen ab {{month}} zählen',
    extras: 'Enddatum, Person',
    extrasWithReminder: 'Enddatum, Person, Erinnerung',
    endDate: 'Enddatum',
    noEnd: 'Keins',
    removeEnd: 'Enddatum entfernen',
    endsTooEarly: 'Das Enddatum liegt vor der ersten Fälligkeit.',
    checkEnd: 'Prüf das Enddatum.',
    person: {
      income: 'Einnahme von',
      expense: 'Bezahlt von',
    },
    shared: 'Gemeinsame Kosten',
    sharedDetail: 'Zählt bei Fair Split mit',
    scope: {
      title: 'Ab wann gilt das?',
      message: 'Frühere Monate bleiben, wie sie waren, außer du korrigierst alle.',
      now: 'Ab diesem Monat',
      chosen: 'Ab einem anderen Monat',
      all: 'Alle Monate (Korrektur)',
    },
    affectsPast: 'Das gilt für den ganzen Posten, also ändern sich auch frühere Monate.',
    savedWithPast: '„{{name}}“ gespeichert, auch für frühere Monate',
    savedWithReset: '„{{name}}“ gespeichert, Buchungen zurückgesetzt',
    removedEntries: {
      title: 'Bisherige Buchungen behalten?',
      message_one:
        'Der neue Rhythmus beginnt am {{day}}. Davor würde eine Buchung wegfallen ({{months}}).',
      message_other:
        'Der neue Rhythmus beginnt am {{day}}. Davor würden {{count}} Buchungen wegfallen ({{months}}).',
      keep: 'Behalten, ab {{month}} umstellen',
      remove_one: 'Buchung entfernen',
      remove_other: 'Buchungen entfernen',
    },
    restart: {
      title: 'Gab es eine Pause?',
      message: 'Dieser Posten war beendet. Soll die Zeit seitdem mitzählen ({{months}})?',
      pause: 'Als Pause leer lassen',
      book: 'Mitzählen',
    },
    conflict: {
      title: 'Du hast einzelne Buchungen geändert',
      stranded_one:
        'Eine Buchung, die du geändert oder gelöscht hast, fällt weg ({{months}}). Behältst du die Änderung, gilt sie wieder, falls die Buchung zurückkommt.',
      stranded_other:
        '{{count}} Buchungen, die du geändert oder gelöscht hast, fallen weg ({{months}}). Behältst du die Änderungen, gelten sie wieder, falls die Buchungen zurückkommen.',
      reinterpreted_one:
        'Den Betrag für {{months}} hast du festgelegt, als der Posten noch anders angerechnet wurde. Behältst du ihn, bucht der Monat weiter genau diesen Betrag.',
      reinterpreted_other:
        'Die Beträge für {{months}} hast du festgelegt, als der Posten noch anders angerechnet wurde. Behältst du sie, buchen die Monate weiter genau diese Beträge.',
      keep: 'Speichern, Änderungen behalten',
      drop: 'Speichern, Buchungen zurücksetzen',
    },
  },
});
