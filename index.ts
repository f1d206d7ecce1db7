import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { deviceServices } from './device';
import { defineBackupTask } from './device/backupSchedule';
import { App } from './src/App';
import { backUpInBackground } from './src/services/backup/deviceBackups';

// At module scope, since the system can start the task without ever drawing a screen.
defineBackupTask(() => backUpInBackground(deviceServices));

registerRootComponent(() => createElement(App, { services: deviceServices }));
