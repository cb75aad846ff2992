// JSON, so that the app's build configuration can read the colours too.
import colors from './colors.json';

export { colors };

export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

// No other token may share a colour's name: Tamagui looks among the colours first.
export const radius = { small: 6, control: 9, panel: 12, sheet: 20, pill: 999 };

export const size = { target: 44, control: 48, thumbnail: 60, dialog: 440, column: 680, wide: 1080 };

export const fontSize = { caption: 12, small: 14, body: 16, heading: 20, title: 24 };

export const lineHeight = { caption: 16, small: 20, body: 22, heading: 26, title: 30 };

export const BAR_TEXT_GROWTH = 1.4;

export type ColorName = keyof typeof colors;

/** A text colour with the tint that it stays readable on. */
export const tones = {
  neutral: { text: 'muted', tint: 'pressed' },
  info: { text: 'infoText', tint: 'infoSoft' },
  success: { text: 'brandText', tint: 'brandSoft' },
  warning: { text: 'accentText', tint: 'accentSoft' },
  danger: { text: 'danger', tint: 'dangerSoft' },
} as const satisfies Record<string, { text: ColorName; tint: ColorName }>;

export type Tone = keyof typeof tones;
