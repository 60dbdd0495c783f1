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

// A cell with no value closes itself. A row that two chunks share may count twice.
const filledRowsIn = (chunk) =>
  chunk
    .toString('latin1')
    .split('</row>')
    .filter((row) => row.includes('</c>')).length;

// Each part is unpacked, which fails as soon as it outgrows the size that it declared.
async function measure(bytes) {
  const zip = await fromBufferPromise(bytes, { lazyEntries: true });
  let [unpackedBytes, roughRows] = [0, 0];
  for await (const entry of zip.eachEntry()) {
    unpackedBytes += entry.uncompressedSize;
    if (unpackedBytes > LIMITS.unpackedBytes) throw tooLarge();
    let rows = 0;
    for await (const chunk of await zip.openReadStreamPromise(entry)) rows += filledRowsIn(chunk);
    roughRows = Math.max(roughRows, rows);
  }
  return roughRows;
}

function refuseFor(error) {
  if (error instanceof Refusal) throw error;
  const isExhausted = error.code === 'ERR_WORKER_OUT_OF_MEMORY' || error.name === 'AbortError';
  throw isExhausted ? tooLarge() : new Refusal(400, 'sheet_unreadable');
}

/**
 * A workbook that is not parsed yet. `roughRows` is about the length of its longest sheet, and
 * `grids(lastLine?)` parses its visible sheets. See `readTable` for the form of a grid.
 */
export async function openWorkbook(bytes) {
  async function grids(lastLine) {
    const options = { name: 'readSheets', signal: AbortSignal.timeout(LONGEST_READ_MS) };
    const sheets = await thread.run({ bytes, lastLine }, options).catch(refuseFor);
    if (!sheets) throw tooLarge();
    return sheets.map(({ name, rows }) => ({
      name,
      read: (most) => ({ rows: rows.slice(0, most) }),
    }));
  }
  return { roughRows: await measure(bytes).catch(refuseFor), grids };
}

/** An XLSX file of texts, from each sheet's rows by its name. */
export const writeWorkbook = async (sheets) =>
  Buffer.from(await thread.run(sheets, { name: 'writeSheets' }));
