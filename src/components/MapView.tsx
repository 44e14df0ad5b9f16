import {useQuery} from '@tanstack/react-query';
import {useCountryNames} from '../hooks/useLocaleOptions';
import {usePublicConfig} from '../hooks/usePublicConfig';
import type {MapPin, MapProps} from '../platform/map';
import {usePlatform} from '../platform/PlatformContext';
import {getClusterContent} from './ClusterMarker';
import {QueryState} from './QueryState';
import {Skeleton} from './Skeleton';

const NO_PINS: MapPin[] = [];
const NO_PADDING = {top: 0, bottom: 0};

type MapViewProps = Omit<MapProps, 'pins' | 'padding' | 'background' | 'getClusterContent'> &
  Partial<Pick<MapProps, 'pins' | 'padding'>>;

/** The platform's map, loaded on demand. It fills its parent view. */
export function MapView({pins = NO_PINS, padding = NO_PADDING, ...mapProps}: MapViewProps) {
  const {loadMap} = usePlatform();
  const config = usePublicConfig().data;
  const countryNames = useCountryNames();
  const componentQuery = useQuery({
    queryKey: ['mapComponent'],
    queryFn: loadMap,
    staleTime: 'static',
    networkMode: 'always',
    meta: {persist: false},
  });

  return (
    <QueryState query={componentQuery} skeleton={<Skeleton className="flex-1" />}>
      {PlatformMap => (
        <PlatformMap
          {...mapProps}
          pins={pins}
          padding={padding}
          getClusterContent={getClusterContent}
          background={{
            tileUrl: config?.mapTileUrl,
            tileAttribution: config?.mapTileAttribution,
            countryNames,
          }}
        />
      )}
    </QueryState>
  );
}
