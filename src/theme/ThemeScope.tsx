import {vars} from 'nativewind';
import {createContext, useContext} from 'react';
import {View, type ViewProps} from 'react-native';
import {PALETTES, type ColorScheme, type Palette} from './palettes';

function convertHexToChannels(hex: string): string {
  return [1, 3, 5].map(start => parseInt(hex.slice(start, start + 2), 16)).join(' ');
}

function createVariables(palette: Palette) {
  const entries = Object.entries(palette).map(([token, hex]) => [
    `--color-${token}`,
    convertHexToChannels(hex),
  ]);
  return vars(Object.fromEntries(entries));
}

const VARIABLES = {light: createVariables(PALETTES.light), dark: createVariables(PALETTES.dark)};

const SchemeContext = createContext<ColorScheme>('dark');

/** There is no `style`: on phones each new style object would re-render every descendant. */
type ThemeScopeProps = Omit<ViewProps, 'style'> & {scheme: ColorScheme};

/** A view whose descendants, and the sheets and dialogs that they open, use `scheme`. */
export function ThemeScope({scheme, ...viewProps}: ThemeScopeProps) {
  return (
    <SchemeContext.Provider value={scheme}>
      <View {...viewProps} style={VARIABLES[scheme]} />
    </SchemeContext.Provider>
  );
}

/** The current scheme and its colours, for props that take no class name. */
export function useTheme(): {scheme: ColorScheme; colors: Palette} {
  const scheme = useContext(SchemeContext);
  return {scheme, colors: PALETTES[scheme]};
}
