export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 } as const;
export type Space = keyof typeof space;

export const radius = { field: 8, card: 12, raised: 16, sheet: 20, pill: 999 } as const;

export const size = {
  target: 44,
  field: 48,
  disc: 40,
  row: 56,
  rowDisc: 36,
  bar: 56,
  tabBar: 60,
  addButton: 48,
  plot: 132,
} as const;

/** In milliseconds. */
export const duration = { fade: 150, slide: 240 } as const;

const font = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

/** iOS scales text up to 3.57 times, at which no amount fits on a line. WCAG asks for 2. */
export const MAX_FONT_SCALE = 2;
/** For titles that do not scroll. */
export const MAX_TITLE_FONT_SCALE = 1.4;

export const textStyles = {
  hero: { fontFamily: font.bold, fontSize: 34, lineHeight: 42 },
  display: { fontFamily: font.bold, fontSize: 28, lineHeight: 34 },
  figure: { fontFamily: font.bold, fontSize: 24, lineHeight: 30 },
  title: { fontFamily: font.semibold, fontSize: 20, lineHeight: 26 },
  heading: { fontFamily: font.bold, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: font.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: font.regular, fontSize: 16, lineHeight: 22 },
  row: { fontFamily: font.semibold, fontSize: 15, lineHeight: 20 },
  rowMuted: { fontFamily: font.regular, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: font.semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: font.regular, fontSize: 14, lineHeight: 20 },
  tag: { fontFamily: font.semibold, fontSize: 12, lineHeight: 16 },
  small: { fontFamily: font.regular, fontSize: 12, lineHeight: 17 },
} as const;
export type TextVariant = keyof typeof textStyles;
