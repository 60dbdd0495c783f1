import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { whereabouts } from '@freight/domain/atlas/nearest';
import { townsNamed } from '@freight/domain/atlas/search';
import { townWithCode } from '@freight/domain/atlas/towns';
import { kmBetween } from '@freight/domain/distance';
import { LISTED } from '@freight/domain/roads/data/listed';
import { gatewaysOf } from '@freight/domain/roads/gateways';
import { pathOf, progressAlong } from '@freight/domain/roads/line';
import { drivesFrom, roadBetween } from '@freight/domain/roads/road';
import { ROAD_TOWNS } from '@freight/domain/roads/shortestPaths';

const town = (name) => townsNamed(name)[0];
const road = (from, to) => roadBetween(town(from), town(to));
const townsOn = ({ line }) => pathOf(line).map((point) => whereabouts(point).town);

test('a listed pair gets its shortest listed length, both ways', () => {
  assert.equal(road('Bogotá', 'Medellín').distanceKm, 438.5);
  assert.equal(
    road('Medellín', 'Bogotá').drivingMinutes,
    road('Bogotá', 'Medellín').drivingMinutes,
  );
  for (const [from, to, km, minutes] of LISTED) {
    const { source, distanceKm, drivingMinutes } = roadBetween(
      townWithCode(to),
      townWithCode(from),
    );
    assert.deepEqual(
      [source, distanceKm, drivingMinutes],
      ['listed', km, minutes],
      `${from} ${to}`,
    );
  }
});

test('the line passes the towns on the way, in order', () => {
  const passed = townsOn(road('Bogotá', 'Cali'));
  const expected = ['Bogotá', 'Fusagasugá', 'Ibagué', 'Cajamarca', 'Calarcá', 'Tuluá', 'Cali'];
  assert.deepEqual(
    passed.filter((name) => expected.includes(name)),
    expected,
  );
});

test('every town that has a road is reached, no shorter than the straight line and at a truck’s speed', () => {
  const from = town('Puerto Berrío');
  for (const { town: to, km } of drivesFrom(gatewaysOf(from))) {
    if (to === from) continue;
    const { distanceKm, drivingMinutes } = roadBetween(from, to);
    const kmh = (60 * distanceKm) / drivingMinutes;
    assert.ok(Math.abs(km - distanceKm) < 0.1, to.label);
    assert.ok(distanceKm >= kmBetween(from, to) && kmh > 15 && kmh < 57, `${to.label} ${kmh}`);
  }
});

test('between any two points near towns, the line joins them and its figures only rise', () => {
  const shift = fc.integer({ min: -100, max: 100 }).map((thousandths) => thousandths / 1000);
  const point = fc
    .tuple(fc.constantFrom(...ROAD_TOWNS.slice(0, 200)), shift, shift)
    .map(([{ lat, lng }, north, east]) => ({ lat: lat + north, lng: lng + east }));
  const holds = (from, to) => {
    const { line, distanceKm } = roadBetween(from, to);
    assert.deepEqual([pathOf(line)[0], pathOf(line).at(-1)], [from, to]);
    assert.ok(distanceKm >= 0.7 * kmBetween(from, to));
    line.slice(1).forEach((row, at) => assert.ok(row[2] >= line[at][2] && row[3] >= line[at][3]));
  };
  fc.assert(fc.property(point, point, holds), { seed: 17, numRuns: 200 });
});

test('a town with no road says so, and still has its streets', () => {
  for (const name of ['Leticia', '88001', 'Mitú', 'Inírida', 'Guapi', 'Nuquí']) {
    assert.equal(road('Bogotá', name).source, 'no_road', name);
  }
  assert.equal(roadBetween(town('Leticia'), { lat: -4.16, lng: -69.94 }).source, 'estimated');
});

test('what is left of a road is read from its line alone', () => {
  const { line, distanceKm, drivingMinutes } = road('Bogotá', 'Cali');
  const at = (name) => progressAlong(line, town(name));
  assert.equal(at('Bogotá').remainingKm, distanceKm);
  assert.equal(at('Bogotá').remainingMinutes, drivingMinutes);
  assert.ok(at('Cali').remainingKm < 0.01);
  assert.ok(Math.abs(at('Ibagué').remainingKm / road('Ibagué', 'Cali').distanceKm - 1) < 0.15);
  assert.ok(at('Melgar').offRoadKm < at('Melgar').slackKm);
  assert.ok(at('Neiva').offRoadKm > at('Neiva').slackKm);
  assert.ok(at('Jamundí').remainingKm > kmBetween(town('Jamundí'), town('Cali')));
});
