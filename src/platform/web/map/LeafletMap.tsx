import 'leaflet/dist/leaflet.css';
import './map.css';
import {control, map as createMap, type Map} from 'leaflet';
import {useEffect, useEffectEvent, useImperativeHandle, useRef, useState} from 'react';
import {useReducedMotion} from 'react-native-reanimated';
import {MAP_PALETTES} from '../../../theme/mapPalettes';
import {useTheme} from '../../../theme/ThemeScope';
import {MAX_MAP_ZOOM, type MapProps} from '../../map';
import {getViewport, panTo, showBounds} from './camera';
import {ClusteredMarkers} from './ClusteredMarkers';
import {useBackgroundLayer} from './useBackgroundLayer';

function createLeafletMap(container: HTMLElement, isAnimated: boolean): Map {
  const map = createMap(container, {
    center: [0, 0],
    zoom: 1,
    minZoom: 1,
    maxZoom: MAX_MAP_ZOOM,
    zoomControl: false,
    trackResize: false,
    zoomAnimation: isAnimated,
    inertia: isAnimated,
  });
  map.attributionControl.setPrefix(false).setPosition('bottomleft');
  control.scale({imperial: false}).addTo(map);
  return map;
}

function MapLayers({map, ...props}: MapProps & {map: Map}) {
  const {ref, padding, background} = props;
  const isAnimated = !useReducedMotion();
  useBackgroundLayer(map, background, MAP_PALETTES[useTheme().scheme]);

  useImperativeHandle(ref, () => ({
    showBounds: bounds => showBounds(map, bounds, padding, isAnimated),
    panTo: center => panTo(map, center, padding, isAnimated),
  }));

  const reportViewport = useEffectEvent(() => props.onViewportChange(getViewport(map, padding)));
  const reportPress = useEffectEvent(() => props.onBackgroundPress?.());
  const reportDrag = useEffectEvent(() => props.onDrag?.());
  useEffect(() => {
    const listeners = {
      moveend: () => reportViewport(),
      click: () => reportPress(),
      dragstart: () => reportDrag(),
    };
    map.on(listeners);
    reportViewport();
    return () => {
      map.off(listeners);
    };
  }, [map]);

  return (
    <ClusteredMarkers
      map={map}
      pins={props.pins}
      getClusterContent={props.getClusterContent}
      onPinsPress={props.onPinsPress}
    />
  );
}

export function LeafletMap(props: MapProps) {
  const {scheme} = useTheme();
  const isAnimated = !useReducedMotion();
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<Map | null>(null);

  // A screen that is not in front has no size. Leaflet cannot frame bounds in it, and would lose
  // its centre if it were resized to it.
  const handleResize = useEffectEvent(() => {
    const container = containerRef.current;
    if (!container?.clientHeight) {
      return;
    }
    if (map) {
      map.invalidateSize();
    } else {
      const newMap = createLeafletMap(container, isAnimated);
      showBounds(newMap, props.initialBounds, props.padding, false);
      setMap(newMap);
    }
  });

  useEffect(() => {
    const observer = new ResizeObserver(() => handleResize());
    if (containerRef.current) {
      observer.observe(containerRef.current);
    }
    return () => observer.disconnect();
  }, []);

  useEffect(
    () => () => {
      map?.remove();
    },
    [map],
  );

  const style = {
    background: MAP_PALETTES[scheme].water,
    color: MAP_PALETTES[scheme].majorLabel,
    '--map-padding-bottom': `${props.padding.bottom}px`,
  };
  return (
    <div
      className="map-frame"
      data-scheme={scheme}
      style={style}
      inert={props.isCovered}
      aria-hidden={props.isCovered}>
      <div ref={containerRef} role="region" aria-label={props.label} />
      {map && <MapLayers {...props} map={map} />}
    </div>
  );
}
