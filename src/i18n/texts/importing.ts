import { defineTexts } from '../defineTexts';

export const importing = defineTexts({
  en: {
    checking: 'Checking the file…',
    restoring: 'Restoring your data…',
    encrypted: 'This file is encrypted',
    enterPassphrase: 'Enter the passphrase that it was made with.',
    open: 'Open the file',
    preview: 'Import this file?',
    editedEntries: 'Changed or deleted entries',
    replaces: 'It replaces all that is in Monthroom now.',
    confirm: 'Import and replace',
    done: 'Your data is imported.',
    importedAt: 'Imported {{time}}',
    undo: {
      title: 'Undo the last import',
      message:
        'Your data goes back to how it was before the import. What you have now is kept aside until the next import, so you can change your mind.',
      confirm: 'Undo the import',
    },
    redo: {
      title: 'Redo the last import',
      message:
        'Your data goes back to how it was before you undid the import. What you have now is kept aside until the next import.',
      confirm: 'Redo the import',
    },
    unreadable: 'The file could not be read. If it is in a cloud drive, download it first.',
    notStored:
      'The data could not be stored, so nothing was changed. Free some storage and try again.',
    problem: {
      empty: 'The file is empty.',
      tooLarge: 'The file is too large. The limit is 25 MB.',
      notText: 'This is not a Monthroom backup, or it was not saved as UTF-8 text.',
      cutOff: 'The file is cut off or damaged: it is not valid JSON.',
      foreign: 'This is not a Monthroom backup.',
      newer: 'The file comes from a newer version of Monthroom. Update the app to import it.',
      tooManyIterations:
        'The file’s encryption asks for more than the limit of 5,000,000 iterations.',
      wrongPassphrase: 'Wrong passphrase or damaged file',
      missing: 'A value is missing from the file: {{place}}.',
      invalid: 'The file has an invalid value at {{place}}: {{value}}.',
      date: 'The file has an impossible date at {{place}}: {{value}}. A day is written like 2027-01-31, and a month like 2027-01.',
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
    preview: 'Diese Datei importieren?',
    editedEntries: 'Geänderte oder gelöschte Buchungen',
    replaces: 'Sie ersetzt alles, was jetzt in Monthroom steht.',
    confirm: 'Importieren und ersetzen',
    done: 'Deine Daten sind importiert.',
    importedAt: 'Importiert am {{time}}',
    undo: {
      title: 'Letzten Import rückgängig machen',
      message:
        'Deine Daten sind dann wieder wie vor dem Import. Der jetzige Stand wird bis zum nächsten Import aufbewahrt, falls du es dir anders überlegst.',
      confirm: 'Import rückgängig machen',
    },
    redo: {
      title: 'Letzten Import wiederholen',
      message:
        'Deine Daten sind dann wieder wie vor dem Rückgängigmachen. Der jetzige Stand wird bis zum nächsten Import aufbewahrt.',
      confirm: 'Import wiederholen',
    },
    unreadable:
      'Die Datei ließ sich nicht lesen. Liegt sie in einem Cloud-Speicher, lade sie zuerst herunter.',
    notStored:
      'Die Daten ließen sich nicht speichern, deshalb wurde nichts geändert. Schaff Speicherplatz und versuch es noch einmal.',
    problem: {
      empty: 'Die Datei ist leer.',
      tooLarge: 'Die Datei ist zu groß. Die Grenze liegt bei 25 MB.',
      notText: 'Das ist kein Monthroom-Backup, oder es wurde nicht als UTF-8-Text gespeichert.',
      cutOff: 'Die Datei ist abgeschnitten oder beschädigt: Sie ist kein gültiges JSON.',
      foreign: 'Das ist kein Monthroom-Backup.',
      newer:
        'Die Datei stammt aus einer neueren Version von Monthroom. Aktualisiere die App, um sie zu importieren.',
      tooManyIterations:
        'Die Verschlüsselung der Datei verlangt mehr als die erlaubten 5.000.000 Iterationen.',
      wrongPassphrase: 'Falsche Passphrase oder beschädigte Datei',
      missing: 'In der Datei fehlt ein Wert: {{place}}.',
      invalid: 'Die Datei enthält bei {{place}} einen ungültigen Wert: {{value}}.',
      date: 'Die Datei enthält bei {{place}} ein unmögliches Datum: {{value}}. Ein Tag wird wie 2027-01-31 geschrieben, ein Monat wie 2027-01.',
      amount:
        'Die Datei enthält bei {{place}} einen ungültigen Betrag: {{value}}. Beträge sind ganze Cent, größer als null und innerhalb der Grenze.',
      duplicate: 'Die Datei enthält bei {{place}} eine doppelte ID: {{value}}.',
      dangling: 'Die Datei verweist bei {{place}} auf etwas, das in ihr fehlt: {{value}}.',
    },
  },
});
