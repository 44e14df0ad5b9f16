import type {Map} from 'leaflet';
import {useEffect, useMemo, useState} from 'react';
import Supercluster from 'supercluster';
import {MAX_MAP_ZOOM, type MapPin, type MapProps} from '../../map';
import {TILE_SIZE} from './dataTiles';
import {LeafletMarker} from './LeafletMarker';

const CLUSTER_RADIUS = 52;
/** Markers are also rendered this far outside the view, as a ratio of its size. */
const OVERSCAN_RATIO = 0.25;

function createClusterIndex(pins: MapPin[]) {
  const index = new Supercluster<{pin: MapPin}, {clubCount: number}>({
    radius: CLUSTER_RADIUS,
    extent: TILE_SIZE,
    maxZoom: MAX_MAP_ZOOM,
    map: ({pin}) => ({clubCount: pin.clubCount}),
    reduce(total, {clubCount}) {
      total.clubCount += clubCount;
    },
  });
  return index.load(
    pins.map(pin => ({
      type: 'Feature',
      geometry: {type: 'Point', coordinates: [pin.coordinates.longitude, pin.coordinates.latitude]},
      properties: {pin},
    })),
  );
}

function getRenderedArea(map: Map) {
  return {bounds: map.getBounds().pad(OVERSCAN_RATIO), zoom: map.getZoom()};
}

type ClusteredMarkersProps = Pick<MapProps, 'pins' | 'getClusterContent' | 'onPinsPress'> & {
  map: Map;
};

export function ClusteredMarkers({
  map,
  pins,
  getClusterContent,
  onPinsPress,
}: ClusteredMarkersProps) {
  const [{bounds, zoom}, setRenderedArea] = useState(() => getRenderedArea(map));
  const index = useMemo(
    () => createClusterIndex(pins.filter(pin => pin.kind === 'clustered')),
    [pins],
  );

  useEffect(() => {
    const updateRenderedArea = () => setRenderedArea(getRenderedArea(map));
    map.on('moveend', updateRenderedArea);
    return () => {
      map.off('moveend', updateRenderedArea);
    };
  }, [map]);

  function renderPin(pin: MapPin) {
    return (
      <LeafletMarker
        key={pin.id}
        map={map}
        coordinates={pin.coordinates}
        kind={pin.kind}
        content={pin}
        onPress={() => onPinsPress?.([pin.id])}
      />
    );
  }

  function renderCluster(
    clusterId: number,
    clubCount: number,
    [longitude = 0, latitude = 0]: number[],
  ) {
    const listPinIds = () =>
      index.getLeaves(clusterId, Infinity).map(leaf => leaf.properties.pin.id);
    return (
      <LeafletMarker
        // Unlike its id, a cluster's position survives a new index.
        key={`cluster:${latitude},${longitude}`}
        map={map}
        coordinates={{latitude, longitude}}
        kind="clustered"
        content={getClusterContent(clubCount)}
        onPress={() => onPinsPress?.(listPinIds())}
      />
    );
  }

  const features = index.getClusters(
    [bounds.getWest(), bounds.getSouth(), bounds.getEast(), bounds.getNorth()],
    zoom,
  );
  return [
    ...features.map(({properties, geometry}) =>
      'pin' in properties
        ? renderPin(properties.pin)
        : renderCluster(properties.cluster_id, properties.clubCount, geometry.coordinates),
    ),
    ...pins.filter(pin => pin.kind !== 'clustered').map(renderPin),
  ];
}
