import {StyleSheet, View, type ViewProps} from 'react-native';
import type {Rect} from '../layout/rect';

/** Centres its children in a rect of the felt's layout. It takes no `className`. */
export function Slot({rect, style, ...viewProps}: ViewProps & {rect: Rect}) {
  return <View cssInterop={false} {...viewProps} style={[styles.slot, rect, style]} />;
}

const styles = StyleSheet.create({
  slot: {position: 'absolute', alignItems: 'center', justifyContent: 'center'},
});
