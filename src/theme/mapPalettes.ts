import type {ColorScheme} from './palettes';

const LIGHT_MAP_PALETTE = {
  water: '#bcdbee',
  land: '#e9ede4',
  builtUp: '#f8f4ec',
  road: '#ffffff',
  border: '#aab0bd',
  label: '#585c64',
  majorLabel: '#24272d',
  countryLabel: '#5a58a8',
};

export type MapPalette = typeof LIGHT_MAP_PALETTE;

const DARK_MAP_PALETTE: MapPalette = {
  water: '#101d2e',
  land: '#2a2e36',
  builtUp: '#3a3c4d',
  road: '#454a57',
  border: '#626878',
  label: '#b4b8c2',
  majorLabel: '#eceef2',
  countryLabel: '#a5a5e8',
};

/** The colours of both the phone map and the browser map. */
export const MAP_PALETTES: Record<ColorScheme, MapPalette> = {
  light: LIGHT_MAP_PALETTE,
  dark: DARK_MAP_PALETTE,
};
