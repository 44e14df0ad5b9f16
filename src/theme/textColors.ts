import {StyleSheet} from 'react-native';
import {PALETTES, type Palette} from './palettes';

function createColorStyles(palette: Palette) {
  const entries = Object.entries(palette).map(([token, color]) => [token, {color}] as const);
  return StyleSheet.create(Object.fromEntries(entries));
}

/** By scheme and colour token. Unlike an inline style, these are compiled only once. */
export const TEXT_COLOR_STYLES = {
  light: createColorStyles(PALETTES.light),
  dark: createColorStyles(PALETTES.dark),
};
