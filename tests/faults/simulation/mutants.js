/** Faults put into the product's source as it loads, to show that the simulation can fail. */
export const MUTANTS = {
  'entry-twice': {
    file: 'server/subjects/money/entries.js',
    from: '...entry, id, note,',
    to: '...entry, note,',
  },
  'no-deduplication': {
    file: 'server/subjects/chat/post.js',
    from: 'const { id, text,',
    to: 'const id = crypto.randomUUID(); const { text,',
  },
  'show-before-save': {
    file: 'mobile/app/services/kernel/storage/database.js',
    from: 'committed.push(show)',
    to: 'show()',
  },
  'trust-the-clock': {
    file: 'mobile/app/services/kernel/clock/clock.js',
    from: 'at: new Date(at).toISOString()',
    to: 'at: shownAt',
  },
  'no-gps-time': {
    file: 'mobile/app/services/kernel/clock/clock.js',
    from: '? ofNow : null',
    to: '? ofNow : ofNow',
  },
  'no-uptime': {
    file: 'domain/time/phoneClock.js',
    from: '!hasRebooted && isNear(gained, 0)',
    to: 'true',
  },
  'every-phone-tracks': {
    file: 'domain/tracking/verdicts.js',
    from: 'sessionId === trackerAt(trip.turns, at)',
    to: 'true',
  },
  'repeat-refused': {
    file: 'domain/tripFlow.js',
    from: 'TRIP_ORDER.indexOf(status) > 0 &&',
    to: 'false &&',
  },
  'silent-change': {
    file: 'mobile/app/services/features/trips/progress.js',
    from: 'changes.filter(',
    to: 'changes.slice(-1).filter(',
  },
  'acknowledge-unseen': {
    file: 'server/subjects/trips/changeTerms.js',
    from: 'lte(tripChanges.version, seen.version)',
    to: 'undefined',
  },
  'late-terms-apply': {
    file: 'server/subjects/trips/changeTerms.js',
    from: 'changesMissedBy(service, delivery)',
    to: '[]',
  },
  'last-save-wins': {
    file: 'server/platform/edits.js',
    from: 'if (clashes.length === 0) return values;',
    to: 'return edit.mine;',
  },
  'blind-decision': {
    file: 'server/subjects/trips/access.js',
    from: 'version !== trip.version',
    to: 'false',
  },
  'restore-unnoticed': {
    file: 'server/platform/database/runs.js',
    from: 'around.length === 0',
    to: 'true',
  },
  'lost-service-dropped': {
    file: 'server/subjects/unplaced/lostServices.js',
    from: 'earlier.closedAt : cameToNothing',
    to: 'true : true',
  },
  'pings-not-kept': {
    file: 'mobile/app/services/kernel/restore/acknowledged.js',
    from: 'const text =',
    to: "if (kind === 'pings') return; const text =",
  },
  'load-stays-open': {
    file: 'server/subjects/trips/offerOfTrip.js',
    from: "offer.status === 'open'",
    to: 'false',
  },
};

let mutant;

// The two hooks that `register` of node:module calls.
export function initialize(name) {
  mutant = MUTANTS[name];
}

export async function load(url, context, nextLoad) {
  const loaded = await nextLoad(url, context);
  if (!url.endsWith(mutant.file)) return loaded;
  const source = String(loaded.source);
  if (!source.includes(mutant.from)) throw new Error(`${mutant.file} has no "${mutant.from}"`);
  return { ...loaded, source: source.replace(mutant.from, mutant.to) };
}
