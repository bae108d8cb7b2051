import { boundsOf } from '../../../regions/region-geometry.js';

const LONGEST_SIDE = 1000;

// Draws regions as SVG paths in one box, north up. Points are rounded to whole units and repeats
// dropped, which shrinks a 50 MB file to what a screen can show of it.
export function drawOutlines(regions) {
  const geometries = regions.map(({ polygon }) => polygon);
  const { west, south, east, north } = boundsOf({ type: 'GeometryCollection', geometries });
  // A degree of longitude is shorter than one of latitude, except at the equator.
  const squeeze = Math.cos(((south + north) / 2) * (Math.PI / 180));
  const scale = LONGEST_SIDE / (Math.max((east - west) * squeeze, north - south) || 1);
  const toX = (lng) => Math.round((lng - west) * squeeze * scale);
  const toY = (lat) => Math.round((north - lat) * scale);

  function drawRing(ring) {
    const points = ring.map(([lng, lat]) => `${toX(lng)},${toY(lat)}`);
    return `M${points.filter((point, index) => point !== points[index - 1]).join(' ')}Z`;
  }

  return {
    width: toX(east),
    height: toY(south),
    outlines: regions.map(({ name, polygon }) => ({
      name,
      path: polygon.coordinates.flat().map(drawRing).join(''),
    })),
  };
}
