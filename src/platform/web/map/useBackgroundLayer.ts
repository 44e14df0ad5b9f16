import {GridLayer, tileLayer, type Coords, type DoneCallback, type Map} from 'leaflet';
import {useEffect} from 'react';
import type {MapPalette} from '../../../theme/mapPalettes';
import type {MapProps} from '../../map';
import {loadTileSource, TILE_SIZE} from './dataTiles';
import {drawTile, type TileStyle} from './drawTile';

const ATTRIBUTION =
  'Natural Earth · <a href="https://www.geonames.org" target="_blank" rel="noreferrer">GeoNames</a>';
const MAX_PIXEL_RATIO = 2;

/** Draws the bundled outlines and place names on canvas tiles. */
class BaseMapLayer extends GridLayer {
  private readonly style: TileStyle;

  constructor(style: TileStyle) {
    super({attribution: ATTRIBUTION, updateWhenIdle: false});
    this.style = style;
  }

  protected createTile(coords: Coords, done: DoneCallback): HTMLElement {
    const tile = document.createElement('canvas');
    void this.paintTile(tile, coords)
      .catch(() => {
        // Offline, a tile can be missing. Left transparent, it would read as sea.
        tile.style.background = this.style.palette.land;
      })
      .then(() => done(undefined, tile));
    return tile;
  }

  private async paintTile(tile: HTMLCanvasElement, coords: Coords): Promise<void> {
    const [source] = await Promise.all([
      loadTileSource(coords),
      document.fonts.load('12px Poppins-Medium'),
      document.fonts.load('12px Poppins-SemiBold'),
    ]);
    const pixelRatio = Math.min(Math.ceil(window.devicePixelRatio), MAX_PIXEL_RATIO);
    tile.width = tile.height = TILE_SIZE * pixelRatio;
    const canvas = tile.getContext('2d');
    if (canvas) {
      canvas.scale(pixelRatio, pixelRatio);
      drawTile(canvas, source, this.style);
    }
  }
}

/** Shows the operator's street tiles or, without them, the bundled base map. */
export function useBackgroundLayer(
  map: Map,
  {tileUrl, tileAttribution, countryNames}: MapProps['background'],
  palette: MapPalette,
): void {
  useEffect(() => {
    const layer = tileUrl
      ? tileLayer(tileUrl, {attribution: tileAttribution, className: 'street-tiles'})
      : new BaseMapLayer({palette, countryNames});
    const redrawLayer = () => layer.redraw();
    layer.addTo(map);
    window.addEventListener('online', redrawLayer);
    return () => {
      window.removeEventListener('online', redrawLayer);
      layer.remove();
    };
  }, [map, tileUrl, tileAttribution, countryNames, palette]);
}
