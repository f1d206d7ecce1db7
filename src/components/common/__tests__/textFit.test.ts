import { chooseRowLayout } from '../textFit';

/** The width left for the texts of a row with a disc, on screens of 320 and 390 points. */
const NARROW = 206;
const WIDE = 276;
const value = 'CHF 1’234.00';

test('an amount gets a column of its own where there is room', () => {
  expect(chooseRowLayout({ title: 'Miete', value }, WIDE, 1).valuePosition).toBe('ownColumn');
});

test('on a narrow screen the amount shares the first line, which frees the second', () => {
  expect(chooseRowLayout({ title: 'Miete', value }, NARROW, 1).valuePosition).toBe('besideTitle');
});

test('on a narrow screen a short amount lines up with long ones', () => {
  const texts = { title: 'Miete', value: '€9.00' };
  expect(chooseRowLayout(texts, NARROW, 1).valuePosition).toBe('besideTitle');
});

test('at double text size even a short amount gets a line of its own', () => {
  expect(chooseRowLayout({ title: 'Gym', value: '€9.00' }, WIDE, 2).valuePosition).toBe('ownLine');
});

test('a long word moves the amount below the title', () => {
  expect(chooseRowLayout({ title: 'Haftpflichtversicherung', value }, NARROW, 1)).toEqual({
    valuePosition: 'belowTitle',
    titleLineCount: 2,
  });
});

test('a title grows only until its longest word fills the row', () => {
  const layout = chooseRowLayout({ title: 'Haftpflichtversicherung', value }, WIDE, 2);
  expect(layout.maxTitleFontScale).toBeCloseTo(1.5, 1);
});

test('a word that is wider than the row at the default size is truncated', () => {
  const title = 'Wohngebäudeversicherungsbeitrag';
  expect(chooseRowLayout({ title, value }, NARROW, 1).titleLineCount).toBe(1);
});
