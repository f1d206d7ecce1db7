import { defineTexts } from '../defineTexts';

export const insights = defineTexts({
  en: {
    due: {
      title: 'Really due',
      explanation:
        'Spread bills count a little every month, but are paid in one go. This is what leaves your account in {{month}}.',
      unpaid: '{{amount}} of it is still to pay',
      allPaid: 'All of it is paid',
      none: 'No bill is due in this month',
    },
    reserve: {
      title: 'Reserve',
      byNow: 'Set aside by now',
      byDay: 'Set aside by {{day}}',
      billCount_zero: 'No bill needs a reserve',
      billCount_one: 'For {{count}} bill that is not monthly',
      billCount_other: 'For {{count}} bills that are not monthly',
      catchUp: '{{amount}} to catch up: {{monthly}} more a month',
      catchUpMonthly: 'Catch up {{amount}} a month',
      explanation:
        'With this much in hand, each bill is fully saved when its month begins. It does not change Available.',
      catchUpExplanation: 'Catching up covers the months before you entered a bill.',
    },
    changes: {
      title: 'What changed',
      since: 'Since {{month}}',
      effect: 'Effect on Available',
      months: 'From {{before}} to {{after}}',
      amounts: '{{kind}} · {{before}} → {{after}}',
    },
  },
  de: {
    due: {
      title: 'Wirklich fällig',
      explanation:
        'Verteilte Rechnungen zählen jeden Monat anteilig, werden aber auf einmal bezahlt. Das hier geht im {{month}} von deinem Konto ab.',
      unpaid: 'Davon sind noch {{amount}} zu zahlen',
      allPaid: 'Alles ist bezahlt',
      none: 'In diesem Monat ist nichts fällig',
    },
    reserve: {
      title: 'Rücklage',
      byNow: 'Rücklage heute',
      byDay: 'Rücklage {{day}}',
      billCount_zero: 'Keine Rechnung braucht eine Rücklage',
      billCount_one: 'Für {{count}} nicht monatliche Rechnung',
      billCount_other: 'Für {{count}} nicht monatliche Rechnungen',
      catchUp: '{{amount}} nachzuholen: {{monthly}} mehr im Monat',
      catchUpMonthly: '{{amount}}/Monat nachholen',
      explanation:
        'Hast du so viel zurückgelegt, ist jede Rechnung zu Beginn ihres Monats angespart. Am verfügbaren Betrag ändert das nichts.',
      catchUpExplanation: 'Nachzuholen sind die Monate, bevor du eine Rechnung eingetragen hast.',
    },
    changes: {
      title: 'Seit dem Vormonat',
      since: 'Seit {{month}}',
      effect: 'Wirkung auf „Verfügbar“',
      months: 'Von {{before}} auf {{after}}',
      amounts: '{{kind}} · {{before}} → {{after}}',
    },
  },
});
