import { createDecipheriv, pbkdf2Sync, webcrypto } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { cost, fortnightly, household, PARTNER } from '../../../../test/builders';
import { fileOf } from '../../../../test/fakes/services';
import { DEFAULT_SETTINGS } from '../../../constants/defaults';
import { encodeBackup, openBackup } from '../backupFile';

const data = household(
  [
    cost('Rent', 900, { paymentOverrides: { '2027-06': { isSkipped: true } } }),
    cost('Käse 🧀', 5, { ...fortnightly, id: 'cheese', bookingMode: 'due' }),
  ],
  {},
);
const plain = { format: 'fixedcosts-backup', version: 2, encrypted: false, payload: data };
const text = JSON.stringify(plain, null, 2);

const open = (content) => openBackup(webcrypto, fileOf(content), DEFAULT_SETTINGS);
const encrypt = async (passphrase) =>
  JSON.parse(Buffer.from(await encodeBackup(webcrypto, data, passphrase)).toString());

function changed(change) {
  const file = JSON.parse(text);
  change(file.payload, file);
  return JSON.stringify(file);
}

describe('a plain file', () => {
  const reversed = (_, value) =>
    value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;

  test('round-trips', async () => {
    expect((await open(await encodeBackup(webcrypto, data))).household).toEqual(data);
  });

  test.each([
    ['a byte-order mark', `\uFEFF${text}`],
    ['CRLF', `${text}\n`.replaceAll('\n', '\r\n')],
    ['tabs and another key order', JSON.stringify(plain, reversed, '\t')],
    [
      'null for absent values',
      changed((tables) => Object.assign(tables.recurringItems[0], { end: null, pauses: null })),
    ],
    [
      'device settings and unknown fields',
      changed(({ settings }) =>
        Object.assign(settings, { proOwned: true, lockEnabled: true, note: 1 }),
      ),
    ],
  ])('imports the same with %s', async (_, content) => {
    expect((await open(content)).household).toEqual(data);
  });

  test.each([
    ['empty', ' \n'],
    ['cutOff', text.slice(0, 500)],
    ['foreign', '{"accounts": []}'],
    ['foreign', 'name;amount'],
    ['foreign', 'null'],
    ['notText', Buffer.from(text, 'latin1')],
    ['tooLarge', Buffer.alloc(25_000_001)],
    ['newer', changed((_, file) => Object.assign(file, { version: 3, payload: 'anything' }))],
  ])('is refused as %s', async (problem, content) => {
    await expect(open(content)).rejects.toMatchObject({ problem });
  });

  test.each([
    ['date', 'recurringItems[0].startDate', '2027-02-29'],
    ['date', 'recurringItems[0].schedules[0].value.anchorDate', '07.01.2027'],
    ['date', 'recurringItems[0].paymentOverrides', { '2027-13': {} }],
    ['amount', 'recurringItems[1].amounts[0].value', 12.5],
    ['amount', 'recurringItems[1].amounts[0].value', -5],
    ['missing', 'recurringItems[0].name', null],
    ['missing', 'recurringItems', undefined],
    ['invalid', 'recurringItems[0].schedules[0].value.intervalCount', 0],
    ['invalid', 'recurringItems[0].name', 'x'.repeat(61)],
    ['invalid', 'categories[0].color', 'red; width: 0'],
    ['invalid', 'settings.currency', '€'],
    ['dangling', 'recurringItems[0].categoryId', 'gone'],
    ['dangling', 'recurringItems[1].payers[0].value', PARTNER.id],
    ['duplicate', 'recurringItems[1]', data.recurringItems[0]],
    ['invalid', 'recurringItems[0].amounts[0].from', '2027-01'],
    ['invalid', 'recurringItems[0].schedules[0].value.months', [3, 1]],
  ])('is refused as %s at %s', async (problem, place, value) => {
    const keys = place.match(/\w+/g);
    const content = changed(
      (tables) => (keys.slice(0, -1).reduce((part, key) => part[key], tables)[keys.at(-1)] = value),
    );
    await expect(open(content)).rejects.toMatchObject({ problem, place });
  });

  test('needs none of the fields that have a default', async () => {
    const { household: read } = await open(
      changed((tables) => {
        tables.recurringItems = tables.recurringItems.map(({ pauses, ...item }) => item);
        tables.categories = [
          { id: 'uncategorised', name: 'Odds and ends', color: '#ADB5BD', isSystem: false },
        ];
        tables.settings = { language: 'de' };
        tables.scenarios = [
          { id: 'a', baseType: 'blank' },
          { id: 'b', baseType: 'copy', sourceScenarioId: 'a' },
          { id: 'c', baseType: 'copy', sourceScenarioId: 'c' },
        ].map((scenario) => ({ ...scenario, name: 'Plan', createdAt: '2027-01-01T00:00:00Z' }));
      }),
    );
    expect(read.recurringItems).toEqual(data.recurringItems);
    expect(read.categories.map(({ isSystem }) => isSystem)).toEqual([false, true]);
    expect(read.settings).toEqual({ ...DEFAULT_SETTINGS, language: 'de' });
    expect(read.scenarios.map(({ includesRealItems }) => includesRealItems)).toEqual([
      false,
      false,
      true,
    ]);
  });
});

