import assert from 'node:assert/strict';
import { test } from 'node:test';
import { placeTownLabels } from '@freight/domain/atlas/townLabels';
import fc from 'fast-check';
import { boundsOf, fitView, visiblePoints } from '../../mobile/app/components/maps/mapView.js';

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
