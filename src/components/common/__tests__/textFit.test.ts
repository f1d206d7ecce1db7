import { chooseRowLayout, findMaxAmountScale, listOverlongWords } from '../textFit';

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

test('beside a checkbox on a narrow screen, aligned amounts get a line of their own', () => {
  const texts = { title: 'Gas', value: '€9.00', hasFullWidthLines: true };
  expect(chooseRowLayout(texts, NARROW - 44, 1).valuePosition).toBe('ownLine');
});

test('at double text size even a short amount gets a line of its own', () => {
  expect(chooseRowLayout({ title: 'Gym', value: '€9.00' }, WIDE, 2).valuePosition).toBe('ownLine');
});

test('a long word moves the amount below the title', () => {
  expect(chooseRowLayout({ title: 'Haftpflichtversicherung', value }, NARROW, 1)).toEqual({
    valuePosition: 'belowTitle',
    titleWidth: NARROW,
  });
});

test('only a word that is wider than its line is listed for hyphenation', () => {
  const text = 'Monatlicher Wohngebäudeversicherungsbeitrag';
  expect(listOverlongWords(text, 'row', NARROW)).toEqual(['Wohngebäudeversicherungsbeitrag']);
});

test('an amount is never listed for hyphenation', () => {
  expect(listOverlongWords('CHF 123’456’789.00', 'row', 40)).toEqual([]);
});

test('an amount is enlarged only until it fills its line', () => {
  expect(findMaxAmountScale('+999.999.999,99\u00A0€', 'row', NARROW)).toBeCloseTo(1.4, 1);
});

test('an amount is never set smaller than at the default text size', () => {
  expect(findMaxAmountScale('€999,999,999.99', 'row', 40)).toBe(1);
});

test('an account number does not limit the size of its text', () => {
  expect(findMaxAmountScale('Pay to XX00123456781234567890', 'body', NARROW)).toBe(Infinity);
});
