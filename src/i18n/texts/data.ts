import { defineTexts } from '../defineTexts';

export const data = defineTexts({
  en: {
    title: 'Backup & data',
    lastBackup: 'Last backup',
    lastSent: 'Copy outside the app',
    never: 'None yet',
    futureDated: 'Dated in the future',
    onlyHere:
      'If you lose this phone or uninstall Monthroom, your data and the backups on this device are gone. Keep a copy somewhere else.',
    destination: 'Destination',
    targets: { device: 'This device', cloud: 'Cloud drive', folder: 'Folder' },
    destinationNotes: {
      cloud:
        'The backup is kept on this device first. Then you choose your drive in the share sheet.',
      folder:
        'Daily backups go there too. Only a folder that is synced or copied elsewhere survives a lost phone.',
    },
    saveToFolder: 'Save to a folder',
    backUp: 'Back up now',
    outcome: {
      onDevice: 'Backup saved on this device.',
      offered: 'Backup saved on this device. Check in your drive that its copy has arrived.',
      cloudUnavailable: 'The cloud drive is unavailable, so the backup is saved on this device.',
      inFolder: 'Backup saved on this device and in your folder.',
      folderUnavailable: 'Your folder is unavailable, so the backup is saved on this device.',
    },
    automatic: {
      title: 'Daily backup',
      detail: 'Automatic and encrypted. Keeps the newest {{kept}}.',
      start: 'Switch on',
      changePassphrase: 'Change the passphrase',
      passphraseChanged: 'New backup made with your new passphrase. Earlier backups keep theirs.',
      onDevice:
        'The cloud drive is unavailable to automatic backups, so the newest is on this device.',
    },
    status: {
      noCopy: { title: 'Back up your data', detail: 'It has no copy outside the app yet' },
      outdatedCopy: {
        title: 'Back up your changes',
        detail: 'Your last copy outside the app is months old',
      },
      snooze: 'Not now',
      failed: 'Daily backup failed',
      remedies: {
        passphraseUnavailable: 'Set its passphrase again',
        folderUnavailable: 'It is on this device only. Choose the folder again',
        retry: 'Tap to try again',
      },
      resolved: 'Today’s backup is saved.',
    },
    send: {
      action: 'Send',
      named: 'Send {{name}}',
      title: 'Send this backup',
      message: 'It stays encrypted, and opens only with the passphrase it was made with.',
      share: 'Share',
      savedInFolder: 'Backup saved in your folder.',
    },
    transfer: 'Export and import',
    export: 'Export',
    exportEncrypted: {
      title: 'Export encrypted',
      detail: 'Opens only with your passphrase',
    },
    exportPlain: {
      title: 'Export as JSON',
      detail: 'Anyone who has the file can read it',
    },
    import: {
      title: 'Import a file',
      detail: 'From a backup or another phone',
    },
    restore: 'Restore from this device',
    noBackups: 'There are no backups on this device yet.',
    folderFailed: 'The backups on this device cannot be reached. Restart the app and try again.',
    kinds: {
      manual: 'Made by you',
      automatic: 'Automatic',
    },
    deleteBackup: {
      title: 'Delete this backup?',
      message: 'It cannot be brought back. Your current data stays as it is.',
      confirm: 'Delete the backup',
    },
    working: 'One moment…',
    rollback: {
      title: 'Earlier data',
      about:
        'What an import, a restore or a fresh start replaced. Tap one to go back to it. The last five are kept.',
      needsUpdate: 'Needs a newer version of Monthroom',
      deleteNamed: 'Delete the data from {{time}}',
      delete: {
        title: 'Delete this earlier data?',
        message: 'You can no longer go back to it. Your current data stays as it is.',
        confirm: 'Delete the earlier data',
      },
    },
    errors: {
      writeFailed:
        'The phone could not store it, and your data is unchanged. Free some storage and try again.',
      deleteFailed: 'It could not be deleted. Restart the app and try again.',
      fileUnreadable: 'The file could not be read. If it is in a cloud drive, download it first.',
      shareFailed: 'The share sheet did not open, so nothing was sent. Try again.',
      folderUnavailable: 'Monthroom cannot write to the folder. Choose it again under Destination.',
      passphraseUnavailable:
        'The passphrase cannot be read from the phone’s secure storage. Set it again.',
      passphraseNotStored:
        'A backup was made with this passphrase, but the phone could not keep it for the next ones. Try again.',
      snapshotUnreadable: 'The earlier data could not be read. Restart the app and try again.',
      snapshotDamaged:
        'This earlier data is damaged and cannot be opened. Your current data is unchanged.',
      noRawData: 'No raw data can be read.',
      timeout: 'The backup took too long. Restart the app and try again.',
      unknown: 'That did not work, and your data is unchanged. Restart the app and try again.',
    },
    notSaved: {
      slow: 'Not saved yet. Saving is taking longer than usual, so keep the app open.',
      writeFailed:
        'Not saved yet. Keep the app open and free some storage: Monthroom keeps trying.',
      invalidState:
        'Not saved: Monthroom cannot store your last change. Undo it, or restart the app to return to the last save.',
    },
    passphrase: {
      choose: 'Choose a passphrase',
      advice:
        'Use at least {{min}} characters and keep them safe. Without the passphrase, nobody can open the file.',
      label: 'Passphrase',
      again: 'Passphrase again',
      tooShort: 'The passphrase needs at least {{min}} characters.',
      differs: 'The passphrases do not match.',
      show: 'Show',
      hide: 'Hide',
    },
  },
  de: {
    title: 'Backup & Daten',
    lastBackup: 'Letztes Backup',
    lastSent: 'Externe Kopie',
    never: 'Noch nie',
    futureDated: 'Datum liegt in der Zukunft',
    onlyHere:
      'Wenn du dein Handy verlierst oder Monthroom deinstallierst, sind deine Daten und die Backups auf diesem Gerät weg. Bewahre eine Kopie woanders auf.',
    destination: 'Speicherort',
    targets: { device: 'Gerät', cloud: 'Cloud', folder: 'Ordner' },
    destinationNotes: {
      cloud:
        'Das Backup wird zuerst auf diesem Gerät abgelegt. Danach wählst du im Teilen-Menü deinen Speicher.',
      folder:
        'Auch tägliche Backups landen dort. Bei Verlust des Handys hilft nur ein Ordner, der synchronisiert oder kopiert wird.',
    },
    saveToFolder: 'In einem Ordner speichern',
    backUp: 'Jetzt sichern',
    outcome: {
      onDevice: 'Backup auf diesem Gerät gespeichert.',
      offered:
        'Backup auf diesem Gerät gespeichert. Prüfe in deinem Cloud-Speicher, ob die Kopie angekommen ist.',
      cloudUnavailable:
        'Der Cloud-Speicher ist nicht erreichbar, deshalb liegt das Backup auf diesem Gerät.',
      inFolder: 'Backup auf diesem Gerät und in deinem Ordner gespeichert.',
      folderUnavailable:
        'Dein Ordner ist nicht erreichbar, deshalb liegt das Backup auf diesem Gerät.',
    },
    automatic: {
      title: 'Tägliches Backup',
      detail: 'Automatisch und verschlüsselt. Die neuesten {{kept}} bleiben.',
      start: 'Einschalten',
      changePassphrase: 'Passphrase ändern',
      passphraseChanged:
        'Neues Backup mit deiner neuen Passphrase erstellt. Ältere Backups behalten ihre bisherige.',
      onDevice:
        'Automatische Backups erreichen den Cloud-Speicher nicht, deshalb liegt das neueste auf diesem Gerät.',
    },
    status: {
      noCopy: { title: 'Sichere deine Daten', detail: 'Noch keine Kopie außerhalb der App' },
      outdatedCopy: {
        title: 'Sichere deine Änderungen',
        detail: 'Deine letzte Kopie außerhalb der App ist Monate alt',
      },
      snooze: 'Nicht jetzt',
      failed: 'Tägliches Backup fehlgeschlagen',
      remedies: {
        passphraseUnavailable: 'Lege die Passphrase neu fest',
        folderUnavailable: 'Es liegt nur auf diesem Gerät. Wähle den Ordner neu',
        retry: 'Tippe, um es noch einmal zu versuchen',
      },
      resolved: 'Das heutige Backup ist gespeichert.',
    },
    send: {
      action: 'Senden',
      named: '{{name}} senden',
      title: 'Dieses Backup senden',
      message:
        'Es bleibt verschlüsselt und lässt sich nur mit der Passphrase öffnen, mit der es erstellt wurde.',
      share: 'Teilen',
      savedInFolder: 'Backup in deinem Ordner gespeichert.',
    },
    transfer: 'Export und Import',
    export: 'Exportieren',
    exportEncrypted: {
      title: 'Verschlüsselt exportieren',
      detail: 'Lässt sich nur mit deiner Passphrase öffnen',
    },
    exportPlain: {
      title: 'Als JSON exportieren',
      detail: 'Für alle lesbar, die die Datei haben',
    },
    import: {
      title: 'Datei importieren',
      detail: 'Aus einem Backup oder von einem anderen Handy',
    },
    restore: 'Vom Gerät wiederherstellen',
    noBackups: 'Auf diesem Gerät gibt es noch keine Backups.',
    folderFailed:
      'Auf die Backups auf diesem Gerät lässt sich nicht zugreifen. Starte die App neu und versuch es noch einmal.',
    kinds: {
      manual: 'Von dir erstellt',
      automatic: 'Automatisch',
    },
    deleteBackup: {
      title: 'Dieses Backup löschen?',
      message: 'Es lässt sich nicht zurückholen. Deine aktuellen Daten bleiben, wie sie sind.',
      confirm: 'Backup löschen',
    },
    working: 'Einen Moment …',
    rollback: {
      title: 'Frühere Stände',
      about:
        'Was ein Import, eine Wiederherstellung oder ein Neuanfang ersetzt hat. Tippe auf einen Stand, um zu ihm zurückzukehren. Die letzten fünf bleiben.',
      needsUpdate: 'Braucht eine neuere Version von Monthroom',
      deleteNamed: 'Stand vom {{time}} löschen',
      delete: {
        title: 'Diesen früheren Stand löschen?',
        message:
          'Du kannst dann nicht mehr zu ihm zurück. Deine aktuellen Daten bleiben, wie sie sind.',
        confirm: 'Früheren Stand löschen',
      },
    },
    errors: {
      writeFailed:
        'Das Handy konnte nichts speichern, deine Daten sind unverändert. Schaffe Speicherplatz und versuch es noch einmal.',
      deleteFailed:
        'Das Löschen hat nicht geklappt. Starte die App neu und versuch es noch einmal.',
      fileUnreadable:
        'Die Datei ließ sich nicht lesen. Liegt sie in einem Cloud-Speicher, lade sie zuerst herunter.',
      shareFailed:
        'Das Teilen-Menü ließ sich nicht öffnen, deshalb wurde nichts gesendet. Versuch es noch einmal.',
      folderUnavailable:
        'Monthroom kann nicht in den Ordner schreiben. Wähle ihn unter „Speicherort“ neu.',
      passphraseUnavailable:
        'Die Passphrase lässt sich nicht aus dem sicheren Speicher des Handys lesen. Lege sie neu fest.',
      passphraseNotStored:
        'Ein Backup mit dieser Passphrase ist erstellt, aber das Handy konnte sie nicht für die nächsten aufbewahren. Versuch es noch einmal.',
      snapshotUnreadable:
        'Der frühere Stand ließ sich nicht lesen. Starte die App neu und versuch es noch einmal.',
      snapshotDamaged:
        'Dieser frühere Stand ist beschädigt und lässt sich nicht öffnen. Deine aktuellen Daten sind unverändert.',
      noRawData: 'Es lassen sich keine Rohdaten lesen.',
      timeout: 'Das Backup hat zu lange gedauert. Starte die App neu und versuch es noch einmal.',
      unknown:
        'Das hat nicht geklappt, deine Daten sind unverändert. Starte die App neu und versuch es noch einmal.',
    },
    notSaved: {
      slow: 'Noch nicht gespeichert. Das Speichern dauert länger als sonst, also lass die App offen.',
      writeFailed:
        'Noch nicht gespeichert. Lass die App offen und schaffe Speicherplatz: Monthroom versucht es weiter.',
      invalidState:
        'Nicht gespeichert: Monthroom kann deine letzte Änderung nicht ablegen. Nimm sie zurück oder starte die App neu, um zum letzten Stand zurückzukehren.',
    },
    passphrase: {
      choose: 'Passphrase festlegen',
      advice:
        'Nimm mindestens {{min}} Zeichen und bewahre sie gut auf. Ohne die Passphrase kann niemand die Datei öffnen.',
      label: 'Passphrase',
      again: 'Passphrase wiederholen',
      tooShort: 'Die Passphrase braucht mindestens {{min}} Zeichen.',
      differs: 'Die beiden Passphrasen stimmen nicht überein.',
      show: 'Anzeigen',
      hide: 'Verbergen',
    },
  },
});
