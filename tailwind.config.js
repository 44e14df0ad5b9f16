const {PALETTES} = require('./src/theme/palettes');

const colors = Object.fromEntries(
  Object.keys(PALETTES.dark).map(token => [token, `rgb(var(--color-${token}) / <alpha-value>)`]),
);

/**
 * These compose their values from about 50 CSS variables, which Tailwind would declare on every
 * element and a browser would resolve in every style calculation. Use `style` for them.
 */
const VARIABLE_BASED_PLUGINS = [
  'backdropFilter',
  'borderSpacing',
  'boxShadow',
  'contain',
  'filter',
  'fontVariantNumeric',
  'gradientColorStops',
  'ringWidth',
  'rotate',
  'scale',
  'scrollSnapType',
  'skew',
  'touchAction',
  'transform',
  'translate',
];

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: {relative: true, files: ['./App.tsx', './src/**/*.{ts,tsx}']},
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  corePlugins: Object.fromEntries(VARIABLE_BASED_PLUGINS.map(name => [name, false])),
  theme: {
    colors: {...colors, transparent: 'transparent', white: '#ffffff', black: '#000000'},
    extend: {borderRadius: {field: '16px', card: '24px', sheet: '32px'}},
  },
};
