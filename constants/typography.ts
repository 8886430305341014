import type { TextStyle } from 'react-native';

export const FONT_FAMILY = {
  serif: 'DMSerifDisplay_400Regular',
  script: 'Caveat_600SemiBold',
} as const;

export const TEXT_STYLES = {
  display: { fontFamily: FONT_FAMILY.serif, fontSize: 42, lineHeight: 50 },
  screenTitle: { fontFamily: FONT_FAMILY.serif, fontSize: 28, lineHeight: 34 },
  sheetTitle: { fontFamily: FONT_FAMILY.serif, fontSize: 22, lineHeight: 28 },
  cardTitle: { fontFamily: FONT_FAMILY.serif, fontSize: 19, lineHeight: 24 },
  // The script's last glyph leans out of its box, and Android clips it without the padding.
  script: { fontFamily: FONT_FAMILY.script, fontSize: 19, lineHeight: 24, paddingRight: 4 },
  tabLabel: { fontFamily: FONT_FAMILY.script, fontSize: 15, lineHeight: 18, paddingHorizontal: 2 },
  body: { fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  secondary: { fontSize: 13, lineHeight: 18 },
  secondaryStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  label: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  caption: { fontSize: 11, lineHeight: 14 },
  chip: { fontSize: 11, lineHeight: 14, fontWeight: '700' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** Android's largest text size. iOS goes past 3, where a row holds less than one word. */
export const MAX_FONT_SCALE = 2;

/** Caps the system's text size inside fixed geometry, such as the month grid and the tab bar. */
export const COMPACT_FONT_SCALE = 1.3;
