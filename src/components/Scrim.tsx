import {Pressable} from 'react-native';

/** Dims what is behind a sheet or a dialog. Screen readers use the overlay's own buttons. */
export function Scrim({onPress}: {onPress: () => void}) {
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPress={() => onPress()}
      className="absolute inset-0 bg-black/60"
    />
  );
}
