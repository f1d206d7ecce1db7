import { createSampleHousehold } from '../../../../dev/samples/household';
import { cost, household, TODAY } from '../../../../test/builders';
import { failOn } from '../../../../test/fakes/memoryStorage';
import { fakeServices, fileOf } from '../../../../test/fakes/services';
import { runApp, runAppWith } from '../../../../test/runningApp';
import { DEFAULT_SETTINGS } from '../../../constants/defaults';
import { launch } from '../../../store/launch';
import { dayBegan } from '../../../store/slices/sessionSlice';
import { saveItem } from '../../../store/thunks/items';
import { encodeBackup, openBackup } from '../../backup/backupFile';
import { createRescueFile } from '../rescueFile';
import { createSlots } from '../slots';
import { createSnapshotRepository } from '../snapshotRepository';

const listItemNames = ({ recurringItems }) => recurringItems.map(({ name }) => name);

/** Generation 1 holds the rent, and generation 2 the gym as well. */
async function saveTwoGenerations() {
  const app = await runAppWith(household([cost('Rent', 900)]));
  app.dispatch(saveItem(cost('Gym', 30)));
  await app.saver.flush();
  return app.services;
}

test('a launch that changes nothing writes nothing', async () => {
  for (const services of [fakeServices(), await saveTwoGenerations()]) {
    const { writes } = services.storage;
    const app = await runApp(services);
    app.dispatch(dayBegan('2027-01-08'));
    await app.saver.flush();
    expect(services.storage.writes).toBe(writes);
  }
});

test('a save needs no timer, and a failed one is shown and retried until it succeeds', async () => {
  const app = await runAppWith(household());
  const settled = () => app.services.queue(async () => undefined);
  const wait = (ms) =>
    jest
      .advanceTimersByTimeAsync(ms)
      .then(settled)
      .then(() => jest.advanceTimersByTimeAsync(0));
  jest.useFakeTimers();
  try {
    app.services.storage.before = failOn('write');
    app.dispatch(saveItem(cost('Rent', 900)));
    expect(await app.saver.flush()).toBe(false);
    await wait(10_000);
    expect(app.state().session.saveStatus).toBe('writeFailed');

    app.services.storage.before = failOn('nothing');
    await wait(30_000);
    expect(app.state().session.saveStatus).toBe('saved');
  } finally {
    jest.useRealTimers();
  }
  expect(listItemNames((await runApp(app.services)).state())).toEqual(['Rent']);
});

test.each([
  ['fellBack', ({ storage }) => storage.rows.get('monthroom/slot-2/0').fill('7', 300, 301)],
  ['fellBack', ({ storage }) => storage.rows.delete('monthroom/slot-2/manifest')],
  [
    'damaged',
    ({ storage }) => [1, 2].forEach((slot) => storage.rows.delete(`monthroom/slot-${slot}/0`)),
  ],
  ['vanished', ({ storage }) => storage.rows.clear()],
  ['unreadable', ({ storage }) => (storage.before = failOn('read'))],
  [
    'newer',
    ({ storage, crypto }) =>
      createSlots(storage, crypto).write('slot-2', '{"version": 99, "payload": {}}'),
  ],
])(
  'data that opens as %s starts no store and is left untouched',
  async (outcome, corruptStorage) => {
    const services = await saveTwoGenerations();
    await corruptStorage(services);
    const { writes } = services.storage;
    const launched = await launch(services, createSnapshotRepository(services));
    expect(launched.outcome).toBe(outcome);
    expect(launched.snapshot && listItemNames(launched.snapshot.state)).toEqual(
      outcome === 'fellBack' ? ['Rent'] : undefined,
    );
    expect(services.storage.writes).toBe(writes);
  },
);

test('null after a failed read is not a first launch', async () => {
  const services = fakeServices();
  const repository = createSnapshotRepository(services);
  services.storage.before = failOn('read');
  await repository.open();
  services.storage.before = failOn('nothing');
  expect((await repository.open()).outcome).toBe('unreadable');
});

test('the rescue file imports as the newest valid generation', async () => {
  const services = await saveTwoGenerations();
  const file = fileOf(await createRescueFile(services));
  const opened = await openBackup(services.crypto, file, DEFAULT_SETTINGS);
  expect(listItemNames(opened.household)).toEqual(['Rent', 'Gym']);
});

