import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { deviceServices } from './device';
import { defineBackupTask } from './device/backupSchedule';
import { App } from './src/App';
import { runBackgroundBackup } from './src/services/backup/automaticBackups';

// At module scope, since the system can start the task without ever drawing a screen.
defineBackupTask(() => runBackgroundBackup(deviceServices));

registerRootComponent(() => createElement(App, { services: deviceServices }));
