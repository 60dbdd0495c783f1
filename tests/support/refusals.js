import assert from 'node:assert/strict';

/** Asserts that a client's reply, or the promise of one, is this refusal. Gives its body. */
export async function assertRefused(reply, status, code) {
  const { body, ...actual } = await reply;
  assert.deepEqual([actual.status, body.code], [status, code], JSON.stringify(body));
  return body;
}

/** Asserts a 400 that blames exactly these fields. */
export async function assertInvalid(reply, ...fields) {
  const body = await assertRefused(reply, 400, 'invalid_input');
  assert.deepEqual(Object.keys(body.fields).sort(), fields.sort());
  return body.fields;
}

/** Counts replies by their code, with 'ok' for a success. */
export function tally(replies) {
  const counts = {};
  for (const { status, body } of replies) {
    const outcome = status === 200 ? 'ok' : body.code;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

/** For a phone's `link.intercept`: answers every step with a refusal in the server's shape. */
export function refuseSteps({ path }) {
  if (!path.endsWith('/status')) return undefined;
  const body = JSON.stringify({ code: 'refused', message: 'Not today' });
  return { status: 409, headers: { 'content-type': 'application/json' }, body };
}
