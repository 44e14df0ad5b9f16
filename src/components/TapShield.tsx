import {StyleSheet, View, type ViewProps} from 'react-native';

/**
 * Covers its children while `isActive`, so that no touch reaches them. Disabling them instead would
 * re-render and restyle each of them twice.
 */
export function TapShield({isActive, children, ...viewProps}: ViewProps & {isActive: boolean}) {
  return (
    <View {...viewProps} aria-disabled={isActive} collapsable={false}>
      {children}
      {/* Android passes touches through a disabled view, so the cover itself is not disabled. */}
      <View
        collapsable={false}
        pointerEvents={isActive ? 'auto' : 'none'}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
