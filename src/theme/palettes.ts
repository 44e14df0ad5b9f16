export type ColorScheme = 'light' | 'dark';

const SHARED_COLORS = {
  accent: '#c2e26a',
  'on-accent': '#17191d',
  violet: '#8585f2',
  'violet-deep': '#4b48b5',
  felt: '#1f7a58',
  'felt-edge': '#0f4533',
  gold: '#f7c965',
};

const DARK_PALETTE = {
  ...SHARED_COLORS,
  backdrop: '#0c0d0f',
  ground: '#17191d',
  card: '#24272d',
  tonal: '#2e3239',
  line: '#343840',
  ink: '#ffffff',
  soft: '#a9adb4',
  link: '#b0b0ff',
  success: '#6fdca0',
  warning: '#f7c965',
  danger: '#ff9494',
};

export type ColorToken = keyof typeof DARK_PALETTE;
export type Palette = Record<ColorToken, string>;

const LIGHT_PALETTE: Palette = {
  ...SHARED_COLORS,
  backdrop: '#e1e3e8',
  ground: '#f3f4f6',
  card: '#ffffff',
  tonal: '#e9ebef',
  line: '#e1e3e8',
  ink: '#17191d',
  soft: '#585c64',
  link: '#4b48b5',
  success: '#0a663d',
  warning: '#7d4a00',
  danger: '#ab1f2b',
};

/** The source of every colour: tailwind.config.js makes a class name from each token. */
export const PALETTES: Record<ColorScheme, Palette> = {light: LIGHT_PALETTE, dark: DARK_PALETTE};

/** Backgrounds for initials, all light enough for `on-accent` text. */
export const AVATAR_COLORS = ['#f7c965', '#7dcdf7', '#eb9fc2', '#7fdcae', '#b9a5f5', '#f7a876'];

/** Playing cards look the same in both schemes. */
export const CARD_COLORS = {
  face: '#ffffff',
  edge: 'rgba(12, 13, 15, 0.35)',
  dimming: 'rgba(0, 0, 0, 0.4)',
  twoColorSuits: {s: '#17191d', h: '#d62839', d: '#d62839', c: '#17191d'},
  fourColorSuits: {s: '#17191d', h: '#d62839', d: '#1c5fe0', c: '#11833f'},
};
