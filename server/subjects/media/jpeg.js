const START_OF_IMAGE = 0xd8;
const END_OF_IMAGE = 0xd9;
const START_OF_SCAN = 0xda;
const QUANTISATION_TABLE = 0xdb;
// Baseline, extended and progressive: the kinds that phones and browsers can draw.
const FRAMES = [0xc0, 0xc1, 0xc2];
// A few kilobytes can declare a picture that exhausts the memory of whoever opens it.
const MAX_PIXELS = 64_000_000;

const isRestart = (marker) => marker >= 0xd0 && marker <= 0xd7;

/** Where the next real marker starts within compressed data, or -1. */
function endOfScan(bytes, from) {
  let at = bytes.indexOf(0xff, from);
  while (at !== -1 && (bytes[at + 1] === 0 || isRestart(bytes[at + 1]))) {
    at = bytes.indexOf(0xff, at + 2);
  }
  return at;
}

/**
 * Whether the bytes hold a JPEG's tables, frame, picture data and end marker, in unbroken segments.
 * It catches other formats and cut-off files without the cost of decoding, which would stall every
 * other request for a fraction of a second.
 */
export function isWholeJpeg(bytes) {
  if (bytes[0] !== 0xff || bytes[1] !== START_OF_IMAGE) return false;
  let pixels = 0;
  let hasTable = false;
  let hasPicture = false;
  let at = 2;

  while (bytes[at] === 0xff) {
    while (bytes[at + 1] === 0xff) at += 1;
    const marker = bytes[at + 1];
    if (marker === END_OF_IMAGE) return hasPicture;
    if (at + 4 > bytes.length) return false;
    const segment = bytes.subarray(at + 4, at + 2 + bytes.readUInt16BE(at + 2));
    at += 2 + bytes.readUInt16BE(at + 2);

    if (marker === QUANTISATION_TABLE) hasTable = true;
    if (FRAMES.includes(marker) && segment.length >= 6) {
      pixels = segment.readUInt16BE(1) * segment.readUInt16BE(3);
    }
    if (marker === START_OF_SCAN) {
      if (!hasTable || pixels === 0 || pixels > MAX_PIXELS) return false;
      const end = endOfScan(bytes, at);
      hasPicture ||= end > at;
      at = end;
    }
  }
  return false;
}
