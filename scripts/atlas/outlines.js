import { createRequire } from 'node:module';
import { feature } from 'topojson-client';
import { presimplify } from 'topojson-simplify';

const NEARBY = { south: -8, north: 15, west: -84, east: -62 };
// Bends in a coast or border that enclose fewer square degrees than this are dropped.
const SMALLEST_BEND = { home: 0.0002, nearby: 0.004, far: 1.5 };

const isNearby = ([lng, lat]) =>
  lat > NEARBY.south && lat < NEARBY.north && lng > NEARBY.west && lng < NEARBY.east;

/** A ring as rounded [lat, lng], running on past 180° where it crosses the date line. */
function toRing(points) {
  let previous = points[0][0];
  return points.map(([lng, lat]) => {
    previous = lng + 360 * Math.round((previous - lng) / 360);
    return [lat, previous].map((degrees) => Number(degrees.toFixed(2)));
  });
}

export function buildOutlines() {
  const world = presimplify(createRequire(import.meta.url)('world-atlas/countries-10m.json'));
  const countries = world.objects.countries.geometries.filter(
    ({ properties }) => properties.name !== 'Antarctica',
  );
  const home = countries.find(({ properties }) => properties.name === 'Colombia');

  // Two countries share the arc of their border, so thinning arcs leaves no gap between them.
  const homeArcs = new Set(home.arcs.flat(2).map((index) => (index < 0 ? ~index : index)));
  world.arcs = world.arcs.map((arc, index) =>
    arc.filter(([lng, lat, bend]) => {
      const abroad = isNearby([lng, lat]) ? SMALLEST_BEND.nearby : SMALLEST_BEND.far;
      return bend >= (homeArcs.has(index) ? SMALLEST_BEND.home : abroad);
    }),
  );

  const ringsOf = (country) => {
    const { type, coordinates } = feature(world, country).geometry;
    return (type === 'Polygon' ? [coordinates] : coordinates)
      .map(([outerRing]) => toRing(outerRing))
      .filter((ring) => ring.length > 4);
  };
  return {
    HOME_RINGS: ringsOf(home),
    ABROAD_RINGS: countries.filter((country) => country !== home).flatMap(ringsOf),
  };
}
