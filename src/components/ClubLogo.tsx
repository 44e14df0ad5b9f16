import {memo, useId} from 'react';
import {Image, View} from 'react-native';
import Svg, {Circle, Defs, G, LinearGradient, Path, Rect, Stop} from 'react-native-svg';
import {resolveImageUrl} from '../services/apiClient';
import {useTheme} from '../theme/ThemeScope';

function ClubTile({size}: {size: number}) {
  const {colors} = useTheme();
  const gradientId = useId();
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48">
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor={colors.violet} />
          <Stop offset="1" stopColor={colors['violet-deep']} />
        </LinearGradient>
      </Defs>
      <Rect width={48} height={48} fill={`url(#${gradientId})`} />
      <G fill="white">
        <Circle cx={24} cy={18} r={5} />
        <Circle cx={18.4} cy={26} r={5} />
        <Circle cx={29.6} cy={26} r={5} />
        <Path d="M22.6 21h2.8c-.6 7 0 10.5 2.6 14h-8c2.6-3.5 3.2-7 2.6-14z" />
      </G>
    </Svg>
  );
}

interface ClubLogoProps {
  logoUrl?: string | null;
  size?: number;
  onLoadEnd?: () => void;
}

/** A club's logo, or the violet tile for a club without one. */
export const ClubLogo = memo(function ClubLogoView({logoUrl, size = 48, onLoadEnd}: ClubLogoProps) {
  return (
    <View
      aria-hidden
      className="overflow-hidden bg-tonal"
      style={{width: size, height: size, borderRadius: size * 0.3}}>
      {logoUrl ? (
        <Image
          source={{uri: resolveImageUrl(logoUrl)}}
          onLoadEnd={onLoadEnd}
          className="absolute inset-0"
        />
      ) : (
        <ClubTile size={size} />
      )}
    </View>
  );
});
