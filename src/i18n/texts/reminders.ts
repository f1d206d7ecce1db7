import { defineTexts } from '../defineTexts';

export const reminders = defineTexts({
  en: {
    toggle: 'Reminder',
    toggleDetail: 'A notification ahead of each payment',
    daysBefore: 'Days before (0 to 30)',
    hour: 'Reminder time',
    denied:
      'Notifications are off for Monthroom. Allow them in the system settings to get reminders.',
    notAllowed: 'Reminders need your permission to show notifications.',
    allow: 'Allow notifications',
    openSettings: 'Open system settings',
    failed: 'Your reminders could not be scheduled. Monthroom tries again when you next open it.',
    channel: 'Payment reminders',
    dueSoon: 'Due {{when}}',
    payment: { namelessTitle: 'A payment is coming up', body: 'Due on {{day}}' },
    contract: {
      namelessTitle: 'A notice period is running out',
      body: 'The last day to cancel is {{day}}',
    },
    trial: { namelessTitle: 'A trial is ending', body: 'The trial ends on {{day}}' },
    expiry: {
      title: 'Open Monthroom to keep your reminders',
      body: 'More is coming up. Your next reminders are set when you open the app.',
    },
  },
  de: {
    toggle: 'Erinnerung',
    toggleDetail: 'Eine Mitteilung vor jeder Zahlung',
    daysBefore: 'Tage vorher (0 bis 30)',
    hour: 'Uhrzeit für Erinnerungen',
    denied:
      'Mitteilungen sind für Monthroom aus. Erlaube sie in den Systemeinstellungen, um erinnert zu werden.',
    notAllowed: 'Erinnerungen brauchen deine Erlaubnis für Mitteilungen.',
    allow: 'Mitteilungen erlauben',
    openSettings: 'Systemeinstellungen öffnen',
    failed:
      'Deine Erinnerungen ließen sich nicht planen. Monthroom versucht es beim nächsten Öffnen wieder.',
    channel: 'Zahlungserinnerungen',
    dueSoon: 'Ist {{when}} fällig',
    payment: { namelessTitle: 'Eine Zahlung steht an', body: 'Ist am {{day}} fällig' },
    contract: {
      namelessTitle: 'Eine Kündigungsfrist läuft ab',
      body: 'Du kannst noch bis zum {{day}} kündigen',
    },
    trial: { namelessTitle: 'Eine Testphase endet', body: 'Die Testphase endet am {{day}}' },
    expiry: {
      title: 'Öffne Monthroom, um weiter erinnert zu werden',
      body: 'Es steht noch mehr an. Deine nächsten Erinnerungen werden beim Öffnen der App geplant.',
    },
  },
});
