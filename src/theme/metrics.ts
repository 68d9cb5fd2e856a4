export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;

export const RADII = { page: 3, tile: 12, control: 16, card: 20, sheet: 24, pill: 999 } as const;

export const SIZES = {
  gutter: 16,
  touchTarget: 44,
  control: 52,
  iconTile: 40,
  contentWidth: 720,
  wideContentWidth: 1100,
  /** The smallest window width that gets tablet layouts. */
  tabletWidth: 700,
} as const;

export const TYPOGRAPHY = {
  largeTitle: { fontSize: 28, fontWeight: '600', letterSpacing: -0.4 },
  title: { fontSize: 24, fontWeight: '600', letterSpacing: -0.3 },
  subtitle: { fontSize: 20, fontWeight: '600' },
  heading: { fontSize: 18, fontWeight: '600' },
  bodyStrong: { fontSize: 16, fontWeight: '600' },
  body: { fontSize: 16, fontWeight: '400', lineHeight: 23 },
  label: { fontSize: 14, fontWeight: '500' },
  labelStrong: { fontSize: 14, fontWeight: '600' },
  detail: { fontSize: 14, fontWeight: '400', lineHeight: 20 },
  caption: { fontSize: 12, fontWeight: '400' },
  captionStrong: { fontSize: 12, fontWeight: '600' },
} as const;

export type TextVariant = keyof typeof TYPOGRAPHY;

/** Caps system text scaling everywhere. */
export const MAX_FONT_SCALE = 2;

/** Caps system text scaling in bars and other controls that cannot grow or scroll. */
export const COMPACT_FONT_SCALE = 1.3;
