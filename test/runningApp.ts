import { fakeServices } from './fakes/services';
import { DEFAULT_DEVICE_SETTINGS } from '../src/constants/defaults';
import { createSnapshotRepository } from '../src/services/storage/snapshotRepository';
import { launch } from '../src/store/launch';
import { pickHousehold } from '../src/store/selectors/household';
import { selectMonth } from '../src/store/selectors/months';

/** The app without its screens, launched on what the services' storage holds. */
export async function runApp(services) {
  const launched = await launch(services, createSnapshotRepository(services));
  if (launched.outcome !== 'running') throw new Error(`The data did not open: ${launched.outcome}`);
  const { store, saver } = launched;
  return {
    services,
    saver,
    dispatch: store.dispatch,
    state: store.getState,
    household: () => pickHousehold(store.getState()),
    month: (month) => selectMonth(store.getState(), month),
    relaunch: () => saver.transferOwnership(() => runApp(services)),
  };
}

export async function runAppWith(household, device = {}, services = fakeServices()) {
  await createSnapshotRepository(services).commit({
    ...household,
    device: { ...DEFAULT_DEVICE_SETTINGS, onboarded: true, ...device },
  });
  return runApp(services);
}
