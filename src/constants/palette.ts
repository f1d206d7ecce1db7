/** The colours offered for categories and people. */
export const PALETTE = {
  orange: '#FF6B35',
  turquoise: '#4ECDC4',
  blue: '#45B7D1',
  sage: '#96CEB4',
  cream: '#FFEAA7',
  pink: '#DDA0DD',
  mint: '#98D8C8',
  yellow: '#F7DC6F',
  purple: '#BB8FCE',
  sky: '#85C1E9',
  apricot: '#F8C471',
  green: '#82E0AA',
} as const;

export const PALETTE_NAMES = Object.keys(PALETTE) as (keyof typeof PALETTE)[];

export const UNCATEGORISED_COLOR = '#ADB5BD';

/** What is drawn on a colour that the user chose. */
export const INK = { dark: '#121212', light: '#FFFFFF' } as const;
