import {useEffect, useImperativeHandle, useMemo, useRef} from 'react';
import {StyleSheet} from 'react-native';
import ClusteredMapView from 'react-native-map-clustering';
import MapView, {PROVIDER_GOOGLE, type MapPressEvent, type Region} from 'react-native-maps';
import {useReducedMotion} from 'react-native-reanimated';
import type Supercluster from 'supercluster';
import {useTheme} from '../../../theme/ThemeScope';
import {MAX_MAP_ZOOM, type MapPin, type MapProps} from '../../map';
import {GoogleMarker} from './GoogleMarker';
import {MAP_STYLES} from './mapStyles';
import {convertBoundsToRegion, convertRegionToViewport} from './regions';

/** The library clusters at its `minZoom` once the view is 40° wide. Its default merges continents. */
const MIN_CLUSTER_ZOOM = 3;
/** The library clusters one or two levels below the camera's zoom, on tiles of 512 pixels. */
const CLUSTER_RADIUS = 44;
const ANIMATION_MS = 350;

interface Cluster {
  id: number;
  geometry: {coordinates: [longitude: number, latitude: number]};
}

export function GoogleMap({ref, pins, padding, onPinsPress, ...props}: MapProps) {
  const {scheme} = useTheme();
  // Android rejects an animation of 0 ms.
  const duration = useReducedMotion() ? 1 : ANIMATION_MS;
  const mapRef = useRef<MapView>(null);
  /** The library copies each marker's props to its leaf's properties. */
  const clusterIndexRef = useRef<Supercluster<{content: MapPin}>>(null);
  const initialRegion = convertBoundsToRegion(props.initialBounds);

  useImperativeHandle(ref, () => ({
    showBounds: bounds => mapRef.current?.animateToRegion(convertBoundsToRegion(bounds), duration),
    panTo: center => mapRef.current?.animateCamera({center}, {duration}),
  }));

  // The library indexes again whenever its children change, so they must not depend on a handler.
  const onPinsPressRef = useRef(onPinsPress);
  useEffect(() => {
    onPinsPressRef.current = onPinsPress;
  });
  const markers = useMemo(
    () =>
      pins.map(pin => (
        <GoogleMarker
          key={`${scheme}:${pin.id}`}
          coordinate={pin.coordinates}
          cluster={pin.kind === 'clustered' ? undefined : false}
          kind={pin.kind}
          content={pin}
          onPress={() => onPinsPressRef.current?.([pin.id])}
        />
      )),
    [pins, scheme],
  );

  function renderCluster({id, geometry}: Cluster) {
    const [longitude, latitude] = geometry.coordinates;
    const leaves = clusterIndexRef.current?.getLeaves(id, Infinity) ?? [];
    const clusterPins = leaves.map(leaf => leaf.properties.content);
    const clubCount = clusterPins.reduce((sum, pin) => sum + pin.clubCount, 0);
    return (
      <GoogleMarker
        key={`${scheme}:cluster:${latitude},${longitude}`}
        coordinate={{latitude, longitude}}
        kind="clustered"
        content={props.getClusterContent(clubCount)}
        onPress={() => onPinsPress?.(clusterPins.map(pin => pin.id))}
      />
    );
  }

  function reportRegion(region: Region) {
    props.onViewportChange(convertRegionToViewport(region));
  }

  function handlePress({nativeEvent}: MapPressEvent) {
    // A press on a marker also reaches the map.
    if (nativeEvent.action !== 'marker-press') {
      props.onBackgroundPress?.();
    }
  }

  return (
    <ClusteredMapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      accessibilityLabel={props.label}
      accessibilityElementsHidden={props.isCovered}
      importantForAccessibility={props.isCovered ? 'no-hide-descendants' : 'auto'}
      customMapStyle={MAP_STYLES[scheme]}
      initialRegion={initialRegion}
      mapPadding={{...padding, left: 0, right: 0}}
      maxZoomLevel={MAX_MAP_ZOOM}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => reportRegion(initialRegion)}
      onRegionChangeComplete={reportRegion}
      onPress={handlePress}
      onPanDrag={props.onDrag}
      minZoom={MIN_CLUSTER_ZOOM}
      radius={CLUSTER_RADIUS}
      spiralEnabled={false}
      animationEnabled={false}
      superClusterRef={clusterIndexRef}
      renderCluster={renderCluster}>
      {markers}
    </ClusteredMapView>
  );
}
