import type {Coords} from 'leaflet';
import format from './baseMapFormat.json';

export const TILE_SIZE = 256;

/** In data units. It is below the tiles' buffer, so corners made by clipping stay out of sight. */
const MAX_CORNER_RADIUS = 24;

type Point = [x: number, y: number];
type LayerName = 'land' | 'lakes' | 'rivers' | 'borders' | 'regionBorders';

interface Labels {
  countries: [...Point, zoom: number, countryCode: string][];
  cities: [...Point, minZoom: number, name: string, radius: number, isMajor: boolean][];
}

/** A file of scripts/map/buildBaseMap.js. Coordinates run from 0 to `format.extent`. */
type DataFile = Record<LayerName, Point[][]> & Labels;

type DataTile = Record<LayerName, Path2D> & Labels;

/** The part of a data tile that one map tile shows: `pixel = coordinate * scale - offset`. */
export interface TileSource {
  data: DataTile;
  zoom: number;
  scale: number;
  offsetX: number;
  offsetY: number;
}

const dataTilesByUrl = new Map<string, Promise<DataTile>>();

function moveTowards([x, y]: Point, [targetX, targetY]: Point): Point {
  const ratio = Math.min(0.5, MAX_CORNER_RADIUS / Math.hypot(targetX - x, targetY - y));
  return [x + (targetX - x) * ratio, y + (targetY - y) * ratio];
}

/** Rounds every corner, as the outlines' segments are plainly visible at city zoom. */
function createSmoothPath(lines: Point[][]): Path2D {
  const path = new Path2D();
  for (const line of lines) {
    line.forEach((point, index) => {
      const previous = line[index - 1];
      if (previous) {
        path.lineTo(...moveTowards(point, previous));
        path.quadraticCurveTo(...point, ...moveTowards(point, line[index + 1] ?? point));
      } else {
        path.moveTo(...point);
      }
    });
  }
  return path;
}

async function fetchDataTile(url: string): Promise<DataTile> {
  const response = await fetch(url);
  if (!response.ok) {
    throw new Error(`GET ${url} failed with status ${response.status}`);
  }
  const file: DataFile = await response.json();
  return {
    ...file,
    land: createSmoothPath(file.land),
    lakes: createSmoothPath(file.lakes),
    rivers: createSmoothPath(file.rivers),
    borders: createSmoothPath(file.borders),
    regionBorders: createSmoothPath(file.regionBorders),
  };
}

function loadDataTile(url: string): Promise<DataTile> {
  let request = dataTilesByUrl.get(url);
  if (!request) {
    request = fetchDataTile(url);
    dataTilesByUrl.set(url, request);
    request.catch(() => dataTilesByUrl.delete(url));
  }
  return request;
}

export async function loadTileSource({x, y, z: zoom}: Coords): Promise<TileSource> {
  const dataZoom = format.levels.find(level => zoom >= level.minZoom)?.dataZoom ?? 0;
  const tilesPerSide = 2 ** (zoom - dataZoom);
  const [column, row] = [Math.floor(x / tilesPerSide), Math.floor(y / tilesPerSide)];
  return {
    data: await loadDataTile(`/${format.directory}/${dataZoom}-${column}-${row}.json`),
    zoom,
    scale: (tilesPerSide * TILE_SIZE) / format.extent,
    offsetX: (x % tilesPerSide) * TILE_SIZE,
    offsetY: (y % tilesPerSide) * TILE_SIZE,
  };
}
