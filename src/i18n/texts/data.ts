import { defineTexts } from '../defineTexts';

export const data = defineTexts({
  en: {
    title: 'Backup & data',
    lastBackup: 'Last backup',
    never: 'None yet',
    onlyHere:
      'Uninstalling Monthroom removes your data and the backups on this device, so keep a copy somewhere else. A new phone needs one too.',
    destination: 'Destination',
    targets: {
      device: 'This device',
      cloud: 'Cloud drive',
    },
    cloudNote:
      'The backup is kept on this device first. Then you choose your drive in the share sheet.',
    backUp: 'Back up now',
    outcome: {
      onDevice: 'Backup saved on this device.',
      offered: 'Backup saved on this device. Check in your drive that its copy has arrived.',
      cloudUnavailable: 'The cloud drive is unavailable, so the backup is saved on this device.',
    },
    automatic: {
      title: 'Daily backup',
      detail: 'Automatic and encrypted. Keeps the newest {{kept}}.',
      start: 'Switch on',
      failed:
        'Today’s automatic backup failed. Free some storage, or switch it off and on again to set the passphrase anew.',
      onDevice:
        'The cloud drive is unavailable to automatic backups, so the newest is on this device.',
      send: 'Send',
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
    failed:
      'That did not work, and your data is unchanged. Check that the phone has free storage, then try again.',
    notSaved: {
      slow: 'Not saved yet. Saving is taking longer than usual, so keep the app open.',
      writeFailed:
        'Not saved yet. Keep the app open and free some storage: Monthroom keeps trying.',
      invalidState:
        'Not saved: Monthroom cannot store your last change. Take it back, or restart the app to return to the last save.',
    },
    passphrase: {
      choose: 'Choose a passphrase',
      advice:
        'Use at least {{min}} characters and keep them safe. Without the passphrase, nobody can open the file.',
      label: 'Passphrase',
      again: 'Passphrase again',
      tooShort: 'The passphrase needs at least {{min}} characters.',
      differs: 'The two passphrases differ.',
      show: 'Show',
      hide: 'Hide',
    },
  },
  de: {
    title: 'Backup & Daten',
    lastBackup: 'Letztes Backup',
    never: 'Noch keins',
    onlyHere:
      'Wenn du Monthroom deinstallierst, sind deine Daten und die Backups auf diesem Gerät weg, also bewahr eine Kopie woanders auf. Die brauchst du auch für ein neues Handy.',
    destination: 'Speicherort',
    targets: {
      device: 'Dieses Gerät',
      cloud: 'Cloud-Speicher',
    },
    cloudNote:
      'Das Backup wird zuerst auf diesem Gerät abgelegt. Danach wählst du im Teilen-Menü deinen Speicher.',
    backUp: 'Jetzt sichern',
    outcome: {
      onDevice: 'Backup auf diesem Gerät gespeichert.',
      offered:
        'Backup auf diesem Gerät gespeichert. Prüf in deinem Cloud-Speicher, ob die Kopie angekommen ist.',
      cloudUnavailable:
        'Der Cloud-Speicher ist nicht erreichbar, deshalb liegt das Backup auf diesem Gerät.',
    },
    automatic: {
      title: 'Tägliches Backup',
      detail: 'Automatisch und verschlüsselt. Die neuesten {{kept}} bleiben.',
      start: 'Einschalten',
      failed:
        'Das heutige automatische Backup ist fehlgeschlagen. Schaff Speicherplatz oder schalte es aus und wieder ein, um die Passphrase neu festzulegen.',
      onDevice:
        'Automatische Backups erreichen den Cloud-Speicher nicht, deshalb liegt das neueste auf diesem Gerät.',
      send: 'Senden',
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
    failed:
      'Das hat nicht geklappt, deine Daten sind unverändert. Prüf, ob auf dem Handy Speicher frei ist, und versuch es noch einmal.',
    notSaved: {
      slow: 'Noch nicht gespeichert. Das Speichern dauert länger als sonst, also lass die App offen.',
      writeFailed:
        'Noch nicht gespeichert. Lass die App offen und schaff Speicherplatz: Monthroom versucht es weiter.',
      invalidState:
        'Nicht gespeichert: Monthroom kann deine letzte Änderung nicht ablegen. Nimm sie zurück oder starte die App neu, um zum letzten Stand zurückzukehren.',
    },
    passphrase: {
      choose: 'Passphrase festlegen',
      advice:
        'Nimm mindestens {{min}} Zeichen und bewahr sie gut auf. Ohne die Passphrase kann niemand die Datei öffnen.',
      label: 'Passphrase',
      again: 'Passphrase wiederholen',
      tooShort: 'Die Passphrase braucht mindestens {{min}} Zeichen.',
      differs: 'Die beiden Passphrasen stimmen nicht überein.',
      show: 'Anzeigen',
      hide: 'Verbergen',
    },
  },
});
