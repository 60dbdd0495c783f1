import { createLanes } from '../sync/lanes.js';

const UNPACED = { get() {}, set() {} };

/** Takes sign-outs to the server, however long the phone is offline. What it keeps signs nobody in. */
export function startSignOuts({ device, config, database, scope, send, log }) {
  const post = (data) => send({ method: 'post', url: '/auth/sign-out', data });
  const lanes = createLanes({
    scope,
    timing: config.timing,
    now: device.now,
    pacing: UNPACED,
    log,
  });

  const lane = lanes.open('signOuts', async () => {
    const [row] = await database.all('SELECT token FROM signOuts LIMIT 1');
    if (!row) return false;
    await post({ signOutToken: row.token });
    await database.transaction((tx) => tx.run('DELETE FROM signOuts WHERE token = ?', [row.token]));
    return true;
  });
  scope.onClose(device.network.subscribe((seemsUp) => seemsUp && lane.hurry()));

  lane.wake();

  return {
    /** Joins the transaction that gives up the account. */
    keep: (tx, { signOutToken }) =>
      signOutToken && tx.run('INSERT OR IGNORE INTO signOuts VALUES (?)', [signOutToken]),
    /** The first try needs nothing stored, so it also works on a full phone. */
    send: ({ refreshToken }) =>
      post({ refreshToken }).catch(log.noting('session/revoke')).then(lane.hurry),
  };
}
