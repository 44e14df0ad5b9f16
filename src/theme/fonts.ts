import {Platform, StyleSheet} from 'react-native';

/** A browser would fall back to a serif font, while Poppins loads and for scripts that it lacks. */
function createFontStyle(family: string) {
  return {fontFamily: Platform.select({web: `${family}, sans-serif`, default: family})};
}

/** Each weight of Poppins is its own family. */
export const FONT_STYLES = StyleSheet.create({
  regular: createFontStyle('Poppins-Regular'),
  medium: createFontStyle('Poppins-Medium'),
  semibold: createFontStyle('Poppins-SemiBold'),
  bold: createFontStyle('Poppins-Bold'),
});

export type FontWeight = keyof typeof FONT_STYLES;

/** On iOS, SVG text takes the family's face for `fontWeight`, whichever face `fontFamily` names. */
export const SVG_BOLD_FONT = {fontFamily: 'Poppins-Bold', fontWeight: 'bold'};

/**
 * Limits the system's font scale for text in a box of fixed height. Android scales `lineHeight`
 * past `maxFontSizeMultiplier`, so the text does not scale there.
 */
export const FIXED_HEIGHT_TEXT_PROPS = {
  allowFontScaling: Platform.OS !== 'android',
  maxFontSizeMultiplier: 1.15,
};
