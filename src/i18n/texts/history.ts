import { defineTexts } from '../defineTexts';

export const history = defineTexts({
  en: {
    title: 'Price history',
    from: 'From {{month}}',
    add: 'Add a price change',
    correct: 'Correct this step',
    remove: 'Remove this step',
    firstMonth: 'Applies from',
    shared: 'shared',
    notShared: 'not shared',
    saved: 'Price history saved',
  },
  de: {
    title: 'Preisverlauf',
    from: 'Ab {{month}}',
    add: 'Preisänderung eintragen',
    correct: 'Preis korrigieren',
    remove: 'Preisänderung entfernen',
    firstMonth: 'Gilt ab',
    shared: 'gemeinsam',
    notShared: 'nicht gemeinsam',
    saved: 'Preisverlauf gespeichert',
  },
});
