import type {Coordinates} from '@feltside/contract';
import {useEffect, useState} from 'react';
import {View} from 'react-native';
import {Marker} from 'react-native-maps';
import type {MapPin, MarkerContent} from '../../map';

/** Time for the native view to draw before its bitmap is frozen. */
const DRAW_DELAY_MS = 500;

const Z_INDEXES = {dot: 0, clustered: 1, selected: 2};
const CENTER_ANCHOR = {x: 0.5, y: 0.5};
const BOTTOM_ANCHOR = {x: 0.5, y: 1};

interface GoogleMarkerProps {
  /** react-native-map-clustering reads `coordinate` and `cluster` from its direct children. */
  coordinate: Coordinates;
  /** Never true: the index would take the marker itself for a cluster. */
  cluster?: false;
  kind: MapPin['kind'];
  content: MarkerContent;
  onPress: () => void;
}

/** Google shows a bitmap of the content. Tracking it flickers, so it lasts only until it has drawn. */
export function GoogleMarker({coordinate, kind, content, onPress}: GoogleMarkerProps) {
  const {appearanceKey, hasImage = false} = content;
  const [imageLoadCount, setImageLoadCount] = useState(0);
  const [isTracking, setIsTracking] = useState(true);

  useEffect(() => {
    setIsTracking(true);
    if (hasImage && imageLoadCount === 0) {
      return;
    }
    const timer = setTimeout(() => setIsTracking(false), DRAW_DELAY_MS);
    return () => clearTimeout(timer);
  }, [appearanceKey, hasImage, imageLoadCount]);

  return (
    <Marker
      coordinate={coordinate}
      anchor={kind === 'dot' ? CENTER_ANCHOR : BOTTOM_ANCHOR}
      zIndex={Z_INDEXES[kind]}
      tracksViewChanges={isTracking}
      accessibilityLabel={content.label}
      onPress={kind === 'dot' ? undefined : onPress}>
      {/* Android sizes the bitmap by the first native child, so the root must not be flattened. */}
      <View collapsable={false}>{content.render(() => setImageLoadCount(count => count + 1))}</View>
    </Marker>
  );
}
