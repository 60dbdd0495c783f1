import { finished } from 'node:stream/promises';
import { LIMITS } from '@freight/domain/limits';
import { Tinypool } from 'tinypool';
import { fromBufferPromise } from 'yauzl';
import { Refusal } from '../errors.js';

const LONGEST_READ_MS = 30_000;

// In a thread, so that no workbook holds up the pings, or takes the server's memory.
const thread = new Tinypool({
  filename: new URL('workbookThread.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: 120_000,
  resourceLimits: { maxOldGenerationSizeMb: 512 },
});

const tooLarge = () => new Refusal(413, 'workbook_too_large');

// Each part is unpacked too, which fails as soon as it outgrows the size that it declared.
async function requireModestSize(bytes) {
  const zip = await fromBufferPromise(bytes, { lazyEntries: true });
  let unpackedBytes = 0;
  for await (const entry of zip.eachEntry()) {
    unpackedBytes += entry.uncompressedSize;
    if (unpackedBytes > LIMITS.unpackedBytes) throw tooLarge();
    await finished((await zip.openReadStreamPromise(entry)).resume());
  }
}

async function readSheets(bytes) {
  try {
    await requireModestSize(bytes);
    const signal = AbortSignal.timeout(LONGEST_READ_MS);
    return await thread.run(bytes, { name: 'readSheets', signal });
  } catch (error) {
    if (error instanceof Refusal) throw error;
    const isExhausted = error.code === 'ERR_WORKER_OUT_OF_MEMORY' || error.name === 'AbortError';
    throw isExhausted ? tooLarge() : new Refusal(400, 'sheet_unreadable');
  }
}

/** A workbook's visible sheets. See `readTable` for the form of a grid. */
export async function workbookGrids(bytes) {
  const sheets = await readSheets(bytes);
  if (!sheets) throw tooLarge();
  return sheets.map(({ name, rows }) => ({
    name,
    read: (most) => ({ rows: rows.slice(0, most) }),
  }));
}

/** An XLSX file of texts, from each sheet's rows by its name. */
export const writeWorkbook = async (sheets) =>
  Buffer.from(await thread.run(sheets, { name: 'writeSheets' }));
