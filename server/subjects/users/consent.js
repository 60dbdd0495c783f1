import { users } from '../../db/schema/users.js';
import { revise, transact } from '../../platform/database/transact.js';
import { lockCaller } from './saves.js';

const MOST_KEPT = 50;

/** Notes that the user authorises the use of their data, once for each version of the policy. */
export function recordConsent(context, userId, version) {
  const policyVersion = version ?? context.settings.policyVersion;
  return transact(context, async (tx) => {
    const { caller } = await lockCaller(tx, userId);
    if (caller.consents.some((given) => given.policyVersion === policyVersion)) return caller;
    const consent = { policyVersion, givenAt: new Date(context.now()).toISOString() };
    return revise(tx, users, caller, { consents: [...caller.consents, consent].slice(-MOST_KEPT) });
  });
}
