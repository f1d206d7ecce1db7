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
    namelessTitle: 'A payment is coming up',
    dueSoon: 'Due {{when}}',
    dueOn: 'Due on {{day}}',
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
    namelessTitle: 'Eine Zahlung steht an',
    dueSoon: 'Ist {{when}} fällig',
    dueOn: 'Ist am {{day}} fällig',
  },
});
