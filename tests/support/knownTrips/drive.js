import { BOGOTA, MINUTE, moved } from '../tracks.js';

const STEP_MS = 4000;
const GAIN_MPS = 2.5;

// `bend` is how much the heading wanders, in radians over 100 m.
const ROADS = {
  highway: { kmh: [60, 95], bend: 0.06 },
  mountain: { kmh: [20, 45], bend: 0.2 },
  town: { kmh: [15, 40], bend: 0.15 },
};

/**
 * A few hours of a truck's day, as it really went: its `fixes` every 4 s, each with the `metres` so
 * far, and its `stops`. It waits in a yard, runs an errand and back, and drives on with rests.
 */
export function driveTrip(chance, startAt) {
  const fixes = [{ ...BOGOTA, time: startAt, metres: 0 }];
  const stops = [];
  let heading = chance.between(0, 2 * Math.PI);

  function stepTo({ lat, lng }, stepM) {
    const { time, metres } = fixes.at(-1);
    fixes.push({ lat, lng, time: time + STEP_MS, metres: metres + stepM });
  }

  function stand(least, most) {
    const here = fixes.at(-1);
    const steps = (chance.anySize(least, most) * MINUTE) / STEP_MS;
    for (let step = 0; step < steps; step++) stepTo(here, 0);
    stops.push({ lat: here.lat, lng: here.lng, from: here.time, to: fixes.at(-1).time });
  }

  function drive({ kmh, bend }, leastKm, mostKm) {
    const cruise = chance.between(...kmh) / 3.6;
    let leftM = chance.between(leastKm, mostKm) * 1000;
    for (let speed = GAIN_MPS; speed > 0;) {
      const stepM = (speed * STEP_MS) / 1000;
      heading += chance.normal() * bend * Math.sqrt(stepM / 100);
      stepTo(moved(fixes.at(-1), stepM, heading), stepM);
      leftM -= stepM;
      speed = leftM > 0 ? Math.min(cruise, speed + GAIN_MPS) : speed - GAIN_MPS;
    }
  }

  function runErrand() {
    const first = fixes.length - 1;
    drive(ROADS.town, 1.5, 4);
    const way = fixes.slice(first);
    stand(0.2, 25);
    for (let at = way.length - 2; at >= 0; at--) {
      stepTo(way[at], way[at + 1].metres - way[at].metres);
    }
  }

  stand(1, 40);
  drive(ROADS.town, 2, 6);
  stand(15, 120);
  runErrand();
  stand(11, 30);
  for (const road of [ROADS.town, ROADS.highway, ROADS.mountain, ROADS.highway]) {
    drive(road, 2, road === ROADS.town ? 5 : 25);
    stand(0.3, 2);
    drive(road, road === ROADS.highway ? 30 : 2, road === ROADS.highway ? 60 : 10);
    stand(6, 60);
  }
  return { fixes, stops };
}
