export const colors = {
  brand: '#04BF7B',
  brandPressed: '#049A63',
  brandText: '#037A4F',
  brandSoft: '#E3F7EF',
  accent: '#FFA500',
  accentPressed: '#E08F00',
  accentText: '#855000',
  accentSoft: '#FFF2D9',
  danger: '#C62828',
  dangerPressed: '#9E1F1F',
  dangerSoft: '#FCEBEB',
  infoText: '#33445C',
  infoSoft: '#E4EAF3',
  ink: '#111111',
  inkPressed: '#3A3A3A',
  muted: '#666666',
  page: '#F0F2F6',
  card: '#FFFFFF',
  pressed: '#E8EBF0',
  line: '#E1E4EA',
  /** The edge of a control: 3:1 on both card and page. */
  outline: '#838995',
  scrim: 'rgba(17, 17, 17, 0.5)',
  shadow: 'rgba(17, 17, 17, 0.2)',
};

export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radius = { small: 6, control: 9, card: 12, sheet: 20, pill: 999 };

export const size = { target: 44, control: 48, thumbnail: 60, dialog: 440, column: 680, wide: 1080 };

export const fontSize = { caption: 12, small: 14, body: 16, heading: 20, title: 24 };

export const lineHeight = { caption: 16, small: 20, body: 22, heading: 26, title: 30 };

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
