import { createSampleHousehold } from '../../../../dev/samples/household';
import { cost, household, THIS_MONTH, TODAY } from '../../../../test/builders';
import { ACCEPTED_PAYLOADS, encodeVersion1, REFUSED_PAYLOADS } from '../../../../test/extremeFiles';
import { createFastCrypto, fakeServices, fileOf } from '../../../../test/fakes/services';
import { runApp, runAppWith } from '../../../../test/runningApp';
import { findNewlyExceededLimit } from '../../../budget/householdLimits';
import { DEFAULT_DEVICE_SETTINGS, DEFAULT_SETTINGS } from '../../../constants/defaults';
import {
  HOUSEHOLD_LIMITS,
  MAX_AMOUNT_CENTS,
  MAX_FILE_BYTES,
  MAX_STORED_BYTES,
  MAX_WAIVED_FILE_BYTES,
  MONTH_REACH,
} from '../../../constants/limits';
import { translatorFor } from '../../../i18n';
import { describeLimit } from '../../../i18n/limits';
import { selectItemSummaries } from '../../../store/selectors/items';
import { saveItem } from '../../../store/thunks/items';
import { waitUntilSaved } from '../../../store/thunks/saving';
import { encodeBackup, openBackup } from '../../backup/backupFile';
import { createRescueFile } from '../../storage/rescueFile';
import { createSlots } from '../../storage/slots';

const crypto = createFastCrypto();
const openFile = (content) => openBackup(crypto, fileOf(content), DEFAULT_SETTINGS);

async function launchOnVersion1(payload) {
  const services = fakeServices();
  const header = {
    generation: 1,
    savedAt: '2027-01-01T09:00:00Z',
    device: DEFAULT_DEVICE_SETTINGS,
  };
  await createSlots(services.storage, crypto).write('slot-1', encodeVersion1(payload, header));
  await services.storage.setItem('monthroom/generation', '1');
  return runApp(services);
}

describe.each(REFUSED_PAYLOADS)('with %s', (_, limit, createPayload) => {
  test(`a file is refused for ${limit}`, async () => {
    await expect(openFile(encodeVersion1(createPayload()))).rejects.toMatchObject({ limit });
  });

  test('stored data opens and accepts a new item', async () => {
    const app = await launchOnVersion1(createPayload());
    const categoryId = app.state().categories[0].id;
    app.dispatch(saveItem(cost('Gym', 30, { categoryId })));
    expect(await app.saver.flush()).toBe(true);
    expect(app.state().recurringItems.at(-1).name).toBe('Gym');
  });

  test('stored data exports to a file that imports', async () => {
    const app = await launchOnVersion1(createPayload());
    const { household: imported } = await openFile(await encodeBackup(crypto, app.household()));
    expect(imported.recurringItems.length).toBe(app.state().recurringItems.length);
  });
});

describe('stored data beyond scenarioCount', () => {
  const [, , createPayload] = REFUSED_PAYLOADS.find(([, limit]) => limit === 'scenarioCount');

  test('is restored from its encrypted backup', async () => {
    const app = await launchOnVersion1(createPayload());
    const opened = await openFile(await encodeBackup(crypto, app.household(), 'a passphrase'));
    expect((await opened.unlock('a passphrase')).scenarios).toHaveLength(2000);
  });

  test('is restored from its rescue file', async () => {
    const app = await launchOnVersion1(createPayload());
    const opened = await openFile(await createRescueFile(app.services));
    expect(opened.household.scenarios).toHaveLength(2000);
  });

  test('is restored from an export of 1.1.0, which names the limit instead', async () => {
    const payload = (await launchOnVersion1(createPayload())).household();
    const header = { format: 'fixedcosts-backup', version: 2, encrypted: false };
    const file = JSON.stringify({ ...header, waivedLimits: ['scenarioCount'], payload });
    expect((await openFile(file)).household.scenarios).toHaveLength(2000);
  });

  test.each([{ waivedLimits: ['scenarioCount'] }, { limitWaiver: 'typed by hand' }])(
    'is refused in a version 1 file with the header %j',
    async (header) => {
      const file = encodeVersion1(createPayload(), header);
      await expect(openFile(file)).rejects.toMatchObject({ limit: 'scenarioCount' });
    },
  );

  test('is refused in an export whose payload was edited', async () => {
    const app = await launchOnVersion1(createPayload());
    const file = JSON.parse(new TextDecoder().decode(await encodeBackup(crypto, app.household())));
    file.payload.scenarios.pop();
    await expect(openFile(JSON.stringify(file))).rejects.toMatchObject({ limit: 'scenarioCount' });
  });
});

