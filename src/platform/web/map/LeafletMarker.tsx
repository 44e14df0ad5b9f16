import type {Coordinates} from '@feltside/contract';
import {divIcon, marker, type Map} from 'leaflet';
import {useEffectEvent, useLayoutEffect, useState} from 'react';
import {createPortal} from 'react-dom';
import type {MapPin, MarkerContent} from '../../map';
import {toNearestLatLng} from './camera';

const Z_INDEX_OFFSETS = {dot: -10_000, clustered: 0, selected: 10_000};

interface LeafletMarkerProps {
  map: Map;
  coordinates: Coordinates;
  kind: MapPin['kind'];
  content: MarkerContent;
  onPress: () => void;
}

/** Renders React content inside a marker that Leaflet positions. */
export function LeafletMarker({map, coordinates, kind, content, onPress}: LeafletMarkerProps) {
  const [element] = useState(() => document.createElement('div'));
  const {lat, lng} = toNearestLatLng(map, coordinates);
  const handleClick = useEffectEvent(onPress);

  useLayoutEffect(() => {
    const layer = marker([lat, lng], {
      icon: divIcon({html: element, className: '', iconSize: [0, 0]}),
      interactive: kind !== 'dot',
      keyboard: false,
      zIndexOffset: Z_INDEX_OFFSETS[kind],
    });
    // Unlike the button's own click event, Leaflet's does not fire at the end of a drag.
    layer.on('click', () => handleClick()).addTo(map);
    return () => {
      layer.remove();
    };
  }, [map, element, lat, lng, kind]);

  return createPortal(
    kind === 'dot' ? (
      <div role="img" aria-label={content.label} className="map-dot">
        {content.render()}
      </div>
    ) : (
      <button type="button" aria-label={content.label} className="map-pin">
        {content.render()}
      </button>
    ),
    element,
  );
}
