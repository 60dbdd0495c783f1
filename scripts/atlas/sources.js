import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'csv-parse/sync';

const TERRAINS = ['flat', 'rolling', 'mountain', 'urban', 'unpaved'];
// A six-axle tractor and trailer with 34 tonnes.
const TRUCK = 'C3S3';

/** Reads DANE's municipalities and the Ministry's routes. docs/places-and-roads.md has the format. */
export function readSources(folder) {
  const read = (name) => parse(readFileSync(join(folder, name)), { columns: true, bom: true });
  const speeds = read('speeds.csv').find(({ configuration }) => configuration === TRUCK);
  return {
    municipalities: read('municipalities.csv').map((row) => ({
      code: row.code,
      name: row.name,
      lat: Number(row.centroid_lat),
      lng: Number(row.centroid_lng),
    })),
    routes: read('routes.csv').map((row) => ({
      ends: [row.from_code, row.to_code].map((code) => ({
        code: code.slice(0, 5),
        isVillage: !code.endsWith('000'),
      })),
      km: Number(row.km),
      minutes: TERRAINS.reduce((sum, terrain) => sum + (60 * row[terrain]) / speeds[terrain], 0),
      via: row.via,
    })),
  };
}
