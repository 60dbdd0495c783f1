const START_OF_IMAGE = 0xd8;
const END_OF_IMAGE = 0xd9;
const START_OF_SCAN = 0xda;
const QUANTISATION_TABLE = 0xdb;
// Baseline, extended and progressive: the kinds that phones and browsers can draw.
const FRAMES = [0xc0, 0xc1, 0xc2];
// A few kilobytes can declare a picture that exhausts the memory of whoever opens it.
const MAX_PIXELS = 64_000_000;

const isRestart = (marker) => marker >= 0xd0 && marker <= 0xd7;
// All but JFIF's and Adobe's segments, which say how to read the colours.
const isNote = (marker) => marker > 0xe0 && marker !== 0xee;

/** Where the next real marker starts within compressed data, or -1. */
function endOfScan(bytes, from) {
  let at = bytes.indexOf(0xff, from);
  while (at !== -1 && (bytes[at + 1] === 0 || isRestart(bytes[at + 1]))) {
    at = bytes.indexOf(0xff, at + 2);
  }
  return at;
}

/**
 * Each `{marker, from, to, body, picture}`, for as long as they are unbroken. `picture` is the
 * length of the compressed data that a scan has after its body.
 */
function* segmentsOf(bytes) {
  let at = 2;
  while (bytes[at] === 0xff) {
    while (bytes[at + 1] === 0xff) at += 1;
    const [from, marker] = [at, bytes[at + 1]];
    if (marker === END_OF_IMAGE) return yield { marker, from, to: from + 2 };
    if (from + 4 > bytes.length) return;
    const bodyEnd = from + 2 + bytes.readUInt16BE(from + 2);
    at = marker === START_OF_SCAN ? endOfScan(bytes, bodyEnd) : bodyEnd;
    yield { marker, from, to: at, body: bytes.subarray(from + 4, bodyEnd), picture: at - bodyEnd };
  }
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

  for (const { marker, body, picture } of segmentsOf(bytes)) {
    if (marker === END_OF_IMAGE) return hasPicture;
    if (marker === QUANTISATION_TABLE) hasTable = true;
    if (FRAMES.includes(marker) && body.length >= 6) {
      pixels = body.readUInt16BE(1) * body.readUInt16BE(3);
    }
    if (marker === START_OF_SCAN) {
      if (!hasTable || pixels === 0 || pixels > MAX_PIXELS) return false;
      hasPicture ||= picture > 0;
    }
  }
  return false;
}

/** A whole JPEG's picture alone, without what a camera notes beside it, such as where it was. */
export function withoutNotes(bytes) {
  const bare = Buffer.alloc(bytes.length);
  let length = bytes.copy(bare, 0, 0, 2);
  for (const { marker, from, to } of segmentsOf(bytes)) {
    if (!isNote(marker)) length += bytes.copy(bare, length, from, to);
  }
  return bare.subarray(0, length);
}
