import * as fc from 'fast-check';

import { anyPick, picked } from '../../../../test/arbitraries';
import { cost, household } from '../../../../test/builders';
import { memoryStorage } from '../../../../test/fakes/memoryStorage';
import { createFastCrypto, fakeServices } from '../../../../test/fakes/services';
import { joinItemNames } from '../../../../test/rollbacks';
import { runAppWith } from '../../../../test/runningApp';
import { launch, launchWith } from '../../../store/launch';
import { createManualBackup } from '../../../store/thunks/backups';
import { importHousehold } from '../../../store/thunks/importing';
import { saveItem } from '../../../store/thunks/items';
import { createQueue } from '../../queue';
import { createRollbackRepository } from '../rollbackRepository';
import { createSnapshotRepository } from '../snapshotRepository';

/** In one run of ten, a long id puts the first and the last item into different chunks. */
const anyPaddingItem = fc
  .nat(9)
  .map((number) => cost('Padding', 1, { id: 'x'.repeat(number === 9 ? 270_000 : 1) }));
const createHousehold = (name, paddingItem) =>
  household([cost(`${name} first`, 1), paddingItem, cost(`${name} last`, 1)]);

const anySession = fc.record({
  actions: fc.array(fc.constantFrom('edit', 'edit', 'flush', 'backup', 'import', 'rollBack'), {
    minLength: 1,
    maxLength: 5,
  }),
  endsInRecovery: fc.boolean(),
  fault: fc.constantFrom('killBefore', 'killAfter', 'fullDisk', 'failedRead', 'lostReply', 'slow'),
  successfulCallCount: fc.oneof(fc.nat(30), fc.nat(120)),
  corruptedRow: fc.option(anyPick, { freq: 2, nil: undefined }),
});

/** Injects `fault` after `successfulCallCount` storage calls. Resolves if it kills the process. */
function injectFault(storage, { fault, successfulCallCount }) {
  let callCount = 0;
  return new Promise((onKilled) => {
    const killProcess = () => new Promise(() => onKilled());
    storage.before = async (operation) => {
      callCount += 1;
      if (callCount <= successfulCallCount) return;
      if (fault === 'killBefore') await killProcess();
      if (fault === 'slow') await new Promise(setImmediate);
      if (fault === { write: 'fullDisk', read: 'failedRead' }[operation]) throw new Error(fault);
    };
    storage.after = async () => {
      if (callCount > successfulCallCount && fault === 'killAfter') await killProcess();
      if (callCount === successfulCallCount + 1 && fault === 'lostReply') throw new Error(fault);
    };
  });
}

/**
 * Runs `session` until it ends or is killed. Returns every household that it tried to store, the
 * index of the last one confirmed, and its last replacement.
 */
async function runSession({ store, saver }, services, repository, session, sessionIndex) {
  const contents = [joinItemNames(store.getState())];
  let confirmedIndex = 0;
  let lastReplacement;

  async function flush() {
    const isSaved = await saver.flush();
    if (isSaved) confirmedIndex = contents.lastIndexOf(joinItemNames(store.getState()));
  }

  /** `replace` resolves once `replacement` is stored. */
  async function trackReplacement(replacement, replace) {
    const candidates = contents.slice(confirmedIndex);
    const content = joinItemNames(replacement);
    lastReplacement = candidates.includes(content) ? undefined : { content, candidates };
    contents.push(content);
    await replace();
    confirmedIndex = contents.length - 1;
  }

  const createFile = (name) => createHousehold(name, store.getState().recurringItems[1]);
  const actions = {
    flush,
    async edit(name) {
      store.dispatch(saveItem(cost(name, 1)));
      contents.push(joinItemNames(store.getState()));
    },
    backup: () => store.dispatch(createManualBackup('a long passphrase', 'device')),
    import: (name) =>
      trackReplacement(createFile(name), () => store.dispatch(importHousehold(createFile(name)))),
    async rollBack() {
      const rollbacks = createRollbackRepository(services);
      const [snapshot] = await rollbacks.list();
      if (!snapshot) return;
      const { state } = await rollbacks.read(snapshot.slot);
      await trackReplacement(state, () => store.dispatch(importHousehold(state, snapshot.slot)));
    },
    recover(name) {
      const state = { ...createFile(name), device: store.getState().device };
      const restart = () => launchWith(services, repository, state);
      return trackReplacement(state, () => saver.transferOwnership(restart));
    },
  };

  async function runActions() {
    const names = [...session.actions, session.endsInRecovery ? 'recover' : 'flush'];
    for (const [index, name] of names.entries()) {
      await actions[name](`${sessionIndex}.${index}`).catch((error) =>
        expect(error.code).toMatch(/writeFailed|snapshot/),
      );
    }
  }

  await Promise.race([injectFault(services.storage, session), runActions()]);
  return { contents, confirmedIndex, lastReplacement };
}

/** Returns the key of the row that it corrupted, or '' if `pick` is undefined. */
function corruptRow(rows, pick) {
  if (pick === undefined) return '';
  const key = picked([...rows.keys()].sort(), pick);
  rows.set(key, Buffer.concat([Buffer.from('?'), rows.get(key).subarray(1)]));
  return key;
}

test('1,000 fault runs always reopen, keep what was replaced, and lose a confirmed save only to reported corruption', async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
  const counts = { running: 0, fellBack: 0, replaced: 0 };

  async function checkSessions(sessions, paddingItem) {
    let services = fakeServices({ crypto: createFastCrypto() });
    const app = await runAppWith(createHousehold('Initial', paddingItem), {}, services);
    const allContents = [joinItemNames(app.state())];
    await app.dispatch(importHousehold(createHousehold('Second', paddingItem)));
    let repository = createSnapshotRepository(services);
    let launched = await launch(services, repository);

    for (const [index, session] of sessions.entries()) {
      const result = await runSession(launched, services, repository, session, index);
      allContents.push(...result.contents);

      const rows = new Map(services.storage.rows);
      const currentSlot = `slot-${rows.get('monthroom/generation') % 3}`;
      const corruptedKey = corruptRow(rows, session.corruptedRow);
      services = { ...services, storage: memoryStorage(rows), queue: createQueue() };
      repository = createSnapshotRepository(services);
      launched = await launch(services, repository);
      counts[launched.outcome] += 1;

      if (corruptedKey.includes(currentSlot) || corruptedKey.endsWith('generation')) {
        expect(launched.outcome).toBe('fellBack');
        expect(allContents).toContain(joinItemNames(launched.snapshot.state));
        launched = await launchWith(services, repository, launched.snapshot.state);
        continue;
      }

      expect(launched.outcome).toBe('running');
      const content = joinItemNames(launched.store.getState());
      expect(result.contents.slice(result.confirmedIndex)).toContain(content);
      if (content === result.lastReplacement?.content && !corruptedKey.includes('shelf')) {
        const rollbacks = createRollbackRepository(services);
        const { state } = await rollbacks.read((await rollbacks.list())[0].slot);
        expect(result.lastReplacement.candidates).toContain(joinItemNames(state));
        counts.replaced += 1;
      }
      // This save also replaces a corrupt previous generation.
      launched.store.dispatch(saveItem(cost(`After ${index}`, 1)));
      expect(await launched.saver.flush()).toBe(true);
    }
  }

  const anySessions = fc.array(anySession, { minLength: 1, maxLength: 2 });
  await fc.assert(fc.asyncProperty(anySessions, anyPaddingItem, checkSessions), { numRuns: 1000 });
  expect(Math.min(...Object.values(counts))).toBeGreaterThan(100);
});
