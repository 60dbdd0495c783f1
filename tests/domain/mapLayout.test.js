import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  boxAround,
  boxesOverlap,
  estimateTextWidth,
  placeTownLabels,
  TOWN_FONT_SIZE,
} from '@freight/domain/atlas/townLabels';
import { pathOf } from '@freight/domain/roads/line';
import { roadBetween } from '@freight/domain/roads/road';
import { ROAD_TOWNS } from '@freight/domain/roads/shortestPaths';
import fc from 'fast-check';
import { boundsOf, fitView, visiblePoints } from '@freight/domain/atlas/mapView';
import { layOutNames } from '../../mobile/app/components/maps/outlineNames.js';

const SIZE = { width: 358, height: 220 };
const degrees = (most) => fc.double({ min: -most, max: most, noNaN: true });

test('a map shows all of its points, wherever and however close they are', () => {
  const points = fc.array(fc.record({ lat: degrees(90), lng: degrees(180) }), { minLength: 1 });
  fc.assert(
    fc.property(points, (content) => {
      for (const { x, y } of content.map(fitView(boundsOf(content), SIZE).project)) {
        assert.ok(x > 0 && x < SIZE.width && y > 0 && y < SIZE.height, `${x}, ${y}`);
      }
    }),
    { seed: 7, numRuns: 500 },
  );
});

test('a long path is drawn with a few hundred points, and keeps both ends', () => {
  const path = Array.from({ length: 200_000 }, (_, step) => ({
    lat: 4.6 + step / 100_000,
    lng: -74 - step / 100_000,
  }));
  const drawn = visiblePoints(path, fitView(boundsOf(path), SIZE), 1.5);
  assert.ok(drawn.length > 50 && drawn.length < 300, `${drawn.length} points`);
  assert.deepEqual([drawn[0], drawn.at(-1)], [path[0], path.at(-1)]);
});

test('a name with wide letters is left out, not clipped, at the right edge', () => {
  // The name that most exceeds its estimate, as Chromium measures it in Poppins.
  const [name, drawnWidth] = ['Campamento', 78.4];
  const labels = Array.from({ length: SIZE.width }, (_, x) => {
    const project = (town) => ({ x: town.name === name ? x : -1, y: 100 });
    return placeTownLabels({ project, size: SIZE });
  }).flat();
  assert.ok(labels.length > 200, `${labels.length} places`);
  assert.ok(labels.at(-1).textX + drawnWidth <= SIZE.width, `from ${labels.at(-1).textX}`);
});

test('a city whose name the road would cross is named on its other side', () => {
  const named = (name) => ROAD_TOWNS.find((town) => town.name === name);
  const road = pathOf(roadBetween(named('Funza'), named('Pasto')).line);
  const { project } = fitView(boundsOf(road), SIZE);
  const labels = placeTownLabels({ project, size: SIZE, lines: [road] });
  assert.equal(labels.find(({ town }) => town.name === 'Cali')?.isLeft, true);
});

test('no name covers another or a marker, on any road and wherever the truck is', () => {
  const town = fc.constantFrom(...ROAD_TOWNS.slice(0, 150));
  const holds = (origin, destination, step) => {
    const road = pathOf(roadBetween(origin, destination).line);
    const position = road[step % road.length];
    const view = fitView(boundsOf(road), SIZE);
    const { ends, towns } = layOutNames(view, {
      origin,
      destination,
      road,
      position,
      path: [],
      stops: [],
    });
    const names = [
      ...ends.map(({ box }) => box),
      ...towns.map(({ town: { name }, textX, y, isLeft }) => {
        const half = estimateTextWidth(name, TOWN_FONT_SIZE) / 2;
        return boxAround({ x: isLeft ? textX - half : textX + half, y }, half, TOWN_FONT_SIZE / 2);
      }),
    ];
    const markers = [origin, destination, position].map((at) => boxAround(view.project(at), 15));
    names.forEach((name, index) => {
      assert.ok(![...names.slice(index + 1), ...markers].some((box) => boxesOverlap(name, box)));
    });
  };
  fc.assert(fc.property(town, town, fc.nat(), holds), { seed: 17, numRuns: 400 });
});
