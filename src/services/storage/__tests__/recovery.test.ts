import { cost, household } from '../../../../test/builders';
import { failOn } from '../../../../test/fakes/memoryStorage';
import { listRollbackContents } from '../../../../test/rollbacks';
import { runAppWith } from '../../../../test/runningApp';
import { DEFAULT_DEVICE_SETTINGS } from '../../../constants/defaults';
import { createFirstLaunchState } from '../../../store/firstLaunch';
import { launch, launchWith } from '../../../store/launch';
import { deviceSettingsChanged } from '../../../store/slices/deviceSlice';
import { saveItem } from '../../../store/thunks/items';
import { createSlots } from '../slots';
import { createSnapshotRepository } from '../snapshotRepository';

const restoredState = { ...household([cost('File', 1)]), device: DEFAULT_DEVICE_SETTINGS };

/** Generation 1 holds the rent, and generation 2 is the result of `action`. */
async function saveTwoGenerations(action = saveItem(cost('Gym', 30)), device = {}) {
  const app = await runAppWith(household([cost('Rent', 900)]), device);
  app.dispatch(action);
  await app.saver.flush();
  return app.services;
}

const corruptGeneration = ({ storage }, generation) =>
  storage.rows.delete(`monthroom/slot-${generation}/0`);

async function openRecovery(services) {
  const repository = createSnapshotRepository(services);
  const { snapshot } = await launch(services, repository);
  const restartWith = async (state) =>
    (await launchWith(services, repository, state)).store.getState();
  return { repository, restartWith, continueWithFallback: () => restartWith(snapshot.state) };
}

test('a restore after a crash keeps the current save', async () => {
  const services = await saveTwoGenerations();
  await (await openRecovery(services)).restartWith(restoredState);
  expect(await listRollbackContents(services)).toEqual(['Rent,Gym']);
});

test('a restore beside a corrupt generation keeps the valid one', async () => {
  const services = await saveTwoGenerations();
  corruptGeneration(services, 2);
  await (await openRecovery(services)).restartWith(restoredState);
  expect(await listRollbackContents(services)).toEqual(['Rent']);
});

test('a reset keeps the current save', async () => {
  const services = await saveTwoGenerations();
  const { repository, restartWith } = await openRecovery(services);
  await restartWith(createFirstLaunchState(services.locale));
  await repository.deletePreviousGenerations();
  expect(await listRollbackContents(services)).toEqual(['Rent,Gym']);
});

test('continuing with the fallback keeps a generation that has become readable', async () => {
  const services = await saveTwoGenerations();
  services.storage.before = failOn('read', 'slot-2/0');
  const { continueWithFallback } = await openRecovery(services);
  services.storage.before = failOn('nothing');
  await continueWithFallback();
  expect(await listRollbackContents(services)).toEqual(['Rent,Gym']);
});

test('a restore keeps the text of a newer format version', async () => {
  const services = await saveTwoGenerations();
  const slots = createSlots(services.storage, services.crypto);
  const newerText = '{"version": 99, "payload": {}}';
  await slots.write('slot-2', newerText);
  await (await openRecovery(services)).restartWith(restoredState);
  expect(await slots.read('shelf-a')).toBe(newerText);
});

test('the app lock stays on if the generation that switched it on is corrupt', async () => {
  const services = await saveTwoGenerations(deviceSettingsChanged({ lockEnabled: true }));
  corruptGeneration(services, 2);
  const { device } = await (await openRecovery(services)).continueWithFallback();
  expect(device.lockEnabled).toBe(true);
});

test('the app lock stays on through a restore if no generation is valid', async () => {
  const services = await saveTwoGenerations(undefined, { lockEnabled: true });
  [1, 2].forEach((generation) => corruptGeneration(services, generation));
  const { device } = await (await openRecovery(services)).restartWith(restoredState);
  expect(device.lockEnabled).toBe(true);
});

test('an app lock that was off stays off', async () => {
  const services = await saveTwoGenerations();
  corruptGeneration(services, 2);
  const { device } = await (await openRecovery(services)).continueWithFallback();
  expect(device.lockEnabled).toBe(false);
});
