/** A foreground and the fill behind it, with a contrast of at least 5.4:1. */
export interface Tint {
  foreground: string;
  fill: string;
}

/** The colours that members and shift types choose from. Red and green are kept for coverage. */
export const COLOUR_KEYS = [
  'blue',
  'teal',
  'olive',
  'amber',
  'orange',
  'rose',
  'violet',
  'slate',
] as const;

export type ColourKey = (typeof COLOUR_KEYS)[number];
export type TintKey = ColourKey | 'danger' | 'success' | 'warning' | 'neutral';

export interface Palette {
  background: string;
  surface: string;
  textPrimary: string;
  textSecondary: string;
  textPlaceholder: string;
  textAccent: string;
  outline: string;
  controlFill: string;
  primary: string;
  primaryContrast: string;
  actionButton: string;
  actionButtonContrast: string;
  switchThumb: string;
  scrim: string;
  floatingShadow: string;
  tints: Record<TintKey, Tint>;
}

const light: Palette = {
  background: '#EFEBE3',
  surface: '#FFF8EC',
  textPrimary: '#1A1A2E',
  textSecondary: '#5C544A',
  textPlaceholder: '#776E62',
  textAccent: '#7E5A32',
  outline: 'rgba(107, 66, 38, 0.16)',
  controlFill: 'rgba(107, 66, 38, 0.07)',
  primary: '#6B4226',
  primaryContrast: '#FFF8EC',
  actionButton: '#AD5436',
  actionButtonContrast: '#FFFFFF',
  switchThumb: '#FFFFFF',
  scrim: 'rgba(43, 28, 16, 0.45)',
  floatingShadow: '0 6px 18px rgba(107, 66, 38, 0.2)',
  tints: {
    neutral: { foreground: '#5C544A', fill: '#F5EBDE' },
    danger: { foreground: '#A8322B', fill: '#FBE3DE' },
    success: { foreground: '#35692F', fill: '#DFEDD5' },
    warning: { foreground: '#7A4A08', fill: '#FCEFC7' },
    blue: { foreground: '#35569A', fill: '#DEE7F6' },
    teal: { foreground: '#1B6466', fill: '#D6EBE7' },
    olive: { foreground: '#565F1E', fill: '#E7EACB' },
    amber: { foreground: '#7A5200', fill: '#FBE7B4' },
    orange: { foreground: '#8F4314', fill: '#FADFC6' },
    rose: { foreground: '#963B66', fill: '#F8DFE9' },
    violet: { foreground: '#54419A', fill: '#E4DEF5' },
    slate: { foreground: '#48525F', fill: '#E0E3E6' },
  },
};

const dark: Palette = {
  background: '#12151A',
  surface: '#231F1A',
  textPrimary: '#F0EDE8',
  textSecondary: '#B3ADA3',
  textPlaceholder: '#938D83',
  textAccent: '#CFAE80',
  outline: 'rgba(196, 162, 101, 0.18)',
  controlFill: 'rgba(196, 162, 101, 0.09)',
  primary: '#DDBB8A',
  primaryContrast: '#231F1A',
  actionButton: '#AD5436',
  actionButtonContrast: '#FFFFFF',
  switchThumb: '#B3ADA3',
  scrim: 'rgba(0, 0, 0, 0.6)',
  floatingShadow: '0 6px 18px rgba(20, 12, 4, 0.6)',
  tints: {
    neutral: { foreground: '#B3ADA3', fill: '#312B21' },
    danger: { foreground: '#F2968C', fill: '#47211E' },
    success: { foreground: '#9CCB8A', fill: '#22351F' },
    warning: { foreground: '#F3D489', fill: '#3D3013' },
    blue: { foreground: '#A5BDE6', fill: '#252F45' },
    teal: { foreground: '#8CCDC8', fill: '#1B3636' },
    olive: { foreground: '#C3CC88', fill: '#30341D' },
    amber: { foreground: '#EBC66F', fill: '#40331A' },
    orange: { foreground: '#F0AE7F', fill: '#452C1B' },
    rose: { foreground: '#EBABC7', fill: '#432634' },
    violet: { foreground: '#C0B3EA', fill: '#312B4B' },
    slate: { foreground: '#B7C0CC', fill: '#2C313A' },
  },
};

export const PALETTES = { light, dark };

/** The logo's sun and moon, which are the same in both schemes. */
export const LOGO_COLOURS = { sun: '#D98F32', moon: '#454C86', stars: '#FFF8EC' };

/** A toast stands out from the cards of both schemes. */
export const TOAST_COLOURS = { fill: '#5A3720', text: '#FFF8EC', action: '#F3D489' };
