import {StyleSheet, View, type ViewProps} from 'react-native';
import {Text} from '../../../components/Text';
import {FIXED_HEIGHT_TEXT_PROPS} from '../../../theme/fonts';
import {ACTION_ROW_HEIGHT, CONTROL_ROW_HEIGHT} from '../layout/controlsLayout';

export function OptionRow({style, ...viewProps}: ViewProps) {
  return <View cssInterop={false} {...viewProps} style={[styles.optionRow, style]} />;
}

/** The bottom row, under the thumb. */
export function ActionRow(viewProps: ViewProps) {
  return <View cssInterop={false} {...viewProps} style={styles.actionRow} />;
}

export function ControlMessage({message}: {message: string}) {
  return (
    <Text
      variant="detail"
      color="soft"
      numberOfLines={2}
      {...FIXED_HEIGHT_TEXT_PROPS}
      style={styles.message}>
      {message}
    </Text>
  );
}

const styles = StyleSheet.create({
  optionRow: {flexDirection: 'row', gap: 5, height: CONTROL_ROW_HEIGHT},
  actionRow: {flexDirection: 'row', gap: 8, height: ACTION_ROW_HEIGHT},
  // The padding matches a button's border, so that a message takes the same share of a row.
  message: {flex: 1, alignSelf: 'center', paddingHorizontal: 1, textAlign: 'center'},
});
