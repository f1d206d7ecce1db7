import * as fc from 'fast-check';

import { anyPick, picked } from '../../../../test/arbitraries';
import { cost, household } from '../../../../test/builders';
import { memoryStorage } from '../../../../test/fakes/memoryStorage';
import { fakeServices } from '../../../../test/fakes/services';
import { runAppWith } from '../../../../test/runningApp';
import { launch, launchWith } from '../../../store/launch';
import { backUpNow } from '../../../store/thunks/backups';
import { importHousehold } from '../../../store/thunks/importing';
import { saveItem } from '../../../store/thunks/items';
import { createQueue } from '../../queue';
import { createSnapshotRepository } from '../snapshotRepository';

/** In one run of ten, a long id puts the first and the last item into different chunks. */
const anyBallast = fc
  .nat(9)
  .map((lot) => cost('Ballast', 1, { id: 'x'.repeat(lot === 9 ? 270_000 : 1) }));
const householdOf = (name, ballast) =>
  household([cost(`${name} first`, 1), ballast, cost(`${name} last`, 1)]);
const contentOf = (state) => state.recurringItems.map(({ name }) => name).join();

const anyLife = fc.record({
  actions: fc.array(fc.constantFrom('edit', 'edit', 'wait', 'backup', 'restore'), {
    minLength: 1,
    maxLength: 5,
  }),
  fault: fc.constantFrom('killBefore', 'killAfter', 'fullDisk', 'failedRead', 'lostReply', 'slow'),
  at: fc.nat(30),
  damage: fc.option(anyPick, { freq: 2, nil: undefined }),
});

/** Deriving a key takes long by design, and is not what is tested here. */
function withQuickKeys(crypto) {
  const calls = ['importKey', 'encrypt', 'digest'].map((name) => [
    name,
    (...args) => crypto.subtle[name](...args),
  ]);
  return {
    getRandomValues: (bytes) => bytes,
    subtle: { ...Object.fromEntries(calls), deriveBits: async () => new Uint8Array(32) },
  };
}

/** Lets a fault strike from the storage's nth call on. Resolves if that kills the app. */
function arm(storage, { fault, at }) {
  let calls = 0;
  return new Promise((onKilled) => {
    const die = () => new Promise(() => onKilled());
    storage.before = async (operation) => {
      calls += 1;
      if (calls <= at) return;
      if (fault === 'killBefore') await die();
      if (fault === 'slow') await new Promise(setImmediate);
      if (fault === { write: 'fullDisk', read: 'failedRead' }[operation]) throw new Error(fault);
    };
    storage.after = async () => {
      if (calls > at && fault === 'killAfter') await die();
      if (calls === at + 1 && fault === 'lostReply') throw new Error(fault);
    };
  });
}

/** Uses the app until it is done or killed. Returns its states from the last confirmed save on. */
async function live({ store, saver }, storage, life, label) {
  const states = [contentOf(store.getState())];
  let confirmed = 0;
  store.subscribe(() => states.push(contentOf(store.getState())));

  async function confirm() {
    const newest = states.length - 1;
    if (await saver.flush()) confirmed = Math.max(confirmed, newest);
  }

  async function act() {
    const racing = [];
    for (const [at, action] of life.actions.entries()) {
      const name = `${label}.${at}`;
      if (action === 'edit') store.dispatch(saveItem(cost(name, 1)));
      if (action === 'backup') racing.push(store.dispatch(backUpNow('a long passphrase')));
      if (action === 'restore')
        racing.push(
          store
            .dispatch(importHousehold(householdOf(name, store.getState().recurringItems[1])))
            .catch(() => 'refused'),
        );
      if (action === 'wait') await confirm();
    }
    await Promise.all(racing);
    await confirm();
  }

  await Promise.race([arm(storage, life), act()]);
  return { all: states, sinceConfirmed: states.slice(confirmed) };
}

test('1,000 runs of faults always reopen whole, and lose a confirmed save only to reported damage', async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
  const outcomes = { running: 0, fellBack: 0 };

  await fc.assert(
    fc.asyncProperty(
      fc.array(anyLife, { minLength: 1, maxLength: 2 }),
      anyBallast,
      async (lives, ballast) => {
        let services = fakeServices({ crypto: withQuickKeys(fakeServices().crypto) });
        const first = await runAppWith(householdOf('Start', ballast), {}, services);
        const everHeld = [contentOf(first.state())];
        first.dispatch(saveItem(cost('Second generation', 1)));
        await first.saver.flush();
        let launched = await launch(services, createSnapshotRepository(services));

        for (const [label, life] of lives.entries()) {
          const { all, sinceConfirmed } = await live(launched, services.storage, life, label);
          everHeld.push(...all);

          const rows = new Map(services.storage.rows);
          const currentSlot = `slot-${rows.get('monthroom/generation') % 3}`;
          const damaged =
            life.damage === undefined ? '' : picked([...rows.keys()].sort(), life.damage);
          if (damaged)
            rows.set(damaged, Buffer.concat([Buffer.from('?'), rows.get(damaged).subarray(1)]));

          services = { ...services, storage: memoryStorage(rows), queue: createQueue() };
          const repository = createSnapshotRepository(services);
          launched = await launch(services, repository);
          outcomes[launched.outcome] += 1;

          if (damaged.includes(currentSlot) || damaged.endsWith('generation')) {
            expect(launched.outcome).toBe('fellBack');
            expect(everHeld).toContain(contentOf(launched.snapshot.state));
            launched = await launchWith(services, repository, launched.snapshot.state);
          } else {
            expect(launched.outcome).toBe('running');
            expect(sinceConfirmed).toContain(contentOf(launched.store.getState()));
            // Damage to the generation before heals with the next save.
            launched.store.dispatch(saveItem(cost(`After ${label}`, 1)));
            expect(await launched.saver.flush()).toBe(true);
          }
        }
      },
    ),
    { numRuns: 1000 },
  );
  expect(Math.min(outcomes.running, outcomes.fellBack)).toBeGreaterThan(100);
});
