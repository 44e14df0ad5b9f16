import {getLongitudeSpan, type Coordinates, type MapBounds} from '@feltside/contract';
import {latLng, type LatLng, type Map} from 'leaflet';
import {normalizeBounds, wrapLongitude} from '../../../utils/geography';
import type {MapProps, MapViewport} from '../../map';

type Padding = MapProps['padding'];

/** Leaflet repeats the world sideways. Returns the copy of a point that is nearest to the view. */
export function toNearestLatLng(map: Map, {latitude, longitude}: Coordinates): LatLng {
  return latLng(latitude, wrapLongitude(longitude, map.getCenter().lng));
}

export function getViewport(map: Map, padding: Padding): MapViewport {
  const {x: width, y: height} = map.getSize();
  const bottom = Math.max(padding.top + 1, height - padding.bottom);
  const northWest = map.containerPointToLatLng([0, padding.top]);
  const southEast = map.containerPointToLatLng([width, bottom]);
  const center = map.containerPointToLatLng([width / 2, (padding.top + bottom) / 2]);
  return {
    center: {latitude: center.lat, longitude: wrapLongitude(center.lng)},
    bounds: normalizeBounds({
      west: northWest.lng,
      south: southEast.lat,
      east: southEast.lng,
      north: northWest.lat,
    }),
  };
}

export function showBounds(map: Map, bounds: MapBounds, padding: Padding, animate: boolean): void {
  const west = wrapLongitude(bounds.west, map.getCenter().lng);
  map.fitBounds(
    [
      [bounds.south, west],
      [bounds.north, west + getLongitudeSpan(bounds)],
    ],
    {
      paddingTopLeft: [0, padding.top],
      paddingBottomRight: [0, padding.bottom],
      // Undefined animates short moves only; true would also pan across the world.
      animate: animate && undefined,
    },
  );
}

export function panTo(map: Map, center: Coordinates, padding: Padding, animate: boolean): void {
  const point = map.project(toNearestLatLng(map, center));
  map.panTo(map.unproject(point.add([0, (padding.bottom - padding.top) / 2])), {animate});
}
