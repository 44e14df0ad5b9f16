import type {Coordinates, MapBounds} from '@feltside/contract';
import type {ComponentType, ReactNode, Ref} from 'react';

export const MAX_MAP_ZOOM = 18;

/** What a marker shows. */
export interface MarkerContent {
  /** The accessible name. */
  label: string;
  /** Changes whenever `render` would draw something different. */
  appearanceKey: string;
  /** Whether the view loads an image, and so calls `onImageLoad`. */
  hasImage?: boolean;
  render(onImageLoad?: () => void): ReactNode;
}

export interface MapPin extends MarkerContent {
  id: string;
  coordinates: Coordinates;
  /** The number of clubs that the pin adds to a cluster. */
  clubCount: number;
  /**
   * - `clustered`: stands on its coordinates, and merges with its neighbours.
   * - `selected`: stands on its coordinates, above the others.
   * - `dot`: is centred on its coordinates, below the others, and cannot be pressed.
   */
  kind: 'clustered' | 'selected' | 'dot';
}

/** The part of the map inside its padding. */
export interface MapViewport {
  center: Coordinates;
  bounds: MapBounds;
}

export interface MapHandle {
  showBounds(bounds: MapBounds): void;
  /** Keeps the zoom level. */
  panTo(center: Coordinates): void;
}

export interface MapProps {
  ref?: Ref<MapHandle>;
  /** The accessible name. */
  label: string;
  initialBounds: MapBounds;
  /** The heights that other views cover. */
  padding: {top: number; bottom: number};
  /** Takes a fully covered map out of the focus order. */
  isCovered?: boolean;
  /** Clusters are rebuilt whenever this array's identity changes. */
  pins: MapPin[];
  getClusterContent(clubCount: number): MarkerContent;
  /** Called for the first view and after each move. */
  onViewportChange(viewport: MapViewport): void;
  /** Receives one pin, or the pins of a cluster. */
  onPinsPress?(pinIds: string[]): void;
  onBackgroundPress?(): void;
  onDrag?(): void;
  /** The browser map's background. Google draws the phone map's. */
  background: {
    tileUrl?: string;
    tileAttribution?: string;
    countryNames?: Record<string, string | undefined>;
  };
}

/** Fills its parent view. */
export type MapComponent = ComponentType<MapProps>;
