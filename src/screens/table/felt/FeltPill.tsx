import {StyleSheet} from 'react-native';
import {FeltText, type FeltTextProps} from './FeltText';

interface FeltPillProps extends FeltTextProps {
  height: number;
  backgroundColor: string;
}

/** One line of text on a rounded background. */
export function FeltPill({height, backgroundColor, ...textProps}: FeltPillProps) {
  return (
    <FeltText
      {...textProps}
      style={[styles.pill, {lineHeight: height, paddingHorizontal: height * 0.36, backgroundColor}]}
    />
  );
}

const styles = StyleSheet.create({
  pill: {maxWidth: '100%', borderRadius: 999, overflow: 'hidden'},
});
