/** The colours offered for categories and people. They differ in lightness as well as in hue. */
export const PALETTE = {
  red: '#C9304E',
  orange: '#FF6B35',
  yellow: '#F9BE3F',
  lime: '#AADC5F',
  green: '#3DA85F',
  turquoise: '#35CDC0',
  sky: '#9CD2FF',
  blue: '#4193E8',
  indigo: '#5152B8',
  purple: '#B274DB',
  pink: '#FA96C0',
  brown: '#94684A',
} as const;

export const PALETTE_NAMES = Object.keys(PALETTE) as (keyof typeof PALETTE)[];

export const UNCATEGORISED_COLOR = '#ADB5BD';

/** What is drawn on a colour that the user chose. */
export const INK = { dark: '#121212', light: '#FFFFFF' } as const;
