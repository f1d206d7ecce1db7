import { defineTexts } from '../defineTexts';

export const importing = defineTexts({
  en: {
    checking: 'Checking the file…',
    restoring: 'Restoring your data…',
    encrypted: 'This file is encrypted',
    enterPassphrase: 'Enter the passphrase it was made with.',
    open: 'Open the file',
    sources: {
      file: { title: 'Import this file?', confirm: 'Import and replace' },
      backup: { title: 'Restore this backup?', confirm: 'Restore and replace' },
      rollback: { title: 'Go back to this data?', confirm: 'Go back to it' },
    },
    savedAt: 'Saved',
    lastChangedAt: 'Last changed',
    languageChange: {
      en: 'The language changes to English.',
      de: 'The language changes to German.',
    },
    currencyChange: 'The currency changes from {{from}} to {{to}}.',
    keepsCurrentData:
      'This replaces everything in Monthroom. Your current data is kept under Earlier data, so you can go back.',
    evicts: 'Only five earlier versions are kept, so the oldest, from {{time}}, is deleted.',
    done: 'Your data is restored.',
    doneWithoutReminders:
      'Your data is restored. For its reminders, allow notifications in your phone’s settings.',
    problem: {
      empty: 'The file is empty.',
      tooLarge: 'The file is too large. The limit is 25 MB.',
      notText: 'This is not a Monthroom backup, or it was not saved as UTF-8 text.',
      cutOff: 'The file is cut off or damaged: it is not valid JSON.',
      foreign: 'This is not a Monthroom backup.',
      noPayload: 'The file is a Monthroom backup, but its data (“payload”) is missing.',
      newer: 'The file comes from a newer version of Monthroom. Update the app to import it.',
      tooManyIterations:
        'The file’s encryption asks for more than the limit of 5,000,000 iterations.',
      wrongPassphrase: 'Wrong passphrase or damaged file',
      missing: 'A value is missing from the file: {{place}}.',
      invalid: 'The file has an invalid value at {{place}}: {{value}}.',
      date: 'The file has an impossible date at {{place}}: {{value}}. A day is written like 2027-01-31, and a month like 2027-01, in the years 1900 to 9999.',
      amount:
        'The file has an invalid amount at {{place}}: {{value}}. Amounts are whole cents, above zero and within the limit.',
      duplicate: 'The file has a duplicate id at {{place}}: {{value}}.',
      dangling: 'At {{place}}, the file refers to something that is missing from it: {{value}}.',
    },
  },
  de: {
    checking: 'Datei wird geprüft …',
    restoring: 'Daten werden wiederhergestellt …',
    encrypted: 'Diese Datei ist verschlüsselt',
    enterPassphrase: 'Gib die Passphrase ein, mit der sie erstellt wurde.',
    open: 'Datei öffnen',
    sources: {
      file: { title: 'Diese Datei importieren?', confirm: 'Importieren und ersetzen' },
      backup: { title: 'Dieses Backup wiederherstellen?', confirm: 'Wiederherstellen' },
      rollback: { title: 'Zu diesem Stand zurück?', confirm: 'Zu diesem Stand zurück' },
    },
    savedAt: 'Gespeichert',
    lastChangedAt: 'Zuletzt geändert',
    languageChange: {
      en: 'Die Sprache wechselt zu Englisch.',
      de: 'Die Sprache wechselt zu Deutsch.',
    },
    currencyChange: 'Die Währung wechselt von {{from}} zu {{to}}.',
    keepsCurrentData:
      'Das ersetzt alles, was jetzt in Monthroom steht. Über „Frühere Stände“ kommst du zum jetzigen Stand zurück.',
    evicts:
      'Es gibt Platz für fünf frühere Stände, deshalb wird der älteste vom {{time}} gelöscht.',
    done: 'Deine Daten sind wiederhergestellt.',
    doneWithoutReminders:
      'Deine Daten sind wiederhergestellt. Erlaube für die Erinnerungen Mitteilungen in den Einstellungen deines Handys.',
    problem: {
      empty: 'Die Datei ist leer.',
      tooLarge: 'Die Datei ist zu groß. Die Grenze liegt bei 25 MB.',
      notText: 'Das ist kein Monthroom-Backup, oder es wurde nicht als UTF-8-Text gespeichert.',
      cutOff: 'Die Datei ist abgeschnitten oder beschädigt: Sie ist kein gültiges JSON.',
      foreign: 'Das ist kein Monthroom-Backup.',
      noPayload: 'Die Datei ist ein Monthroom-Backup, aber ihre Daten („payload“) fehlen.',
      newer:
        'Die Datei stammt aus einer neueren Version von Monthroom. Aktualisiere die App, um sie zu importieren.',
      tooManyIterations:
        'Die Verschlüsselung der Datei verlangt mehr als die erlaubten 5.000.000 Iterationen.',
      wrongPassphrase: 'Falsche Passphrase oder beschädigte Datei',
      missing: 'In der Datei fehlt ein Wert: {{place}}.',
      invalid: 'Die Datei enthält bei {{place}} einen ungültigen Wert: {{value}}.',
      date: 'Die Datei enthält bei {{place}} ein unmögliches Datum: {{value}}. Ein Tag wird wie 2027-01-31 geschrieben, ein Monat wie 2027-01, in den Jahren 1900 bis 9999.',
      amount:
        'Die Datei enthält bei {{place}} einen ungültigen Betrag: {{value}}. Beträge sind ganze Cent, größer als null und innerhalb der Grenze.',
      duplicate: 'Die Datei enthält bei {{place}} eine doppelte ID: {{value}}.',
      dangling: 'Die Datei verweist bei {{place}} auf etwas, das in ihr fehlt: {{value}}.',
    },
  },
});
