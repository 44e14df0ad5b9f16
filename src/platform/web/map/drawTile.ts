import type {MapPalette} from '../../../theme/mapPalettes';
import {TILE_SIZE, type TileSource} from './dataTiles';

/** Lakes, rivers and regions are accurate to a few kilometres, so closer views leave them out. */
const MAX_OVERVIEW_ZOOM = 9;
const MIN_BUILT_UP_ZOOM = 7;
const GRID_SPACING = 64;
const MAX_LABEL_HALF_WIDTH = 120;
const CITY_NAME_OFFSET = 14;

export interface TileStyle {
  palette: MapPalette;
  countryNames?: Record<string, string | undefined>;
}

type Canvas = CanvasRenderingContext2D;

/** The pixel of a data point, or null if it is more than `margin` pixels outside the tile. */
function findPixel(
  {scale, offsetX, offsetY}: TileSource,
  dataX: number,
  dataY: number,
  margin: number,
) {
  const x = dataX * scale - offsetX;
  const y = dataY * scale - offsetY;
  return Math.min(x, y) < -margin || Math.max(x, y) > TILE_SIZE + margin ? null : {x, y};
}

/** Shades a disc around each city. Its size follows the population, not the city's limits. */
function drawBuiltUpAreas(canvas: Canvas, source: TileSource, palette: MapPalette) {
  for (const [dataX, dataY, , , dataRadius] of source.data.cities) {
    const radius = dataRadius * source.scale;
    const pixel = radius >= 2 && findPixel(source, dataX, dataY, radius);
    if (pixel) {
      const gradient = canvas.createRadialGradient(pixel.x, pixel.y, 0, pixel.x, pixel.y, radius);
      gradient.addColorStop(0.4, `${palette.builtUp}80`);
      gradient.addColorStop(1, `${palette.builtUp}00`);
      canvas.fillStyle = gradient;
      canvas.fillRect(pixel.x - radius, pixel.y - radius, 2 * radius, 2 * radius);
    }
  }
}

/** Without streets, the grid is what shows that the map moves. */
function drawGrid(canvas: Canvas, palette: MapPalette) {
  canvas.fillStyle = `${palette.border}30`;
  for (let offset = 0; offset < TILE_SIZE; offset += GRID_SPACING) {
    canvas.fillRect(offset, 0, 1, TILE_SIZE);
    canvas.fillRect(0, offset, TILE_SIZE, 1);
  }
}

function drawTerrain(canvas: Canvas, source: TileSource, palette: MapPalette) {
  const {data, zoom, scale, offsetX, offsetY} = source;

  /** Strokes `path` with `lineWidth` pixels or, without it, fills `path`. */
  function paintPath(path: Path2D, color: string, lineWidth?: number) {
    canvas.save();
    canvas.transform(scale, 0, 0, scale, -offsetX, -offsetY);
    if (lineWidth === undefined) {
      canvas.fillStyle = color;
      canvas.fill(path, 'evenodd');
    } else {
      canvas.strokeStyle = color;
      canvas.lineWidth = lineWidth / scale;
      canvas.stroke(path);
    }
    canvas.restore();
  }

  // The water is the map's background, so everything else is clipped to the land.
  paintPath(data.land, palette.land);
  canvas.globalCompositeOperation = 'source-atop';
  if (zoom >= MIN_BUILT_UP_ZOOM) {
    drawBuiltUpAreas(canvas, source, palette);
  }
  if (zoom <= MAX_OVERVIEW_ZOOM) {
    paintPath(data.regionBorders, `${palette.border}70`, 0.5);
    paintPath(data.rivers, palette.water, zoom / 8);
    paintPath(data.lakes, palette.water);
  } else {
    drawGrid(canvas, palette);
  }
  paintPath(data.borders, palette.border, 1);
  canvas.globalCompositeOperation = 'source-over';
}

function drawLabels(canvas: Canvas, source: TileSource, {palette, countryNames}: TileStyle) {
  function drawText(text: string, x: number, y: number) {
    canvas.strokeText(text, x, y, 2 * MAX_LABEL_HALF_WIDTH);
    canvas.fillText(text, x, y, 2 * MAX_LABEL_HALF_WIDTH);
  }

  canvas.textAlign = 'center';
  canvas.textBaseline = 'middle';
  canvas.strokeStyle = `${palette.land}b0`;
  canvas.lineWidth = 3;
  for (const [dataX, dataY, minZoom, name, , isMajor] of source.data.cities) {
    const pixel = source.zoom >= minZoom && findPixel(source, dataX, dataY, MAX_LABEL_HALF_WIDTH);
    if (pixel) {
      canvas.font = isMajor
        ? '12px Poppins-SemiBold, sans-serif'
        : '11px Poppins-Medium, sans-serif';
      canvas.fillStyle = isMajor ? palette.majorLabel : palette.label;
      canvas.beginPath();
      canvas.arc(pixel.x, pixel.y, isMajor ? 2.5 : 1.75, 0, 2 * Math.PI);
      canvas.fill();
      drawText(name, pixel.x, pixel.y + CITY_NAME_OFFSET);
    }
  }

  canvas.font = '11px Poppins-SemiBold, sans-serif';
  canvas.letterSpacing = '1px';
  canvas.fillStyle = palette.countryLabel;
  for (const [dataX, dataY, zoom, countryCode] of source.data.countries) {
    const pixel = source.zoom === zoom && findPixel(source, dataX, dataY, MAX_LABEL_HALF_WIDTH);
    if (pixel) {
      drawText(countryNames?.[countryCode]?.toUpperCase() ?? '', pixel.x, pixel.y);
    }
  }
}

export function drawTile(canvas: Canvas, source: TileSource, style: TileStyle): void {
  canvas.lineJoin = 'round';
  drawTerrain(canvas, source, style.palette);
  drawLabels(canvas, source, style);
}
