import { previewFile, runAppInRegion } from '../../../../test/spreadsheets';

const preview = async (lines) =>
  previewFile(await runAppInRegion('en-GB'), `Name,Amount,Frequency,Category\n${lines}`);

async function listSums(lines) {
  const { rows } = await preview(lines);
  return rows.filter(({ exclusion }) => exclusion === 'sum').map(({ draft }) => draft.name);
}

test.each([
  ['only a sum word, with an outdated amount', 'Choir,12\nClay,5\nTotal costs,99', 'Total costs'],
  ['the total of the rows above', 'Choir,12\nClay,5\nTotal hobbies,17', 'Total hobbies'],
  ['the total of the last rows', 'Flat,600\nChoir,12\nClay,5\nHobby gesamt,17', 'Hobby gesamt'],
  ['the total of the rows below', 'Total hobbies,17\nChoir,12\nClay,5', 'Total hobbies'],
  ['the total of a section with one row', 'Hobbies\nChoir,12\nTotal hobbies,12', 'Total hobbies'],
  ['a monthly total', 'Choir,120,yearly\nClay,5,monthly\nTotal hobbies,15', 'Total hobbies'],
  ['a yearly total', 'Choir,120,yearly\nClay,5,monthly\nTotal hobbies,180', 'Total hobbies'],
  ['the total of a category', 'Choir,12,,Fun\nFlat,600\nClay,5,,Fun\nTotal Fun,17', 'Total Fun'],
  ['a total with dollars', 'Choir,12\nClay,5\nApp,$10\nTotal hobbies,25', 'Total hobbies'],
  ['income less costs', 'Grant,900\nFlat,600\nClay,50\nLeft to spend,250', 'Left to spend'],
  ['a last row with any name', 'Choir,12.50\nClay,5\nFlat,600\nEverything,617.50', 'Everything'],
])('%s is a sum', async (_, lines, expected) => {
  expect(await listSums(lines)).toEqual([expected]);
});

test.each([
  'Total Fitness,30\nChoir,12\nClay,5',
  'Choir,12\nClay,5\nTotal Fitness,30',
  'Choir,12,,Hobby\nTotal Fitness,30,,Fitness',
  'Choir,12\nClay,5\nMiete gesamt,900',
  'Net income,900\nChoir,12',
  'Choir,10\nClay,10\nLocker,20\nPilates,40',
])('%j has no sum', async (lines) => {
  expect(await listSums(lines)).toEqual([]);
});

test('an item with a sum word in its name is marked', async () => {
  const { rows } = await preview('Total Fitness,30,monthly');
  expect(rows[0].assumptions).toEqual(['notSum']);
});

test.each([
  ['Per year,204', ['Total', 'Per year']],
  ['Pilates,30', ['Total']],
])('below a sum, %s gives the sums %j', async (line, expected) => {
  expect(await listSums(`Choir,12\nClay,5\nTotal,17\n${line}`)).toEqual(expected);
});

test('the group rows of an outline are sums', async () => {
  const lines = 'Home,640\nFlat,600\nWater,40\nHobbies,17\nChoir,12\nClay,5';
  expect(await listSums(lines)).toEqual(['Home', 'Hobbies']);
});
