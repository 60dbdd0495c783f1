import { ABROAD_RINGS, HOME_RINGS } from './data/outlines.js';
import { TOWNS } from './towns.js';
import { boundsOf, svgLine } from './mapView.js';

const SETTLEMENTS_SHOWN = 70;

function toShape(ring) {
  const points = ring.map(([lat, lng]) => ({ lat, lng }));
  return { points, ...boundsOf(points) };
}
const abroad = ABROAD_RINGS.map(toShape);
const home = HOME_RINGS.map(toShape);

function svgShapes(shapes, view) {
  const isInView = ({ south, north, west, east }) => {
    const first = view.project({ lat: north, lng: west });
    const last = view.project({ lat: south, lng: east });
    return last.x > 0 && last.y > 0 && first.x < view.size.width && first.y < view.size.height;
  };
  return shapes
    .filter(isInView)
    .map(({ points }) => `${svgLine(points, view)}Z`)
    .join('');
}

/** The larger towns as faint discs, by size. Inland, they are all the landscape there is. */
function svgSettlements({ project, size, pixelsPerKm }) {
  return TOWNS.map((town) => ({ ...project(town), population: town.population }))
    .filter(({ x, y }) => x > 0 && y > 0 && x < size.width && y < size.height)
    .slice(0, SETTLEMENTS_SHOWN)
    .map(({ x, y, population }) => {
      const scale = Math.min(1, Math.sqrt(pixelsPerKm * 2));
      const radius = Number((Math.max(2, Math.cbrt(population) / 14) * scale).toFixed(1));
      const half = (across) => `a${radius} ${radius} 0 1 0 ${across} 0`;
      return `M${(x - radius).toFixed(1)} ${y.toFixed(1)}${half(2 * radius)}${half(-2 * radius)}`;
    })
    .join('');
}

export const layOutLand = (view) => ({
  abroad: svgShapes(abroad, view),
  home: svgShapes(home, view),
  settlements: svgSettlements(view),
});
