import { defineTexts } from '../defineTexts';

export const recovery = defineTexts({
  en: {
    unreadable: {
      title: 'Your data could not be read',
      message:
        'Nothing has been changed or deleted. Try again, or close the app fully and open it again.',
    },
    damaged: {
      title: 'Your data is damaged',
      message: 'Monthroom has left it untouched. Save the raw data, then restore a backup.',
    },
    vanished: {
      title: 'Your data is missing',
      message:
        'Monthroom has been used before, but its storage is empty. That also happens on a new phone. Try again, or restore a backup.',
    },
    newer: {
      title: 'Your data is from a newer version',
      message: 'Update Monthroom to open it. Until then it stays untouched.',
    },
    fellBack: {
      title: 'The latest save is damaged',
      message: 'Monthroom keeps an earlier one for this case.',
    },
    crashed: {
      title: 'Something went wrong',
      message: 'A screen could not be shown. Your saved data is untouched.',
    },
    fallback:
      'The save from {{savedAt}} is intact. If you continue with it, check whether your last change is there.',
    switchOnAgain:
      'After a restore, check that the app lock and daily backups are on if you used them.',
    retry: 'Try again',
    goOn: 'Continue with that save',
    stillFails: 'It still does not work.',
    restore: 'Restore a backup file',
    saveRaw: 'Save the raw data',
    notConfirmed: 'Your phone did not confirm that it is you, so nothing was done. Try again.',
    reset: {
      title: 'Start afresh',
      keeping: {
        message:
          'Monthroom starts empty. What can still be opened is kept in Backup & data, under Earlier data. Backups stay.',
        confirm: 'Keep it and start afresh',
      },
      erasing: {
        message: 'What cannot be opened is erased for good. Backups stay.',
        confirm: 'Erase and start afresh',
      },
    },
  },
  de: {
    unreadable: {
      title: 'Deine Daten ließen sich nicht lesen',
      message:
        'Es wurde nichts geändert oder gelöscht. Versuch es noch einmal oder schließe die App ganz und öffne sie neu.',
    },
    damaged: {
      title: 'Deine Daten sind beschädigt',
      message:
        'Monthroom hat sie nicht angerührt. Sichere die Rohdaten und stelle dann ein Backup wieder her.',
    },
    vanished: {
      title: 'Deine Daten fehlen',
      message:
        'Monthroom wurde schon genutzt, aber der Speicher ist leer. Das passiert auch auf einem neuen Handy. Versuch es noch einmal oder stelle ein Backup wieder her.',
    },
    newer: {
      title: 'Deine Daten stammen aus einer neueren Version',
      message: 'Aktualisiere Monthroom, um sie zu öffnen. Bis dahin bleiben sie unberührt.',
    },
    fellBack: {
      title: 'Der letzte Speicherstand ist beschädigt',
      message: 'Für diesen Fall bewahrt Monthroom einen früheren auf.',
    },
    crashed: {
      title: 'Etwas ist schiefgelaufen',
      message: 'Eine Ansicht ließ sich nicht anzeigen. Deine gespeicherten Daten sind unberührt.',
    },
    fallback:
      'Der Stand vom {{savedAt}} ist vollständig. Wenn du damit weitermachst, prüfe, ob deine letzte Änderung noch da ist.',
    switchOnAgain:
      'Prüfe nach dem Wiederherstellen, ob die App-Sperre und das tägliche Backup an sind, falls du sie genutzt hast.',
    retry: 'Noch einmal versuchen',
    goOn: 'Mit diesem Stand weitermachen',
    stillFails: 'Es klappt immer noch nicht.',
    restore: 'Backup-Datei wiederherstellen',
    saveRaw: 'Rohdaten sichern',
    notConfirmed:
      'Dein Handy hat nicht bestätigt, dass du es bist, deshalb ist nichts passiert. Versuch es noch einmal.',
    reset: {
      title: 'Neu anfangen',
      keeping: {
        message:
          'Monthroom startet leer. Was sich noch öffnen lässt, bleibt in Backup & Daten unter „Frühere Stände“. Backups bleiben erhalten.',
        confirm: 'Aufbewahren und neu anfangen',
      },
      erasing: {
        message: 'Was sich nicht öffnen lässt, wird endgültig gelöscht. Backups bleiben erhalten.',
        confirm: 'Löschen und neu anfangen',
      },
    },
  },
});
