import type {MapClub} from '@feltside/contract';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ClubLogo} from '../../../components/ClubLogo';
import {Text} from '../../../components/Text';

const FRAME_WIDTH = 3;
const SHADOW = '0 2px 5px rgba(0, 0, 0, 0.3)';
const TAG_TEXT_STYLE = {fontSize: 10, lineHeight: 16};

interface ClubMarkerProps extends Pick<MapClub, 'logoUrl' | 'activity'> {
  /** The number of clubs at this address. */
  clubCount: number;
  isSelected: boolean;
  onImageLoad?: () => void;
}

function Tag({label, isAccent}: {label: string; isAccent?: boolean}) {
  return (
    <View
      className={`min-w-[18px] items-center rounded-full px-1.5 py-px ${isAccent ? 'bg-accent' : 'bg-ink'}`}>
      <Text
        weight="bold"
        color={isAccent ? 'on-accent' : 'ground'}
        numberOfLines={1}
        allowFontScaling={false}
        style={TAG_TEXT_STYLE}>
        {label}
      </Text>
    </View>
  );
}

/** Android clips a marker to its view, so the padding leaves room for the shadow and the count. */
export const ClubMarker = memo(
  ({logoUrl, activity, clubCount, isSelected, onImageLoad}: ClubMarkerProps) => {
    const {t} = useTranslation('discover');
    const logoSize = isSelected ? 52 : 38;
    const frameColor = isSelected ? 'bg-accent' : 'bg-white';
    return (
      <View className="items-center px-1.5 pb-0.5 pt-1">
        {activity && (
          <View className="z-20 -mb-2">
            <Tag label={t(`activityTags.${activity}`)} isAccent={activity === 'now'} />
          </View>
        )}
        <View
          className={frameColor}
          style={{
            padding: FRAME_WIDTH,
            borderRadius: logoSize * 0.3 + FRAME_WIDTH,
            boxShadow: SHADOW,
          }}>
          <View
            className={`absolute -bottom-1 h-3 w-3 self-center rounded-sm ${frameColor}`}
            style={{transform: [{rotate: '45deg'}]}}
          />
          <ClubLogo logoUrl={logoUrl} size={logoSize} onLoadEnd={onImageLoad} />
        </View>
        <View className="h-1.5" />
        {clubCount > 1 && (
          <View className="absolute bottom-1 right-0">
            <Tag label={String(clubCount)} />
          </View>
        )}
      </View>
    );
  },
);
