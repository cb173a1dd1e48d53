import type {TextStyle} from 'react-native';

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  pageMargin: 16,
  cardGap: 12,
} as const;

export const radius = {
  sheet: 24,
  card: 20,
  button: 16,
  field: 14,
  tile: 12,
  tag: 6,
  pill: 999,
} as const;

export const size = {
  touchTarget: 44,
  button: 52,
  field: 50,
  chip: 36,
  row: 56,
  tile: 36,
  bar: 8,
} as const;

export const shadow = {
  card: '0 2px 10px rgba(10, 11, 60, 0.05)',
  raised: '0 6px 14px rgba(5, 6, 40, 0.22)',
} as const;

export const durationMs = {short: 160, medium: 240} as const;

export const opacity = {pressed: 0.6, disabled: 0.4} as const;

export const typography = {
  hero: {fontSize: 44, lineHeight: 50, fontWeight: '700', letterSpacing: -0.8},
  display: {
    fontSize: 32,
    lineHeight: 40,
    fontWeight: '700',
    letterSpacing: -0.6,
  },
  title: {fontSize: 30, lineHeight: 36, fontWeight: '700', letterSpacing: -0.6},
  figure: {
    fontSize: 24,
    lineHeight: 30,
    fontWeight: '700',
    letterSpacing: -0.3,
  },
  heading: {
    fontSize: 20,
    lineHeight: 26,
    fontWeight: '700',
    letterSpacing: -0.2,
  },
  subheading: {fontSize: 18, lineHeight: 24, fontWeight: '700'},
  button: {fontSize: 16, lineHeight: 21, fontWeight: '700'},
  rowTitle: {fontSize: 16, lineHeight: 21, fontWeight: '500'},
  body: {fontSize: 15, lineHeight: 20, fontWeight: '400'},
  label: {fontSize: 14, lineHeight: 19, fontWeight: '500'},
  labelBold: {fontSize: 14, lineHeight: 19, fontWeight: '700'},
  caption: {fontSize: 13, lineHeight: 18, fontWeight: '400'},
  captionBold: {fontSize: 13, lineHeight: 18, fontWeight: '700'},
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  footnote: {fontSize: 12, lineHeight: 16, fontWeight: '500'},
  micro: {fontSize: 11, lineHeight: 14, fontWeight: '500'},
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Large text scales less, so that at 200% a title still fits without breaking mid-word. */
export function getMaxFontScale(variant: TextVariant): number {
  const {fontSize} = typography[variant];
  if (fontSize >= typography.figure.fontSize) {
    return 1.2;
  }
  return fontSize >= typography.subheading.fontSize ? 1.5 : 2;
}