describe('a passphrase with smart punctuation', () => {
  const SMART = 'Anna’s „Haus“—1';
  const PLAIN = `Anna's "Haus"--1`;

  test.each([
    [SMART, PLAIN],
    [PLAIN, SMART],
  ])('chosen as %s opens as %s', async (chosen, typed) => {
    const { unlock } = await open(JSON.stringify(await encrypt(chosen)));
    expect(await unlock(typed)).toEqual(data);
  });

  test('opens a file from 1.1.1', async () => {
    const { unlock } = await open(readFileSync('test/fixtures/v2/smartPunctuation.json'));
    expect((await unlock(SMART)).recurringItems).toMatchObject([{ name: 'Rent' }]);
  });
});

describe('an encrypted file', () => {
  const PASSPHRASE = 'grüne Wiese';
  let file;
  beforeAll(async () => {
    file = await encrypt(PASSPHRASE);
  });
  const unlock = async (fields, passphrase = PASSPHRASE) =>
    (await open(JSON.stringify({ ...file, ...fields }))).unlock(passphrase);

  test('can be decrypted with node:crypto alone, as docs/backup-format.md describes', () => {
    const { format, version, kdf, iterations, salt, nonce, payload } = file;
    const encryptedFile = Buffer.from(payload, 'base64');
    const key = pbkdf2Sync(
      PASSPHRASE.normalize('NFC'),
      Buffer.from(salt, 'base64'),
      iterations,
      32,
      'sha256',
    );
    const cipher = createDecipheriv('aes-256-gcm', key, Buffer.from(nonce, 'base64'));
    cipher.setAAD(Buffer.from([format, version, kdf, iterations, salt, nonce].join('|')));
    cipher.setAuthTag(encryptedFile.subarray(-16));
    expect(
      JSON.parse(
        Buffer.concat([cipher.update(encryptedFile.subarray(0, -16)), cipher.final()]).toString(),
      ),
    ).toEqual(data);
    expect(file).toMatchObject({ encrypted: true, kdf: 'PBKDF2-SHA256', iterations: 600_000 });
  });

  test('opens with the passphrase in any Unicode form', async () => {
    expect(await unlock({}, PASSPHRASE.normalize('NFD'))).toEqual(data);
  });

  test('has a fresh salt and nonce', async () => {
    const second = await encrypt(PASSPHRASE);
    expect(new Set([file.salt, file.nonce, second.salt, second.nonce]).size).toBe(4);
  });

  test('does not open with another passphrase, header or payload', async () => {
    const refusal = { problem: 'wrongPassphrase' };
    await expect(unlock({}, 'another one')).rejects.toMatchObject(refusal);
    for (const fields of [
      { iterations: 1000 },
      { nonce: file.salt },
      { payload: file.payload.slice(4) },
      { salt: '?' },
    ]) {
      await expect(unlock(fields)).rejects.toMatchObject(refusal);
    }
  });

  test('is refused at once when it asks for too many iterations', async () => {
    await expect(open(JSON.stringify({ ...file, iterations: 5_000_001 }))).rejects.toMatchObject({
      problem: 'tooManyIterations',
    });
  });
});
