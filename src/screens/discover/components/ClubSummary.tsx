import type {Coordinates, MapClub} from '@feltside/contract';
import {ClubHeading} from '../../../components/ClubHeading';
import {useProfile} from '../../../hooks/useAccount';
import {formatDistance} from '../../../utils/distances';
import {getDistanceMeters} from '../../../utils/geography';

export interface ClubSummaryProps {
  club: MapClub;
  userPosition: Coordinates | null;
}

/** A club's heading, with its distance from the user if their position is known. */
export function ClubSummary({club, userPosition}: ClubSummaryProps) {
  const country = useProfile()?.country;
  const distance = userPosition
    ? formatDistance(getDistanceMeters(userPosition, club.coordinates), country)
    : undefined;
  return <ClubHeading club={club} distance={distance} />;
}
