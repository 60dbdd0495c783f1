import fc from 'fast-check';

const PHONES = 4;
const STEPS = 54;
const RESTORE_EVERY = 5;

export const hasRestore = (seed) => seed % RESTORE_EVERY === 0;

// How often each kind of step comes. The names are those of userActions, agentActions and faults.
const WEIGHTS = {
  accept: 3,
  raceForOffer: 2,
  workOnTrip: 42,
  photographIncident: 3,
  removePhoto: 3,
  cancelTrip: 1.5,
  acknowledge: 4,
  drive: 16,
  takeOver: 4,
  sendMessage: 8,
  sendPhotoMessage: 2,
  addVehicle: 2,
  editVehicle: 3,
  removeVehicle: 2,
  dismissRefusals: 1,
  switchAccount: 2,

  reply: 2,
  publishOffer: 1,
  editOffer: 8,
  cancelFromOperations: 2,
  recordDelivery: 0.7,
  settle: 3,
  editUnheard: 1.5,
  cancelUnheard: 1.5,
  approveVehicles: 2,

  loseSignal: 4,
  regainSignal: 5,
  leaveOrReturn: 2,
  killAtWrite: 2.5,
  fillDisk: 1,
  skewClock: 6,
  sleep: 1.5,
  reboot: 1,
  expireTokens: 1,
  restartServer: 0.3,
};

// Chance alone would seldom have an agent act on the very trip that goes on without signal.
const unheard = (act) => [
  'loseSignal',
  'openService',
  act,
  'acknowledge',
  'workOnTrip',
  'workOnTrip',
  'regainSignal',
];
const SEQUENCES = {
  editUnheard: unheard('editOffer'),
  cancelUnheard: unheard('cancelFromOperations'),
};

// What befalls the phone in the middle of a user's step. The names are those of MISHAPS in faults.
const MISHAP_WEIGHTS = { none: 87, killAtCommit: 7, killSoon: 3, fillDisk: 3 };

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
const step = fc.record({
  name: weighted(WEIGHTS),
  phone: fc.nat(PHONES - 1),
  mishap: weighted(MISHAP_WEIGHTS),
  pick,
});
const fate = fc.record({ name: weighted({ ...FATES, ...LATE_FATES }), pick });
const spellOut = (drawn) =>
  (SEQUENCES[drawn.name] ?? [drawn.name]).map((name) => ({ ...drawn, name }));
// About four times a seed, an agent's entry in a service's account follows a step.
const withEntry = (drawn) =>
  drawn.pick % 13 > 0 ? drawn : [drawn, { ...drawn, name: 'recordEntry', pick: drawn.pick / 13 }];
const scenario = fc.record({
  steps: exactly(STEPS, step).map((steps) => steps.flatMap(withEntry).flatMap(spellOut)),
  fates: exactly(PHONES, exactly(101, fate)),
  backUpAt: fc.nat(25),
  stepsLost: fc.integer({ min: 8, max: 30 }),
});

// No phone can give back what an agent decided, nor what it erased on signing out.
const DECISIONS = ['editOffer', 'cancelFromOperations', 'recordDelivery', 'settle', 'recordEntry'];
const without = (names, steps) => steps.filter(({ name }) => !names.includes(name));

function withRestore({ steps, backUpAt, stepsLost }) {
  const named = (name) => ({ ...steps[0], name });
  const later = without(['switchAccount'], steps.slice(backUpAt));
  const after = later.slice(stepsLost);
  return [
    ...steps.slice(0, backUpAt),
    ...['backUp', 'publishOffer', 'raceForOffer'].map(named),
    ...without(DECISIONS, later.slice(0, stepsLost)),
    named('restore'),
    ...after.toSpliced(after.length / 2, 0, named('dealWithCases')),
  ];
}

/** A seed's `steps`, and for each phone the `fates` that its traffic meets in turn. */
export function scenarioOf(seed) {
  const [drawn] = fc.sample(fc.noBias(scenario), { seed, numRuns: 1 });
  return { ...drawn, steps: hasRestore(seed) ? withRestore(drawn) : drawn.steps };
}

export const choose = (options, number) => options[number % options.length];
