import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Avatar} from '../../../components/Avatar';
import {PALETTES} from '../../../theme/palettes';

interface SeatAvatarProps {
  size: number;
  name: string;
  photoUrl: string | null;
  isInactive: boolean;
}

export const SeatAvatar = memo(function SeatAvatarView({
  size,
  name,
  photoUrl,
  isInactive,
}: SeatAvatarProps) {
  return (
    <>
      <Avatar name={name} photoUrl={photoUrl} size={size} style={styles.avatar} />
      {isInactive && (
        <View cssInterop={false} style={[styles.dimming, {width: size, height: size}]} />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  avatar: {boxShadow: `0 0 0 2px ${PALETTES.dark.ground}`},
  dimming: {
    position: 'absolute',
    top: 0,
    borderRadius: 999,
    backgroundColor: PALETTES.dark.ground,
    opacity: 0.6,
  },
});