test('the rescue file holds the text of a corrupt generation', async () => {
  const services = await saveTwoGenerations();
  services.storage.rows.delete('monthroom/slot-2/manifest');
  const { raw } = JSON.parse(Buffer.from(await createRescueFile(services)).toString());
  expect(raw).toEqual([expect.stringContaining('Gym')]);
});

test('the rescue file of 6,500 items imports', async () => {
  const app = await runAppWith(createSampleHousehold({ itemCount: 6500, seed: 3, today: TODAY }));
  app.dispatch(saveItem(cost('Last', 30)));
  await app.saver.flush();
  const file = fileOf(await createRescueFile(app.services));
  const opened = await openBackup(app.services.crypto, file, DEFAULT_SETTINGS);
  expect(opened.household.recurringItems).toHaveLength(6501);
});

test('waitUntilSaved stays pending until a failed write has been retried', async () => {
  const app = await runAppWith(household());
  const onSaved = jest.fn();
  app.services.storage.before = failOn('write');
  app.dispatch(saveItem(cost('Rent', 900)));
  const saved = app.saver.waitUntilSaved().then(onSaved);
  await app.saver.flush();
  expect(onSaved).not.toHaveBeenCalled();

  app.services.storage.before = failOn('nothing');
  await Promise.all([app.saver.flush(), saved]);
  expect(onSaved).toHaveBeenCalled();
});

test('a save that takes 3 seconds is reported as slow', async () => {
  const app = await runAppWith(household());
  jest.useFakeTimers();
  app.services.storage.before = () => new Promise(() => undefined);
  app.dispatch(saveItem(cost('Rent', 900)));
  await jest.advanceTimersByTimeAsync(3000);
  jest.useRealTimers();
  expect(app.state().session.saveStatus).toBe('slow');
});

test('beside a generation that cannot be read, the one before is offered and neither is overwritten', async () => {
  const services = await saveTwoGenerations();
  const repository = createSnapshotRepository(services);
  services.storage.before = async (operation, key) => {
    if (key.endsWith(operation === 'read' ? 'slot-2/0' : '/0'))
      throw new Error('The disk refuses.');
  };
  const { outcome, snapshot } = await repository.open();
  expect([outcome, listItemNames(snapshot.state)]).toEqual(['unreadable', ['Rent']]);
  await expect(repository.commit(snapshot.state)).rejects.toThrow();

  services.storage.before = failOn('nothing');
  expect(listItemNames((await runApp(services)).state())).toEqual(['Rent', 'Gym']);
});

async function commitItem(services, item) {
  const repository = createSnapshotRepository(services);
  const { state } = (await repository.open()).snapshot;
  await repository.commit({ ...state, recurringItems: [item] });
}

test.each([{ name: ' ' }, { categoryId: 'missing' }])(
  'an item with %j would not open again, and is not saved',
  async (fields) => {
    const services = await saveTwoGenerations();
    await expect(commitItem(services, cost('Phone', 20, fields))).rejects.toThrow();
    expect(listItemNames((await runApp(services)).state())).toEqual(['Rent', 'Gym']);
  },
);

test('an invalid state leaves the existing rows of its target slot in storage', async () => {
  const services = await saveTwoGenerations();
  const slots = createSlots(services.storage, services.crypto);
  await slots.write('slot-0', 'damaged generation 3');
  await expect(commitItem(services, cost('Phone', 20, { name: ' ' }))).rejects.toThrow();
  expect(await slots.readRaw('slot-0')).toBe('damaged generation 3');
});

test('no emoji is split between two chunks', async () => {
  const { storage, crypto } = fakeServices();
  const slots = createSlots(storage, crypto);
  const text = `x${'🧀'.repeat(300_000)}`;
  await slots.write('slot', text);
  expect((await slots.read('slot')) === text).toBe(true);
});

test('40 items with ten years of history take under 100 KB a generation', async () => {
  const { services } = await runAppWith(
    createSampleHousehold({ itemCount: 40, seed: 3, today: TODAY }),
  );
  expect(services.storage.bytes()).toBeLessThan(100_000);
});

test('4,000 items with ten years of history save, reopen and round-trip', async () => {
  const { device, ...large } = createSampleHousehold({ itemCount: 4000, seed: 3, today: TODAY });
  const { services, household: reopened } = await runAppWith(large);
  const file = fileOf(await encodeBackup(services.crypto, reopened(), 'a long passphrase'));
  expect(
    await (await openBackup(services.crypto, file, DEFAULT_SETTINGS)).unlock('a long passphrase'),
  ).toEqual(large);
});
