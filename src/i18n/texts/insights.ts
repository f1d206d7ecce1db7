import { defineTexts } from '../defineTexts';

export const insights = defineTexts({
  en: {
    due: {
      title: 'Really due',
      detail: 'What leaves your account this month',
      explanation:
        'Spread bills count a little every month, but are paid in one go. These payments fall in this month.',
    },
    setAside: {
      title: 'Set aside by now',
      detail_one: 'For {{count}} bill that is not monthly',
      detail_other: 'For {{count}} bills that are not monthly',
      explanation:
        'With this much in reserve at the end of the month, each bill is fully saved when its month begins. It does not change Available.',
    },
    changes: {
      title: 'Since the month before',
      andMore: '{{named}} and {{count}} more',
      fromTo: 'From {{before}} to {{after}}',
      explanation: 'These items book another amount than in the month before.',
    },
  },
  de: {
    due: {
      title: 'Tatsächlich fällig',
      detail: 'Was in diesem Monat vom Konto abgeht',
      explanation:
        'Verteilte Rechnungen zählen jeden Monat anteilig, werden aber auf einmal bezahlt. Diese Zahlungen fallen in diesen Monat.',
    },
    setAside: {
      title: 'Rücklage bis jetzt',
      detail_one: 'Für {{count}} nicht monatliche Rechnung',
      detail_other: 'Für {{count}} nicht monatliche Rechnungen',
      explanation:
        'Hast du am Monatsende so viel zurückgelegt, ist jede Rechnung zu Beginn ihres Monats angespart. Am verfügbaren Betrag ändert das nichts.',
    },
    changes: {
      title: 'Seit dem Vormonat',
      andMore: '{{named}} und {{count}} mehr',
      fromTo: 'Von {{before}} auf {{after}}',
      explanation: 'Diese Posten buchen einen anderen Betrag als im Vormonat.',
    },
  },
});
