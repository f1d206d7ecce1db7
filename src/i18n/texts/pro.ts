import { defineTexts } from '../defineTexts';

export const pro = defineTexts({
  en: {
    title: 'Monthroom Pro',
    badge: 'Pro',
    benefits: {
      analytics: 'Analytics with trends and a forecast',
      scenarios: 'Scenarios to try out changes',
      split: 'A second person and Fair Split',
      extras: 'Daily backups and two more themes',
    },
    oneTime: 'One purchase, no subscription',
    buy: 'Unlock Pro',
    restore: 'Restore purchase',
    restoreDetail: 'If you have bought Pro before',
    asking: 'Contacting the store…',
    noStore:
      'This version of Monthroom is not connected to a store, so Pro cannot be bought in it.',
    notBought: 'The purchase was not completed.',
    answer: {
      owned: 'Pro is unlocked. Thank you!',
      notOwned: 'The store found no Pro purchase for this account.',
      refunded:
        'Pro is no longer unlocked. Fair Split is hidden and daily backups have stopped. All your data stays.',
      timeout:
        'The store has not answered. If a purchase still goes through, Pro unlocks by itself.',
      unavailable: 'The store is unavailable or has refused. Try again later.',
    },
  },
  de: {
    title: 'Monthroom Pro',
    badge: 'Pro',
    benefits: {
      analytics: 'Analysen mit Verlauf und Prognose',
      scenarios: 'Szenarien zum Durchspielen',
      split: 'Eine zweite Person und Fair Split',
      extras: 'Tägliche Backups und zwei weitere Farbthemen',
    },
    oneTime: 'Einmal kaufen, kein Abo',
    buy: 'Pro freischalten',
    restore: 'Kauf wiederherstellen',
    restoreDetail: 'Falls du Pro schon gekauft hast',
    asking: 'Verbindung zum Store …',
    noStore:
      'Diese Version von Monthroom ist mit keinem Store verbunden, deshalb kannst du Pro hier nicht kaufen.',
    notBought: 'Der Kauf wurde nicht abgeschlossen.',
    answer: {
      owned: 'Pro ist freigeschaltet. Danke!',
      notOwned: 'Der Store kennt für dieses Konto keinen Pro-Kauf.',
      refunded:
        'Pro ist nicht mehr freigeschaltet. Fair Split ist ausgeblendet, tägliche Backups sind gestoppt. Alle deine Daten bleiben.',
      timeout:
        'Der Store hat nicht geantwortet. Geht ein Kauf noch durch, wird Pro von selbst freigeschaltet.',
      unavailable:
        'Der Store ist nicht erreichbar oder hat abgelehnt. Versuch es später noch einmal.',
    },
  },
});
