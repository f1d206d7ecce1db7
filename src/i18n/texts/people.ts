import { defineTexts } from '../defineTexts';

export const people = defineTexts({
  en: {
    title: 'People',
    note: 'Each item belongs to the person who earns or pays it. A second person comes with Pro.',
    add: 'Add a second person',
    edit: 'Edit person',
    removed: '{{name}} removed',
    remove: {
      title: 'Remove {{name}}',
      items_one: '{{name}} has {{count}} item.',
      items_other: '{{name}} has {{count}} items.',
      settlements: 'Fair Split ends, and its settlements are removed.',
      handOver: 'Give the items to {{name}}',
      deleteItems: 'Delete the items from all months',
      confirm: 'Remove',
    },
  },
  de: {
    title: 'Personen',
    note: 'Jeder Posten gehört der Person, die ihn erhält oder bezahlt. Eine zweite Person gibt es mit Pro.',
    add: 'Zweite Person hinzufügen',
    edit: 'Person bearbeiten',
    removed: '{{name}} entfernt',
    remove: {
      title: '{{name}} entfernen',
      items_one: '{{name}} hat {{count}} Posten.',
      items_other: '{{name}} hat {{count}} Posten.',
      settlements: 'Fair Split endet, und seine Ausgleichszahlungen werden entfernt.',
      handOver: 'Posten an „{{name}}“ übergeben',
      deleteItems: 'Posten aus allen Monaten löschen',
      confirm: 'Entfernen',
    },
  },
});
