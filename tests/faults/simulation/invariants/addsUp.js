import { faultsOfAccount } from '../../../support/ledgers.js';

/** Each of the person's services has an account that adds up, with each agent's entry in it once. */
export function* addsUp(world, person, { trips, accounts }) {
  for (const trip of trips.filter(({ ownerId }) => ownerId === person.id)) {
    const account = accounts.find(({ id }) => id === trip.id);
    if (!account) {
      yield 'lost: an account';
      continue;
    }
    for (const fault of faultsOfAccount(account, trip)) yield `unbalanced: ${fault}`;
    for (const sent of world.entries.filter(({ serviceId }) => serviceId === trip.id)) {
      const [stored, again] = account.entries.filter(({ note }) => note === sent.note);
      if (!stored) yield 'lost: entry';
      else if (again) yield 'doubled: entry';
      else if (stored.kind !== sent.kind || stored.amount !== sent.amount) yield 'altered: entry';
    }
  }
}
