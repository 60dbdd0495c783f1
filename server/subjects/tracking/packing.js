// An odometer as a run of 64-bit numbers, in base64. As JSON it cost a sixth of the ping route's
// time. To change the layout, have a migration clear `odometer` and set `changed_from` to the epoch.

/** Each part can `write(value, numbers)` and `read(next)`, where `next()` gives the next number. */
const number = {
  write: (value, numbers) => numbers.push(value ?? NaN),
  read(next) {
    const value = next();
    return Number.isNaN(value) ? null : value;
  },
};

const optional = (part) => ({
  write(value, numbers) {
    numbers.push(value ? 1 : 0);
    if (value) part.write(value, numbers);
  },
  read: (next) => (next() ? part.read(next) : null),
});

const listOf = (part) => ({
  write(values, numbers) {
    numbers.push(values.length);
    for (const value of values) part.write(value, numbers);
  },
  read(next) {
    const values = [];
    for (let left = next(); left > 0; left--) values.push(part.read(next));
    return values;
  },
});

function record(numberNames, others = {}) {
  const fields = [...numberNames.map((name) => [name, number]), ...Object.entries(others)].map(
    ([name, part]) => ({ name, part }),
  );
  return {
    write(value, numbers) {
      for (const { name, part } of fields) part.write(value[name], numbers);
    },
    read(next) {
      const value = {};
      for (const { name, part } of fields) value[name] = part.read(next);
      return value;
    },
  };
}

const SPOT = ['lat', 'lng', 'accuracyM'];
const STAY = [...SPOT, 'from', 'to', 'fixes'];
const spot = record(SPOT);
const place = record(STAY, { last: record([...SPOT, 'time', 'leadMs']) });
const mileage = record(['metres'], {
  place,
  leg: optional(record(['east', 'north', 'metres', 'speed'])),
  counted: spot,
  stay: record(STAY, { wokeAt: optional(spot) }),
});
const sieve = record([], { mileage: optional(mileage), held: listOf(place), ghosts: listOf(spot) });
const layout = record(['time'], { fine: sieve, rough: optional(sieve) });

export function packOdometer(odometer) {
  const numbers = [];
  layout.write(odometer, numbers);
  const bytes = Buffer.allocUnsafe(8 * numbers.length);
  numbers.forEach((value, index) => bytes.writeDoubleLE(value, 8 * index));
  return bytes.toString('base64');
}

export function unpackOdometer(text) {
  const bytes = Buffer.from(text, 'base64');
  let index = 0;
  return layout.read(() => bytes.readDoubleLE(8 * index++));
}
