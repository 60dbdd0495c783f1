import { LIMITS } from '@freight/domain/limits';

import { t } from '../../../content/index.js';
import { NotSaved, Refusal } from '../errors.js';
import { createSharedWork } from '../sync/sharedWork.js';
import { postPhoto } from './postPhoto.js';
import { selectUpload, uploadChanged, uploadForgotten } from './slice.js';

const IS_UNUSED = `media.id NOT IN (SELECT id FROM media WHERE uploadState = 'pinned')
  AND NOT EXISTS (SELECT 1 FROM outbox WHERE instr(body, media.id))
  AND NOT EXISTS (SELECT 1 FROM drafts WHERE instr(value, media.id))`;

/** Photos on the phone. One stays in durable storage while a draft or an entry, queued or kept, names it. */
export async function openMedia({ device, config, db, store, api, files, acknowledged, log }) {
  const rows = await db.all('SELECT id, uploadState FROM media');
  for (const row of rows) store.dispatch(uploadChanged(row));

  const keptThisRun = new Set();
  const shareDownload = createSharedWork();
  const stateOf = (id) => selectUpload(store.getState(), id)?.uploadState;
  const show = (id, uploadState, progress) =>
    stateOf(id) && store.dispatch(uploadChanged({ id, uploadState, progress }));

  function mark(id, uploadState) {
    show(id, uploadState);
    return db.transaction((tx) =>
      tx.run('UPDATE media SET uploadState = ? WHERE id = ?', [uploadState, id]),
    );
  }

  /** Saves a processed picture and returns its media id. `alongside(tx, id)` joins the transaction. */
  async function keep(picture, alongside) {
    const id = device.uuid();
    keptThisRun.add(id);
    const bytes = await files.keep(id, picture.uri).catch((cause) => {
      throw new NotSaved(cause);
    });
    try {
      await db.transaction(async (tx) => {
        await tx.run("INSERT INTO media VALUES (?, ?, 'queued')", [id, bytes]);
        tx.afterCommit(() => store.dispatch(uploadChanged({ id, uploadState: 'queued' })));
        await alongside?.(tx, id);
      });
    } catch (error) {
      await files.remove(id).catch(log.noting('media/remove'));
      throw error;
    }
    return id;
  }

  /** Makes sure that the server has the photo. One that the phone does not track came from there. */
  async function upload(id) {
    if ([undefined, 'done'].includes(stateOf(id))) return;
    try {
      const part = await files.uploadPart(id);
      if (!part) throw new Refusal({ code: 'photo_lost', message: t('problems.photoLost') });
      show(id, 'uploading');
      const onProgress = (progress) => show(id, 'uploading', progress);
      await postPhoto({ api, timing: config.timing, id, part, onProgress });
    } catch (error) {
      show(id, 'failed');
      throw error;
    }
    await mark(id, 'done');
  }

  /** Lets go of those photos that nothing names any more. */
  async function collect(ids) {
    for (const id of ids) {
      const isGone = await db.transaction(async (tx) => {
        const [{ isUnused }] = await tx.all(
          `SELECT ${IS_UNUSED} AS isUnused FROM (SELECT ? AS id) AS media`,
          [id],
        );
        if (!isUnused) return false;
        await tx.run('DELETE FROM media WHERE id = ?', [id]);
        tx.afterCommit(() => store.dispatch(uploadForgotten(id)));
        return !(await acknowledged.photoIds(tx)).includes(id);
      });
      if (isGone) await files.remove(id);
    }
  }

  /** Answers again for photos that were sent. They go once more only if the server asks. */
  async function reclaim(tx, ids) {
    for (const id of ids) {
      await tx.run("INSERT OR IGNORE INTO media VALUES (?, ?, 'done')", [id, LIMITS.photoBytes]);
      tx.afterCommit(() => store.dispatch(uploadChanged({ id, uploadState: 'done' })));
    }
  }

  /** Removes what an earlier run left behind: a retaken photo, or a file saved just before a crash. */
  async function sweep() {
    const spared = new Set(await acknowledged.photoIds(db));
    const isOrphan = (id) => !stateOf(id) && !keptThisRun.has(id) && !spared.has(id);
    await collect([...(await files.keptIds()).filter(isOrphan), ...rows.map((row) => row.id)]);
  }

  const fetchBytes = (id) =>
    api.request({
      url: `/media/${id}`,
      responseType: 'arraybuffer',
      // Android's timeout covers the whole call, and a photo takes over a minute on a slow link.
      timeout: 10 * config.timing.request,
    });

  async function download(id) {
    await files.cacheDownload(id, await fetchBytes(id));
    return files.uriOf(id);
  }

  const uriOf = async (id) => (await files.uriOf(id)) ?? shareDownload(id, () => download(id));

  /** Keeps one of the server's photos out of the cache, which the system may empty, until `unpin`. */
  const pin = (id) =>
    shareDownload(id, async () => {
      const bytes = await fetchBytes(id);
      keptThisRun.add(id);
      await files.keepDownload(id, bytes).catch((cause) => {
        throw new NotSaved(cause);
      });
      await db.transaction(async (tx) => {
        await tx.run("INSERT OR REPLACE INTO media VALUES (?, ?, 'pinned')", [
          id,
          bytes.byteLength,
        ]);
        tx.afterCommit(() => store.dispatch(uploadChanged({ id, uploadState: 'pinned' })));
      });
      return files.uriOf(id);
    });

  const unpin = (id) => mark(id, 'done').then(() => collect([id]));

  const uploadAgain = (ids) => Promise.all(ids.filter(stateOf).map((id) => mark(id, 'queued')));

  return {
    keep,
    upload,
    uploadAgain,
    reclaim,
    collect: (ids) => collect(ids.filter(stateOf)),
    sweep,
    uriOf,
    pin,
    unpin,
  };
}
