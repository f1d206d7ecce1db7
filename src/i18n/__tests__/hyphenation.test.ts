import { findLoadedHyphenator, loadHyphenator } from '../hyphenation';

async function splitWord(language, word) {
  await loadHyphenator(language);
  return findLoadedHyphenator(language)(word).split('\u00AD');
}

test('a German word breaks at its syllables', async () => {
  const expected = ['Haft', 'pflicht', 'ver', 'si', 'che', 'rung'];
  expect(await splitWord('de', 'Haftpflichtversicherung')).toEqual(expected);
});

test('a word of another language can break within every eight letters', async () => {
  const parts = await splitWord('en', 'Versicherungsbeitragsnachzahlung');
  expect(Math.max(...parts.map((part) => part.length))).toBeLessThan(8);
});
