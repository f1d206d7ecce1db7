import { registerRootComponent } from 'expo';
import { Suspense, use } from 'react';

import { createPhoneServices } from './services';
import { defineBackupTask } from '../../device/backupSchedule';
import { App } from '../../src/App';
import { runBackgroundBackup } from '../../src/services/backup/automaticBackups';
import { seedSample } from '../samples/seed';

declare const process: { env: Record<string, string | undefined> };

const sample = process.env.EXPO_PUBLIC_SAMPLE ?? null;
const services = createPhoneServices({
  sample,
  isProOwned: process.env.EXPO_PUBLIC_PRO === '1',
  storeMode: process.env.EXPO_PUBLIC_STORE ?? null,
});
const sampleSeeded = seedSample(services, sample);

function SeededApp() {
  use(sampleSeeded);
  return <App services={services} />;
}

defineBackupTask(() => runBackgroundBackup(services));

// A phone requires the root component to be registered synchronously.
registerRootComponent(() => (
  <Suspense>
    <SeededApp />
  </Suspense>
));
