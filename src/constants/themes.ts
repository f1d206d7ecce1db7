import { blend, inkOn } from './colorMath';

type Scheme = 'light' | 'dark';

export const DEFAULT_THEME_ID = 'forest';

/** A theme is one accent colour for light and one for dark. */
export const ACCENTS = [
  { id: DEFAULT_THEME_ID, light: '#2E7D57', dark: '#6FCF9B', isPro: false },
  { id: 'lagoon', light: '#0B7470', dark: '#5AD1C8', isPro: false },
  { id: 'glacier', light: '#0E6F8E', dark: '#6CCBEA', isPro: false },
  { id: 'ocean', light: '#1763B8', dark: '#82B8FA', isPro: false },
  { id: 'indigo', light: '#4450B8', dark: '#A6AEFA', isPro: false },
  { id: 'lavender', light: '#7048B6', dark: '#C4A8F5', isPro: false },
  { id: 'plum', light: '#8E3A8C', dark: '#E2A0E0', isPro: false },
  { id: 'raspberry', light: '#B3286B', dark: '#F799C4', isPro: false },
  { id: 'brick', light: '#A9402C', dark: '#F5A08C', isPro: false },
  { id: 'amber', light: '#9C5800', dark: '#F5B861', isPro: false },
  { id: 'olive', light: '#5E7016', dark: '#BFD16B', isPro: false },
  { id: 'cocoa', light: '#76533F', dark: '#D6B39E', isPro: false },
  { id: 'slate', light: '#4A6177', dark: '#A9BFD4', isPro: false },
  { id: 'graphite', light: '#343A40', dark: '#DEE2E6', isPro: false },
  { id: 'midnight', light: '#1B2F6B', dark: '#B9CCFF', isPro: true },
  { id: 'gold', light: '#806600', dark: '#EBCF5C', isPro: true },
] as const;

/** An unknown id, as a file may hold, gives the default, and so does a Pro theme without Pro. */
export function accentOf(themeId: string, proOwned: boolean) {
  return ACCENTS.find(({ id, isPro }) => id === themeId && (proOwned || !isPro)) ?? ACCENTS[0];
}

const NEUTRALS = {
  light: {
    page: '#FFFFFF',
    panel: '#F8F9FA',
    card: '#FFFFFF',
    sheet: '#FFFFFF',
    divider: '#E9ECEF',
    outline: '#8A939B',
    text: '#212529',
    secondary: '#5F6870',
    income: '#1B7A36',
    expense: '#C62839',
    scrim: '#00000066',
  },
  dark: {
    page: '#121212',
    panel: '#282828',
    card: '#2D2D2D',
    sheet: '#1E1E1E',
    divider: '#404040',
    outline: '#7C848B',
    text: '#FFFFFF',
    secondary: '#ADB5BD',
    income: '#6BD88A',
    expense: '#FF8A94',
    scrim: '#000000A6',
  },
};

/** A translucent grey, which shows on light and dark backgrounds alike. */
export const RIPPLE_COLOR = '#80808040';

const SHADOWS = {
  card: '0 1px 3px #00000014',
  raised: '0 4px 10px #00000024',
};

export function buildTheme(accent: Record<Scheme, string>, scheme: Scheme) {
  const neutral = NEUTRALS[scheme];
  const primary = accent[scheme];
  const tint = (color: string) => blend(color, neutral.page, scheme === 'light' ? 0.07 : 0.14);
  return {
    scheme,
    shadows: SHADOWS,
    colors: {
      ...neutral,
      cardEdge: scheme === 'light' ? neutral.divider : neutral.card,
      primary,
      onPrimary: inkOn(primary),
      primaryTint: tint(primary),
      incomeTint: tint(neutral.income),
      expenseTint: tint(neutral.expense),
    },
  };
}

export type Theme = ReturnType<typeof buildTheme>;

/** The colours that text and icons can take. */
export type Tone = 'text' | 'secondary' | 'primary' | 'onPrimary' | 'income' | 'expense' | 'page';
