/** The result card and the tiles look the same in both color schemes. */
const SHARED_COLORS = {
  resultBackground: '#12503D',
  resultFooter: '#0E4031',
  resultTrack: '#316655',
  resultText: '#FFFDF7',
  resultMuted: '#B9D6C9',
  resultAccent: '#F2C869',
  resultAccentMuted: '#77864F',
  resultDanger: '#FFB4A6',
  resultNeutral: '#6A9585',
  onResultAccent: '#16211D',
  tileFace: '#FFFCF2',
  tileOutline: '#DDD6C4',
  tileEdge: '#D9A441',
  tileText: '#16211D',
};

const LIGHT_COLORS = {
  ...SHARED_COLORS,
  background: '#F4F0E6',
  surface: '#FFFDF7',
  surfaceVariant: '#E9E3D4',
  surfaceRaised: '#FFFDF7',
  border: '#DDD6C4',
  text: '#16211D',
  textMuted: '#5C6862',
  primary: '#146C4E',
  onPrimary: '#FFFDF7',
  primaryContainer: '#DDEDE3',
  danger: '#B22F1B',
  onDanger: '#FFFDF7',
  dangerContainer: '#FBE4DE',
  warning: '#7A5200',
  warningContainer: '#FAEDCB',
  inverseSurface: '#16211D',
  inverseText: '#EEF2EC',
  inversePrimary: '#5FD0A3',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  ...SHARED_COLORS,
  background: '#0C1411',
  surface: '#17221E',
  surfaceVariant: '#22302B',
  surfaceRaised: '#3A4C45',
  border: '#2C3B35',
  text: '#EEF2EC',
  textMuted: '#9AABA3',
  primary: '#5FD0A3',
  onPrimary: '#07231A',
  primaryContainer: '#173A2E',
  danger: '#FF9A88',
  onDanger: '#2B0B06',
  dangerContainer: '#42201B',
  warning: '#F2C869',
  warningContainer: '#3A2F14',
  inverseSurface: '#EEF2EC',
  inverseText: '#16211D',
  inversePrimary: '#146C4E',
};

export const COLOR_SCHEMES = { light: LIGHT_COLORS, dark: DARK_COLORS };
export type ColorScheme = keyof typeof COLOR_SCHEMES;

/** Background and text color pairs for buttons, tags and notices. */
export const TONES = {
  primary: { background: 'primary', text: 'onPrimary' },
  secondary: { background: 'primaryContainer', text: 'primary' },
  neutral: { background: 'surfaceVariant', text: 'text' },
  muted: { background: 'surfaceVariant', text: 'textMuted' },
  warning: { background: 'warningContainer', text: 'warning' },
  danger: { background: 'dangerContainer', text: 'danger' },
  destructive: { background: 'danger', text: 'onDanger' },
  resultAccent: { background: 'resultAccent', text: 'onResultAccent' },
  resultDanger: { background: 'resultDanger', text: 'onResultAccent' },
  resultMuted: { background: 'resultMuted', text: 'onResultAccent' },
} as const satisfies Record<string, { background: ColorName; text: ColorName }>;
export type Tone = keyof typeof TONES;

export const FONT_FAMILY = 'Manrope';
export const FONT_WEIGHTS = { medium: '500', semibold: '600', bold: '800' } as const;

export const TEXT_SIZES = {
  display: { fontSize: 56, lineHeight: 64, letterSpacing: -1.5 },
  title: { fontSize: 30, lineHeight: 40, letterSpacing: -0.5 },
  numeral: { fontSize: 26, lineHeight: 34 },
  headline: { fontSize: 22, lineHeight: 29 },
  subtitle: { fontSize: 18, lineHeight: 24 },
  body: { fontSize: 15, lineHeight: 21 },
  label: { fontSize: 13, lineHeight: 18 },
  caption: { fontSize: 12, lineHeight: 16 },
  footnote: { fontSize: 11, lineHeight: 15 },
};

export const RADII = { resultCard: 24, card: 18, control: 14, pill: 999 };
export const GAP = 8;
export const SCREEN_PADDING = 14;
export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 520;

/** Reanimated skips timing and layout animations by itself while Reduce Motion is on. */
export const ANIMATION_TIMING = { duration: 200 };

/** Full width on a phone, a centered column on a tablet. */
export const CONTENT_COLUMN_STYLE = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
} as const;
