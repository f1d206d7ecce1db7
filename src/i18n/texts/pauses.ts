import { defineTexts } from '../defineTexts';

export const pauses = defineTexts({
  en: {
    title: 'Pauses',
    sheet: 'Pause',
    add: 'Pause this item',
    resume: 'Resume from this month',
    open: 'From {{from}} until resumed',
    note: 'Paused months book nothing. All other months stay as they are.',
    first: 'First paused month',
    last: 'Last paused month',
    untilResumed: 'Until I resume it',
    leaveOpen: 'Leave the end open',
    remove: 'Remove this pause',
    saved: 'Pauses saved',
  },
  de: {
    title: 'Pausen',
    sheet: 'Pause',
    add: 'Posten pausieren',
    resume: 'Ab diesem Monat fortsetzen',
    open: 'Ab {{from}} bis auf Weiteres',
    note: 'In pausierten Monaten wird nichts gebucht. Alle anderen bleiben, wie sie sind.',
    first: 'Erster pausierter Monat',
    last: 'Letzter pausierter Monat',
    untilResumed: 'Bis auf Weiteres',
    leaveOpen: 'Ende offen lassen',
    remove: 'Pause entfernen',
    saved: 'Pausen gespeichert',
  },
});
