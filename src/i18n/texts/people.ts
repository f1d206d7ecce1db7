import { defineTexts } from '../defineTexts';

export const people = defineTexts({
  en: {
    title: 'People',
    note: 'Each item belongs to the person who earns or pays it.',
    needsPro: 'A second person comes with Pro.',
    add: 'Add a second person',
    edit: 'Edit person',
    removed: '{{name}} removed',
    remove: {
      title: 'Remove {{name}}',
      items: '{{name}} still pays or receives: {{items}}.',
      andMore: '{{names}} and {{otherCount}} more',
      consequences:
        'All past payments stay in their months. Fair Split ends, and its settlements are removed.',
      handOver: 'Give the items to {{name}}',
      endItems: 'End the items',
      confirm: 'Remove',
    },
  },
  de: {
    title: 'Personen',
    note: 'Jeder Posten gehört der Person, die ihn erhält oder bezahlt.',
    needsPro: 'Eine zweite Person gibt es mit Pro.',
    add: 'Zweite Person hinzufügen',
    edit: 'Person bearbeiten',
    removed: '{{name}} entfernt',
    remove: {
      title: '{{name}} entfernen',
      items: '{{name}} zahlt oder erhält noch: {{items}}.',
      andMore: '{{names}} und {{otherCount}} weitere',
      consequences:
        'Alle bisherigen Zahlungen bleiben in ihren Monaten. Fair Split endet, und seine Ausgleichszahlungen werden entfernt.',
      handOver: 'Posten an „{{name}}“ übergeben',
      endItems: 'Posten beenden',
      confirm: 'Entfernen',
    },
  },
});
