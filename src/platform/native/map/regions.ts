import {getLongitudeSpan, type MapBounds} from '@feltside/contract';
import type {Region} from 'react-native-maps';
import {getCenter, normalizeBounds} from '../../../utils/geography';
import type {MapViewport} from '../../map';

export function convertBoundsToRegion(bounds: MapBounds): Region {
  return {
    ...getCenter(bounds),
    latitudeDelta: bounds.north - bounds.south,
    longitudeDelta: getLongitudeSpan(bounds),
  };
}

export function convertRegionToViewport(region: Region): MapViewport {
  const {latitude, longitude, latitudeDelta} = region;
  // Android subtracts the west edge from the east edge, which is negative across 180°.
  const longitudeDelta = region.longitudeDelta + (region.longitudeDelta < 0 ? 360 : 0);
  return {
    center: {latitude, longitude},
    bounds: normalizeBounds({
      west: longitude - longitudeDelta / 2,
      south: latitude - latitudeDelta / 2,
      east: longitude + longitudeDelta / 2,
      north: latitude + latitudeDelta / 2,
    }),
  };
}
