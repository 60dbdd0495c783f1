import { and, eq, inArray, sql } from 'drizzle-orm';
import { media } from '../../db/schema/media.js';
import { Refusal } from '../../platform/errors.js';
import { isWholeJpeg } from './jpeg.js';
import { hashOf, keyOf } from './photoStores.js';
import { isInUse } from './uses.js';

async function storeNew({ db, photoStore, now }, photo, jpeg) {
  await photoStore.put(keyOf(photo), jpeg);
  const [kept] = await db
    .insert(media)
    .values({ ...photo, bytes: jpeg.length, createdAt: new Date(now()) })
    // An update that changes nothing, so that the winner of a race comes back.
    .onConflictDoUpdate({ target: media.id, set: { id: photo.id } })
    .returning();
  if (kept.hash !== photo.hash) await photoStore.remove(keyOf(photo));
  return kept;
}

/** Stores a JPEG, the bytes before the row. Saving the same photo again changes nothing. */
export async function saveMedia(context, { id, userId, jpeg }) {
  if (!isWholeJpeg(jpeg)) throw new Refusal(400, 'not_a_jpeg', { file: 'not_a_jpeg' });
  const hash = hashOf(jpeg);
  const [known] = await context.db.select().from(media).where(eq(media.id, id));
  const kept = known ?? (await storeNew(context, { id, uploaderId: userId, hash }, jpeg));
  if (kept.hash !== hash || kept.uploaderId !== userId) throw new Refusal(409, 'media_id_taken');
}

async function missingAmong(db, userId, ids) {
  const wanted = ids.filter(Boolean);
  if (wanted.length === 0) return [];
  const found = await db
    .select({ id: media.id })
    .from(media)
    .where(and(inArray(media.id, wanted), eq(media.uploaderId, userId)))
    .for('key share');
  return wanted.filter((id) => !found.some((row) => row.id === id));
}

/** Refuses unless the user uploaded every one of these photos. Null ids are skipped. */
export async function requireOwnMedia(db, userId, ids) {
  if ((await missingAmong(db, userId, ids)).length > 0) throw new Refusal(409, 'media_missing');
}

/** The same for a form's photos, by field. After a restore, its user must know which to take again. */
export async function requireOwnDocuments(db, userId, values, names) {
  const missing = await missingAmong(
    db,
    userId,
    names.map((name) => values[name]),
  );
  if (missing.length === 0) return;
  const lacking = names.filter((name) => missing.includes(values[name]));
  const fields = Object.fromEntries(lacking.map((name) => [name, 'document_missing']));
  throw new Refusal(409, 'media_missing', fields);
}

/** Erases the uploads that match a condition and that no record uses. Returns how many. */
export async function eraseUnusedMedia({ db, photoStore }, condition, signal) {
  const isErasable = and(condition, sql`not ${isInUse}`);
  let erased = 0;
  for (;;) {
    const batch = await db.select({ id: media.id }).from(media).where(isErasable).limit(100);
    if (batch.length === 0 || signal?.aborted) return erased;
    for (const { id } of batch) {
      // The row goes only if its bytes do, so a failure leaves something to try again.
      await db.transaction(async (tx) => {
        const [row] = await tx
          .delete(media)
          .where(and(eq(media.id, id), isErasable))
          .returning();
        if (!row) return;
        await photoStore.remove(keyOf(row));
        erased += 1;
      });
    }
  }
}
