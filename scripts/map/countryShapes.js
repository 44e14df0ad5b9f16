const countryCodes = require('i18n-iso-countries');
const {feature} = require('topojson-client');
const world = require('world-atlas/countries-10m.json');

/** @param {[longitude: number, latitude: number][]} points */
function getBox(points) {
  const longitudes = points.map(([longitude]) => longitude);
  const latitudes = points.map(([, latitude]) => latitude);
  return {
    west: Math.min(...longitudes),
    south: Math.min(...latitudes),
    east: Math.max(...longitudes),
    north: Math.max(...latitudes),
  };
}

/** The shoelace formula on an equal-area projection. One unit is about 350,000 km². */
function getArea(ring) {
  const points = ring.map(([longitude, latitude]) => [
    longitude,
    Math.sin((latitude * Math.PI) / 180),
  ]);
  const terms = points.slice(1).map(([x, y], index) => points[index][0] * y - x * points[index][1]);
  return Math.abs(terms.reduce((sum, term) => sum + term, 0));
}

/** Continues a line past ±180° instead of letting it jump across the map. */
function unwrapLine(line) {
  let previousLongitude = line[0][0];
  return line.map(([longitude, latitude]) => {
    previousLongitude = longitude + 360 * Math.round((previousLongitude - longitude) / 360);
    return [previousLongitude, latitude];
  });
}

function listPolygons({geometry}) {
  const polygons = geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
  return polygons.map(rings => rings.map(unwrapLine));
}

/** The outlines of each country's land masses, largest first, by ISO 3166-1 alpha-2 code. */
function getOutlinesByCountry() {
  const outlinesByCountry = new Map();
  const countries = feature(world, world.objects.countries).features.filter(({id}) => id);
  for (const country of countries) {
    const code = countryCodes.numericToAlpha2(country.id);
    const outlines = listPolygons(country).map(([ring]) => ({ring, area: getArea(ring)}));
    outlines.push(...(outlinesByCountry.get(code) ?? []));
    outlinesByCountry.set(
      code,
      outlines.sort((first, second) => second.area - first.area),
    );
  }
  return outlinesByCountry;
}

module.exports = {getBox, getOutlinesByCountry, listPolygons};
