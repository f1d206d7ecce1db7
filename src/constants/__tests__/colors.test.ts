import * as fc from 'fast-check';

import {
  contrast,
  inkOn,
  leastLikeColor,
  measureColorDistance,
  needsOutline,
  parseHex,
  toHex,
} from '../colorMath';
import { hexToHsl, hslToHex } from '../hsl';
import { PALETTE, UNCATEGORISED_COLOR } from '../palette';
import { accentOf, ACCENTS, buildTheme } from '../themes';

const anyColor = fc.tuple(fc.nat(255), fc.nat(255), fc.nat(255)).map(toHex);

test('contrast is that of WCAG', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#FFFFFF', '#767676')).toBeCloseTo(4.54);
});

test('there are 14 themes, and 2 more with Pro', () => {
  expect([false, true].map((pro) => ACCENTS.filter(({ isPro }) => isPro === pro).length)).toEqual([
    14, 2,
  ]);
  expect([
    accentOf('gold', true).id,
    accentOf('gold', false).id,
    accentOf('unknown', true).id,
  ]).toEqual(['gold', 'forest', 'forest']);
});

describe.each(['light', 'dark'])('in %s', (scheme) => {
  test.each(ACCENTS)('all text of the $id theme has a contrast of 4.5', (accent) => {
    const { colors } = buildTheme(accent, scheme);
    const pairs = [
      ...['text', 'secondary', 'primary', 'income', 'expense'].flatMap((ink) =>
        ['page', 'panel', 'card', 'sheet'].map((ground) => [ink, ground]),
      ),
      ...['primary', 'income', 'expense'].flatMap((tone) =>
        [tone, 'text', 'secondary'].map((ink) => [ink, `${tone}Tint`]),
      ),
      ['onPrimary', 'primary'],
      ['text', 'divider'],
      ['secondary', 'divider'],
    ];
    expect(pairs.filter(([ink, ground]) => contrast(colors[ink], colors[ground]) < 4.5)).toEqual(
      [],
    );
  });

  test('a colour that melts into the card gets an outline that does not', () => {
    const { card, outline } = buildTheme(ACCENTS[0], scheme).colors;
    expect(needsOutline(scheme === 'light' ? '#FFFFFF' : '#050505', card)).toBe(true);
    expect(needsOutline(PALETTE.orange, card)).toBe(false);
    expect(contrast(outline, card)).toBeGreaterThan(3);
  });
});

test('an icon is readable on any colour, and the mixer can make that colour', () => {
  fc.assert(
    fc.property(anyColor, (color) => {
      expect(contrast(inkOn(color), color)).toBeGreaterThan(4);
      expect(hslToHex(hexToHsl(color))).toBe(color);
    }),
    { numRuns: 500 },
  );
});

test('hex codes are read as people type them', () => {
  expect([' #a1b2c3 ', 'A1B2C3', 'f0a', '#12345', 'red'].map(parseHex)).toEqual([
    '#A1B2C3',
    '#A1B2C3',
    '#FF00AA',
    undefined,
    undefined,
  ]);
});

test('a new category gets the colour least like those in use', () => {
  expect(leastLikeColor(Object.values(PALETTE).filter((color) => color !== PALETTE.pink))).toBe(
    PALETTE.pink,
  );
});

test('the colour distance from black to white is 1', () => {
  expect(measureColorDistance('#000000', '#FFFFFF')).toBeCloseTo(1);
});

test("the twelve palette colours and Uncategorised's are at least 0.1 apart", () => {
  const colors = [...Object.values(PALETTE), UNCATEGORISED_COLOR];
  const pairs = colors.flatMap((color, index) =>
    colors.slice(0, index).map((other) => [color, other]),
  );
  expect(colors).toHaveLength(13);
  expect(pairs.filter(([color, other]) => measureColorDistance(color, other) < 0.1)).toEqual([]);
});
