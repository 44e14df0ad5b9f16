import {StyleSheet, View, type ViewProps} from 'react-native';
import type {Rect} from '../layout/rect';

/** Centres its children in a rect of the felt's layout. */
export function Slot({rect, style, ...viewProps}: ViewProps & {rect: Rect}) {
  return <View {...viewProps} style={[styles.slot, rect, style]} />;
}

const styles = StyleSheet.create({
  slot: {position: 'absolute', alignItems: 'center', justifyContent: 'center'},
});
