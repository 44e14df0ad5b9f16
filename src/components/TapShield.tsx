import {memo} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';

/** Android passes touches through a disabled view, so the cover itself is not disabled. */
const Cover = memo(function CoverView({isActive}: {isActive: boolean}) {
  return (
    <View
      collapsable={false}
      pointerEvents={isActive ? 'auto' : 'none'}
      style={StyleSheet.absoluteFill}
    />
  );
});

/**
 * Covers its children while `isActive`, so that no touch reaches them. Disabling them instead would
 * re-render and restyle each of them twice.
 */
export function TapShield({isActive, children, ...viewProps}: ViewProps & {isActive: boolean}) {
  return (
    <View {...viewProps} aria-disabled={isActive} collapsable={false}>
      {children}
      <Cover isActive={isActive} />
    </View>
  );
}
