import type {ClubGroup, Coordinates, MapArea, MapClub} from '@feltside/contract';
import type {TFunction} from 'i18next';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {getClusterContent} from '../../../components/ClusterMarker';
import type {MapPin} from '../../../platform/map';
import {ClubMarker} from '../components/ClubMarker';
import {UserDot} from '../components/UserDot';

export interface ClubPin extends MapPin {
  /** Empty for a group, whose clubs are not loaded. */
  clubs: MapClub[];
  /** Points whose bounds contain all of the pin's clubs. */
  extent: Coordinates[];
}

/** Equal for points within about 10 m. */
function getCoordinateKey({latitude, longitude}: Coordinates): string {
  return `${latitude.toFixed(4)},${longitude.toFixed(4)}`;
}

/** Clubs at one address share a pin: no zoom separates them, and stacked markers crash Android. */
function groupByAddress(clubs: MapClub[]): [MapClub, ...MapClub[]][] {
  const clubsByCoordinateKey = new Map<string, [MapClub, ...MapClub[]]>();
  for (const club of clubs) {
    const coordinateKey = getCoordinateKey(club.coordinates);
    clubsByCoordinateKey.set(coordinateKey, [
      club,
      ...(clubsByCoordinateKey.get(coordinateKey) ?? []),
    ]);
  }
  return [...clubsByCoordinateKey.values()];
}

function createAddressPin(
  clubs: [MapClub, ...MapClub[]],
  selectedClubId: string | undefined,
  t: TFunction<'discover'>,
): ClubPin {
  const selectedClub = clubs.find(({id}) => id === selectedClubId);
  const club = selectedClub ?? clubs.find(({activity}) => activity) ?? clubs[0];
  const name = clubs.length > 1 ? t('map.clubsHere', {count: clubs.length}) : club.name;
  return {
    id: getCoordinateKey(club.coordinates),
    kind: selectedClub ? 'selected' : 'clustered',
    coordinates: club.coordinates,
    clubCount: clubs.length,
    clubs,
    extent: [club.coordinates],
    label: club.activity ? `${name}, ${t(`activity.${club.activity}`)}` : name,
    appearanceKey: [
      club.logoUrl,
      club.activity && t(`activityTags.${club.activity}`),
      clubs.length,
      !!selectedClub,
    ].join(),
    hasImage: club.logoUrl !== null,
    render: onImageLoad => (
      <ClubMarker
        logoUrl={club.logoUrl}
        activity={club.activity}
        clubCount={clubs.length}
        isSelected={!!selectedClub}
        onImageLoad={onImageLoad}
      />
    ),
  };
}

function createGroupPin({coordinates, bounds, clubCount}: ClubGroup): ClubPin {
  return {
    ...getClusterContent(clubCount),
    id: `group:${coordinates.latitude},${coordinates.longitude}`,
    kind: 'clustered',
    coordinates,
    clubCount,
    clubs: [],
    extent: [
      {latitude: bounds.south, longitude: bounds.west},
      {latitude: bounds.north, longitude: bounds.east},
    ],
  };
}

function createUserPin(coordinates: Coordinates, label: string): ClubPin {
  return {
    id: 'user',
    kind: 'dot',
    coordinates,
    clubCount: 0,
    clubs: [],
    extent: [],
    label,
    appearanceKey: 'user',
    render: () => <UserDot />,
  };
}

export function useMapPins(
  area: MapArea | undefined,
  selectedClubId: string | undefined,
  userPosition: Coordinates | null,
): ClubPin[] {
  const {t} = useTranslation('discover');
  return useMemo(
    () => [
      ...groupByAddress(area?.clubs ?? []).map(clubs => createAddressPin(clubs, selectedClubId, t)),
      ...(area?.groups ?? []).map(createGroupPin),
      ...(userPosition ? [createUserPin(userPosition, t('location.you'))] : []),
    ],
    [area, selectedClubId, userPosition, t],
  );
}