describe('stored data beyond MAX_FILE_BYTES', () => {
  const createHousehold = (byteCount) =>
    household([cost('Rent', 900, { id: 'x'.repeat(byteCount) })]);
  const oversized = createHousehold(MAX_FILE_BYTES);
  const getIdLength = ({ recurringItems }) => recurringItems[0].id.length;

  test('is restored from its plain export', async () => {
    const opened = await openFile(await encodeBackup(crypto, oversized));
    expect(getIdLength(opened.household)).toBe(MAX_FILE_BYTES);
  });

  test('is restored from its encrypted backup', async () => {
    const opened = await openFile(await encodeBackup(crypto, oversized, 'a passphrase'));
    expect(getIdLength(await opened.unlock('a passphrase'))).toBe(MAX_FILE_BYTES);
  });

  test('is restored from its rescue file', async () => {
    const { services } = await runAppWith(oversized);
    const opened = await openFile(await createRescueFile(services));
    expect(getIdLength(opened.household)).toBe(MAX_FILE_BYTES);
  });

  test('is refused in a file with a waiver that was typed by hand', async () => {
    const header = { format: 'fixedcosts-backup', version: 2, encrypted: false, limitWaiver: 'x' };
    const file = JSON.stringify({ ...header, payload: oversized });
    await expect(openFile(file)).rejects.toMatchObject({ problem: 'tooLarge' });
  });

  test('cannot grow past MAX_STORED_BYTES', () => {
    expect(findNewlyExceededLimit(oversized, createHousehold(MAX_STORED_BYTES))).toBe('byteCount');
  });
});

test('a file beyond MAX_WAIVED_FILE_BYTES is refused without being read', async () => {
  const file = { size: MAX_WAIVED_FILE_BYTES + 1, read: () => Promise.reject(new Error('Read.')) };
  await expect(openBackup(crypto, file, DEFAULT_SETTINGS)).rejects.toMatchObject({
    problem: 'tooLarge',
  });
});

test.each(Object.entries(ACCEPTED_PAYLOADS))(
  'a file with %s launches, saves, and exports to a file that imports',
  async (_, createPayload) => {
    const { household: imported } = await openFile(encodeVersion1(createPayload()));
    const app = await runAppWith(imported);
    app.dispatch(saveItem(selectItemSummaries(app.state())[0].item));
    expect(await app.saver.flush()).toBe(true);
    expect(Number.isSafeInteger(app.month(THIS_MONTH).availableCents)).toBe(true);

    const { household: reimported } = await openFile(await encodeBackup(crypto, app.household()));
    expect(reimported.recurringItems.length).toBe(imported.recurringItems.length);
  },
);

test('a chain of scenario copies inherits from its blank source', async () => {
  const opened = await openFile(encodeVersion1(ACCEPTED_PAYLOADS['500 chained scenarios']()));
  expect(opened.household.scenarios.filter((scenario) => scenario.includesRealItems)).toEqual([]);
});

test('12,000 items with ten years of history export to a file that imports', async () => {
  const { device, ...large } = createSampleHousehold({ itemCount: 12_000, seed: 3, today: TODAY });
  const opened = await openFile(await encodeBackup(crypto, large));
  expect(opened.household.recurringItems.length).toBe(12_000);
});

test('a household just within byteCount exports to an encrypted file that imports', async () => {
  const id = 'x'.repeat(HOUSEHOLD_LIMITS.byteCount - 5000);
  const bytes = await encodeBackup(crypto, household([cost('Rent', 900, { id })]), 'a passphrase');
  const { recurringItems } = await (await openFile(bytes)).unlock('a passphrase');
  expect(recurringItems[0].id.length).toBe(id.length);
});

test('yearlyCents keeps the sum of all reachable months a safe integer', () => {
  const yearCount = Math.ceil((2 * MONTH_REACH + 1) / 12);
  expect(HOUSEHOLD_LIMITS.yearlyCents * yearCount).toBeLessThan(Number.MAX_SAFE_INTEGER);
});

describe('a change that would exceed a limit', () => {
  const createLargestItem = (name) =>
    cost(name, 0, { amountCents: MAX_AMOUNT_CENTS, intervalUnit: 'day' });
  const fullHousehold = household(['A', 'B'].map(createLargestItem));
  let app;

  beforeEach(async () => {
    app = await runAppWith(fullHousehold);
    app.dispatch(saveItem(createLargestItem('C')));
  });

  test('is discarded', () => {
    expect(app.household()).toEqual(fullHousehold);
  });

  test('names the limit', () => {
    expect(app.state().session.exceededLimit).toBe('yearlyCents');
  });

  test('is not reported as saved', async () => {
    expect(await app.dispatch(waitUntilSaved())).toBe(false);
  });
});

test.each([
  ['en', 'itemCount', 'The limit is 15,000 items.'],
  ['de', 'itemCount', 'Die Grenze liegt bei 15.000 Posten.'],
  ['en', 'byteCount', 'The limit for a household’s data is 18 MB.'],
])('the %s message for %s states its value', (language, limit, expected) => {
  expect(describeLimit(translatorFor(language), limit)).toBe(expected);
});
