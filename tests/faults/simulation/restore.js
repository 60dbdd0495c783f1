import { selectRecords } from '../../../mobile/app/services/kernel/records/slice.js';
import { selectIsLost } from '../../../mobile/app/services/kernel/restore/lost.js';
import { dumpDatabase } from '../../../server/workflows/backup/dump.js';
import { loadDatabase } from '../../../server/workflows/backup/load.js';
import { temporaryFolder } from '../../support/process.js';
import { openPage } from './agentActions.js';
import { readServer } from './serverState.js';

export async function backUp({ world }) {
  const { db, runs } = world.backend.server.context;
  const folder = temporaryFolder();
  // The clock has leapt since the server last noted that it runs.
  await runs.beat();
  world.backup = {
    folder,
    edits: [...world.edits],
    entries: [...world.entries],
    manifest: await dumpDatabase(db, folder),
  };
}

/** Puts the backup back, and notes what the server held `before` and `after`. No phone may be connected. */
export async function goBack(world, restart) {
  const { folder, manifest, edits, entries } = world.backup;
  // This ends the requests that are under way.
  await restart();
  const before = await readServer(world);
  await loadDatabase(world.backend.server.context.db, folder, manifest);
  await restart();
  world.restored = { before, after: await readServer(world) };
  world.edits = edits;
  world.entries = entries;

  const replies = await Promise.all(
    world.offers.map(({ id }) => world.agent.get(`/ops/offers/${id}`)),
  );
  world.offers = replies.filter(({ status }) => status === 200).map(({ body }) => body);
  for (const agent of world.agents) await openPage(agent, world.offers[0].id);
}

// A phone no longer holds the shipper's number once its service has ended.
const askShipper = ({ restored }, serviceId) =>
  [...restored.before.values()]
    .flatMap((held) => held.wholeTrips)
    .find(({ id }) => id === serviceId)?.offer.shipperPhone;

/** An agent puts back each lost service, or closes its case if that is refused. Tells whether there was any. */
export async function dealWithCases({ world, agent }) {
  if (!world.restored) return false;
  const isOurs = ({ person }) => world.people.some(({ id }) => id === person.id);
  const { items } = await agent.ok.get('/ops/unplaced?limit=200');
  const cases = items.filter(({ copies, entries }) => [...copies, ...entries].some(isOurs));
  for (const { id, hasService, lastReceivedAt, copies } of cases) {
    const [copy] = hasService ? [] : copies;
    const choice = { userId: copy?.person.id, shipperPhone: askShipper(world, id) };
    const reply = copy && (await agent.post(`/ops/unplaced/${id}/reinstate`, choice));
    if (reply?.status !== 200) await agent.ok.post(`/ops/unplaced/${id}/close`, { lastReceivedAt });
    else if (!world.offers.some((offer) => offer.id === reply.body.offerId)) {
      world.offers.push(await agent.ok.get(`/ops/offers/${reply.body.offerId}`));
    }
  }
  return cases.length > 0;
}

export const holdsLostCancellation = ({ phone: { state } }) =>
  Object.values(selectRecords(state, 'trip')).some(
    ({ id, status }) => status === 'cancelled' && selectIsLost(state, id),
  );
