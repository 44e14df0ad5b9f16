import {getLongitudeSpan, type MapBounds} from '@feltside/contract';
import type {Region} from 'react-native-maps';
import {normalizeBounds, wrapLongitude} from '../../../utils/geography';
import type {MapViewport} from '../../map';

export function convertBoundsToRegion(bounds: MapBounds): Region {
  const longitudeDelta = getLongitudeSpan(bounds);
  return {
    latitude: (bounds.south + bounds.north) / 2,
    longitude: wrapLongitude(bounds.west + longitudeDelta / 2),
    latitudeDelta: bounds.north - bounds.south,
    longitudeDelta,
  };
}

export function convertRegionToViewport(region: Region): MapViewport {
  const {latitude, longitude, latitudeDelta} = region;
  // The native side subtracts the west edge from the east edge, which is negative across 180°.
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
