import type {ClubFilters, Coordinates, MapClub} from '@feltside/contract';
import {useNavigation} from '@react-navigation/native';
import Location from 'iconsax-react-nativejs/dist/esm/Location';
import SearchNormal1 from 'iconsax-react-nativejs/dist/esm/SearchNormal1';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Badge} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {Icon} from '../../../components/Icon';
import {PagedList} from '../../../components/PagedList';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useNearestClubs} from '../hooks/useNearestClubs';
import {ClubSummary, type ClubSummaryProps} from './ClubSummary';

function ClubCard({club, userPosition, onShowOnMap}: ClubSummaryProps & {onShowOnMap: () => void}) {
  const {t} = useTranslation('discover');
  const navigation = useNavigation();
  return (
    <Card padding="rows">
      <Touchable onPress={() => navigation.navigate('Club', {clubId: club.id})} className="py-3">
        <ClubSummary club={club} userPosition={userPosition} />
      </Touchable>
      <View className="flex-row items-center gap-2 border-t border-line pt-1">
        <Touchable
          aria-label={t('list.showOnMap', {address: club.address})}
          onPress={onShowOnMap}
          className="min-h-11 flex-1 flex-row items-center gap-2 py-1">
          <Icon icon={Location} color="link" size={18} bold />
          <Text variant="detail" color="link" numberOfLines={2} className="flex-1">
            {club.address}
          </Text>
        </Touchable>
        {club.activity && (
          <Badge
            label={t(`activity.${club.activity}`)}
            tone={club.activity === 'now' ? 'accent' : 'neutral'}
          />
        )}
      </View>
    </Card>
  );
}

interface ClubListProps {
  origin: Coordinates;
  filters: ClubFilters;
  userPosition: Coordinates | null;
  onShowOnMap: (club: MapClub) => void;
  onResetFilters: () => void;
}

export function ClubList({
  origin,
  filters,
  userPosition,
  onShowOnMap,
  onResetFilters,
}: ClubListProps) {
  const {t} = useTranslation('discover');
  const navigation = useNavigation();
  const clubsQuery = useNearestClubs(origin, filters);
  return (
    <PagedList
      query={clubsQuery}
      items={clubsQuery.data}
      keyExtractor={club => club.id}
      renderItem={club => (
        <ClubCard club={club} userPosition={userPosition} onShowOnMap={() => onShowOnMap(club)} />
      )}
      empty={
        filters.search || filters.open ? (
          <EmptyState
            icon={SearchNormal1}
            title={t('list.noMatches')}
            message={t('list.noMatchesHint')}
            action={{label: t('reset'), onPress: onResetFilters}}
          />
        ) : (
          <EmptyState
            icon={Location}
            title={t('list.noClubs')}
            action={{label: t('list.createClub'), onPress: () => navigation.navigate('CreateClub')}}
          />
        )
      }
    />
  );
}
