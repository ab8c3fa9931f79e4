import type { TextStyle } from 'react-native';

export const spacing = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 24, xl: 32, xxl: 48, screenMargin: 20 } as const;

export const radii = { sm: 8, md: 12, lg: 16, xl: 24, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  control: 52,
  header: 64,
  maxFormWidth: 640,
  sideBarWidth: 232,
} as const;

export const iconSizes = { sm: 16, md: 20, lg: 24, xl: 36 } as const;

export const durations = { press: 120, entrance: 220, scoreChange: 320 } as const;

export const floatingShadow = '0 8px 24px rgba(0, 0, 0, 0.3)';

export const typography = {
  // The right padding keeps Android from clipping the overhang of the last italic letter.
  display: {
    fontFamily: 'BarlowCondensed_800ExtraBold_Italic',
    fontSize: 52,
    lineHeight: 62,
    textTransform: 'uppercase',
    paddingRight: 5,
  },
  screenTitle: {
    fontFamily: 'BarlowCondensed_800ExtraBold_Italic',
    fontSize: 30,
    lineHeight: 36,
    textTransform: 'uppercase',
    paddingRight: 3,
  },
  cardTitle: {
    fontFamily: 'BarlowCondensed_800ExtraBold_Italic',
    fontSize: 22,
    lineHeight: 27,
    textTransform: 'uppercase',
    paddingRight: 2,
  },
  score: { fontFamily: 'BarlowCondensed_800ExtraBold', fontSize: 24, lineHeight: 29, fontVariant: ['tabular-nums'] },
  button: {
    fontFamily: 'BarlowCondensed_700Bold',
    fontSize: 19,
    lineHeight: 23,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  body: { fontFamily: 'Inter_400Regular', fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: 'Inter_600SemiBold', fontSize: 15, lineHeight: 22 },
  control: { fontFamily: 'Inter_600SemiBold', fontSize: 13.5, lineHeight: 18 },
  caption: { fontFamily: 'Inter_400Regular', fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: 'Inter_600SemiBold', fontSize: 12, lineHeight: 16 },
  footnote: { fontFamily: 'Inter_400Regular', fontSize: 11, lineHeight: 14 },
  toolLabel: { fontFamily: 'Inter_600SemiBold', fontSize: 11, lineHeight: 14, letterSpacing: -0.2 },
  sectionLabel: {
    fontFamily: 'Inter_600SemiBold',
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1.1,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
