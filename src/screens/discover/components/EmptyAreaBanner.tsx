import type {ClubFilters, Coordinates, MapClub} from '@feltside/contract';
import {useNavigation} from '@react-navigation/native';
import Location from 'iconsax-react-nativejs/dist/esm/Location';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {useNearestClubs} from '../hooks/useNearestClubs';

interface EmptyAreaBannerProps {
  center: Coordinates;
  filters: ClubFilters;
  onShowOnMap: (club: MapClub) => void;
  onResetFilters: () => void;
}

export function EmptyAreaBanner({
  center,
  filters,
  onShowOnMap,
  onResetFilters,
}: EmptyAreaBannerProps) {
  const {t} = useTranslation('discover');
  const navigation = useNavigation();
  const clubs = useNearestClubs(center, filters).data;
  if (!clubs) {
    return <Banner icon={Location} message={t('map.emptyArea')} />;
  }
  const [nearestClub] = clubs;
  if (nearestClub) {
    const action = {label: t('map.showNearest'), onPress: () => onShowOnMap(nearestClub)};
    return <Banner icon={Location} message={t('map.emptyArea')} action={action} />;
  }
  if (filters.search || filters.open) {
    const action = {label: t('reset'), onPress: onResetFilters};
    return <Banner icon={Location} message={t('list.noMatches')} action={action} />;
  }
  const action = {label: t('list.createClub'), onPress: () => navigation.navigate('CreateClub')};
  return <Banner icon={Location} message={t('list.noClubs')} action={action} />;
}
