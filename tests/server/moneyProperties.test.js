import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { RECORDED_KINDS } from '@freight/domain/money';
import fc from 'fast-check';
import { signIn } from '../support/client.js';
import { AGENT_EMAIL, PRODUCTION_ENV, startGoogle } from '../support/google.js';
import { cents, faultsOfAccount, sumInCents } from '../support/ledgers.js';
import { allPages, startMarketplace } from '../support/marketplace.js';

const google = await startGoogle();
const settings = { googleKeysUrl: google.keysUrl };
const { server, make, agent } = await startMarketplace({ env: PRODUCTION_ENV, settings });
const agents = [
  agent,
  await signIn(server.url, await google.idToken({ email: AGENT_EMAIL, given_name: 'Sara' })),
];
google.stop();
const owner = await make.driverWithTruck();

const action = fc.record({
  name: fc.constantFrom('add', 'add', 'payMany', 'repeat', 'repeat', 'reverse', 'reverse', 'edit'),
  kind: fc.constantFrom(...RECORDED_KINDS),
  // From a cent to the largest amount, where floating point would no longer add up.
  amount: fc
    .tuple(fc.oneof(fc.nat(3), fc.nat(999_999_999_999)), fc.integer({ min: 10, max: 99 }))
    .map((parts) => parts.join('.')),
  pick: fc.nat(99),
});
/** In a round, two agents each send two things at once. */
const story = fc.record({
  rounds: fc.array(fc.array(action, { minLength: 4, maxLength: 4 }), {
    minLength: 4,
    maxLength: 4,
  }),
  endings: fc.constantFrom(['deliver'], ['cancel'], ['cancel', 'deliver']),
});

async function play({ rounds, endings }) {
  const service = await make.service(owner);
  const path = `/services/${service.id}/account`;
  const sent = [];
  const taken = new Set();

  async function send(author, entry, url = `/ops${path}`, body = entry) {
    sent.push(entry);
    const reply = await author.post(url, body);
    if (reply.status === 200) return taken.add(entry);
    assert.equal(entry.kind, 'reversal');
    assert.match(reply.body.code, /^(entry_reversed|entry_not_reversible|not_found)$/);
  }

  function act({ name, kind, amount, pick }, turn) {
    const [author, id, earlier] = [agents[turn % 2], randomUUID(), sent[pick % sent.length]];
    if (name === 'repeat' && earlier) return send(author, earlier);
    if (name === 'reverse' && earlier) {
      return send(author, { id, kind: 'reversal', entryId: earlier.id, note: 'A mistake' });
    }
    if (name === 'edit')
      return author.patch(`/ops/offers/${service.offerId}`, { payAmount: amount });
    if (name !== 'payMany') return send(author, { id, kind, amount });
    const payments = [{ id, serviceId: service.id, amount }];
    return send(author, { id, kind: 'payment', amount }, '/ops/payments', { payments });
  }

  for (const [index, round] of rounds.entries()) {
    const ending = endings[index - 2];
    await Promise.all([...round.map(act), ending && make[`${ending}AsAgent`](service)]);
  }
  return { account: await owner.ok.get(path), taken: [...taken] };
}

test('entries add up to the balance under repeats, reversals and two agents at once', async () => {
  let reversals = 0;
  async function holds(drawn) {
    const { account, taken } = await play(drawn);
    const service = await agent.ok.get(`/services/${account.id}`);
    assert.deepEqual([...faultsOfAccount(account, service)], []);

    const idsOf = (entries) => entries.map(({ id }) => id).sort();
    assert.deepEqual(idsOf(account.entries.filter((entry) => entry.authorName)), idsOf(taken));
    const standing = taken.filter(({ id }) => !taken.some(({ entryId }) => entryId === id));
    const sumOf = (wanted) =>
      sumInCents(standing.filter(({ kind }) => kind === wanted).map(({ amount }) => amount));
    assert.equal(
      cents(account.balance),
      cents(account.pay) +
        sumOf('extra') +
        sumOf('waiting') -
        sumOf('deduction') -
        sumOf('payment'),
    );
    reversals += taken.length - standing.length;
  }
  await fc.assert(fc.asyncProperty(fc.noBias(story), holds), {
    seed: 18,
    numRuns: 12,
    endOnFailure: true,
  });
  assert.ok(reversals > 10);

  const accounts = await allPages(owner, '/earnings/accounts?limit=5');
  const owed = sumInCents(accounts.map(({ balance }) => balance).filter((balance) => balance > 0));
  const [earned] = (await owner.ok.get('/earnings')).currencies;
  const [due] = (await agent.ok.get('/ops/accounts')).sums;
  assert.deepEqual([cents(earned.owed), cents(due.amount)], [owed, owed]);
  assert.equal(cents(earned.paid), sumInCents(accounts.map(({ paid }) => paid)));
});
