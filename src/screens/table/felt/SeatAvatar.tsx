import isEqual from 'fast-deep-equal';
import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {Avatar} from '../../../components/Avatar';
import {PALETTES} from '../../../theme/palettes';
import type {Rect} from '../layout/rect';
import {Slot} from './Slot';

interface SeatAvatarProps {
  rect: Rect;
  name: string;
  photoUrl: string | null;
  isInactive: boolean;
}

const AvatarFrame = memo(function AvatarFrameView(rect: Rect) {
  return <Slot rect={rect} style={styles.frame} />;
});

export const SeatAvatar = memo(function SeatAvatarView({
  rect,
  name,
  photoUrl,
  isInactive,
}: SeatAvatarProps) {
  return (
    <>
      <AvatarFrame {...rect} />
      <Avatar
        name={name}
        photoUrl={photoUrl}
        size={rect.width}
        style={[styles.avatar, rect, isInactive && styles.inactive]}
      />
    </>
  );
}, isEqual);

const styles = StyleSheet.create({
  frame: {
    borderRadius: 999,
    backgroundColor: PALETTES.dark.ground,
    boxShadow: `0 0 0 2px ${PALETTES.dark.ground}`,
  },
  avatar: {position: 'absolute'},
  inactive: {opacity: 0.4},
});
