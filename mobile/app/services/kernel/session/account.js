import { putRecordRows } from '../records/records.js';

// The `account` row says whose data the phone holds. Without it, all that is stored is left over.

export async function readAccount(database) {
  const [account] = await database.all('SELECT * FROM account');
  return account ?? null;
}

const MAY_NAME_THE_USER = [
  ['records', 'body'],
  ['outbox', 'body'],
  ['acknowledged', 'body'],
  ['messages', 'body'],
  ['drafts', 'key'],
];

// A server that has lost the account gives the same person a new id. Their work stays theirs.
async function followNewId(tx, oldId, newId) {
  for (const [table, column] of MAY_NAME_THE_USER) {
    await tx.run(`UPDATE ${table} SET ${column} = replace(${column}, ?, ?)`, [oldId, newId]);
  }
}

/** Any other person's data must have been wiped. */
export function saveAccount(database, user) {
  return database.transaction(async (tx) => {
    const held = await readAccount(tx);
    if (held && held.id !== user.id) await followNewId(tx, held.id, user.id);
    await tx.run('DELETE FROM account');
    await tx.run('INSERT INTO account VALUES (?, ?, 0)', [user.id, user.authSubject]);
    await tx.run("DELETE FROM records WHERE kind = 'profile'");
    await putRecordRows(tx, 'profile', [user]);
  });
}

/** From here on, a start finds no account and wipes the rest. */
export const disownAccount = (database, alongside) =>
  database.transaction(async (tx) => {
    await tx.run('DELETE FROM account');
    await alongside(tx);
  });

const releaseDevice = ({ device, features, log }) =>
  features.map(({ name, releaseDevice: release }) =>
    release?.(device).catch(log.noting(`${name}.release`)),
  );

/** Hides the account's data, and keeps it in case the same person signs in again. */
export async function lockAccount({ database, device, features, log }) {
  await Promise.all(releaseDevice({ device, features, log }));
  await database.transaction((tx) => tx.run('UPDATE account SET isLocked = 1'));
}

function deleteAllRows(database) {
  return database.transaction(async (tx) => {
    const tables = await tx.all(
      "SELECT name FROM sqlite_master WHERE type = 'table' AND name <> 'signOuts'",
    );
    for (const { name } of tables) await tx.run(`DELETE FROM ${name}`);
  });
}

/** The rows go first, at once, so a wipe that is cut short is seen and finished at the next start. */
export async function wipeAccount({ database, device, features, log }) {
  const rowsWent = await deleteAllRows(database).then(
    () => true,
    () => false,
  );
  const steps = [device.secrets.clear(), device.files.wipe(), device.cache.clear()];
  await Promise.allSettled([...steps, ...releaseDevice({ device, features, log })]);
  // On a full disk even deleting needs room, which the photos have now given back.
  if (!rowsWent) await deleteAllRows(database);
  await Promise.all(steps);
  await database.shred();
}
