import fc from 'fast-check';

export const PHONES = 3;
const STEPS = 50;

// How often each kind of step comes. The names are those of userActions, agentActions and faults.
const WEIGHTS = {
  accept: 9,
  raceForOffer: 3,
  workOnTrip: 38,
  photographIncident: 3,
  removePhoto: 4,
  cancelTrip: 2,
  drive: 12,
  sendMessage: 7,
  sendPhotoMessage: 2,
  addVehicle: 2,
  editVehicle: 3,
  removeVehicle: 2,
  dismissRefusals: 1,
  switchAccount: 2,

  reply: 2,
  publishOffer: 1,
  changePay: 1,
  cancelFromOperations: 2,
  approveVehicles: 2,

  loseSignal: 4,
  regainSignal: 5,
  leaveOrReturn: 2,
  killAtWrite: 5,
  fillDisk: 2,
  skewClock: 2,
  expireTokens: 1,
  restartServer: 0.3,
};

const FATES = { pass: 78, dropRequest: 4, dropReply: 5, duplicate: 4, slowRequest: 2 };
const LATE_FATES = { slowReply: 3, arriveLate: 2, repeatLate: 2 };

const weighted = (weights) =>
  fc.oneof(
    ...Object.entries(weights).map(([name, weight]) => ({
      arbitrary: fc.constant(name),
      weight: weight * 10,
    })),
  );
const exactly = (length, item) => fc.array(item, { minLength: length, maxLength: length });

// `pick` chooses among whatever the step finds on the screen when its turn comes.
const pick = fc.nat(9999);
const step = fc.record({ name: weighted(WEIGHTS), phone: fc.nat(PHONES - 1), pick });
const fate = fc.record({ name: weighted({ ...FATES, ...LATE_FATES }), pick });
const scenario = fc.record({
  steps: exactly(STEPS, step),
  fates: exactly(PHONES, exactly(101, fate)),
});

/** A seed's `steps`, and for each phone the `fates` that its traffic meets in turn. */
export const scenarioOf = (seed) => fc.sample(fc.noBias(scenario), { seed, numRuns: 1 })[0];

export const choose = (options, number) => options[number % options.length];
