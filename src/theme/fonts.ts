import {Platform} from 'react-native';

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
