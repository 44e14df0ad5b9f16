import type {ClubListing} from '@feltside/contract';
import Lock1 from 'iconsax-react-nativejs/dist/esm/Lock1';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useLanguage} from '../hooks/useLanguage';
import {formatRating} from '../utils/ratings';
import {ClubLogo} from './ClubLogo';
import {Icon} from './Icon';
import {OpeningStatusText} from './OpeningStatusText';
import {StarGlyph} from './StarGlyph';
import {Text} from './Text';

function ClubRating({club}: {club: ClubListing}) {
  const {t} = useTranslation('clubs');
  const language = useLanguage();
  if (club.ratingAverage === null) {
    return (
      <Text variant="detail" color="soft">
        {t('rating.none')}
      </Text>
    );
  }
  const average = formatRating(club.ratingAverage, language);
  return (
    <View
      accessible
      role="img"
      aria-label={t('rating.summary', {average, count: club.ratingCount})}
      className="flex-row items-center gap-1">
      <Icon icon={StarGlyph} size={14} bold />
      <Text variant="detail" color="soft">
        {average} ({club.ratingCount})
      </Text>
    </View>
  );
}

/** A club's logo, name, rating and opening status. */
export function ClubHeading({club, distance}: {club: ClubListing; distance?: string}) {
  const {t} = useTranslation('clubs');
  return (
    <View className="shrink grow flex-row items-center gap-3">
      <ClubLogo logoUrl={club.logoUrl} size={56} />
      <View className="flex-1">
        <View className="flex-row items-center gap-1.5">
          <Text variant="heading" numberOfLines={3} className="shrink">
            {club.name}
          </Text>
          {club.isPrivate && (
            <View accessible role="img" aria-label={t('private')}>
              <Icon icon={Lock1} color="soft" size={16} bold />
            </View>
          )}
        </View>
        <View className="flex-row flex-wrap items-center gap-x-2.5">
          <ClubRating club={club} />
          {!!distance && (
            <Text variant="detail" color="soft">
              {distance}
            </Text>
          )}
          <OpeningStatusText club={club} />
        </View>
      </View>
    </View>
  );
}
