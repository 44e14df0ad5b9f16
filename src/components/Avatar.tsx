import {memo} from 'react';
import {Image, View, type StyleProp, type ViewStyle} from 'react-native';
import {resolveImageUrl} from '../services/apiClient';
import {AVATAR_COLORS} from '../theme/palettes';
import {Text} from './Text';

interface AvatarProps {
  name: string;
  photoUrl?: string | null;
  size?: number;
  style?: StyleProp<ViewStyle>;
}

function pickColor(characters: string[]): string | undefined {
  const hash = characters.reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_COLORS[hash % AVATAR_COLORS.length];
}

/** A person's photo. The initial underneath shows while it loads, or if there is none. */
export const Avatar = memo(function AvatarView({name, photoUrl, size = 44, style}: AvatarProps) {
  const characters = Array.from(name.trim());
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full"
      style={[{width: size, height: size, backgroundColor: pickColor(characters)}, style]}>
      <Text
        weight="bold"
        color="on-accent"
        allowFontScaling={false}
        style={{fontSize: size * 0.4, lineHeight: size * 0.6}}>
        {characters[0]?.toUpperCase()}
      </Text>
      {!!photoUrl && (
        <Image source={{uri: resolveImageUrl(photoUrl)}} className="absolute inset-0" />
      )}
    </View>
  );
});
