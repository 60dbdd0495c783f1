import { createHmac, timingSafeEqual } from 'node:crypto';

/** A seal lets the server know its own words when they come back. Its first part names its use. */
export function createSeals(key) {
  const of = (parts) =>
    createHmac('sha256', key).update(JSON.stringify(parts)).digest('base64url').slice(0, 22);

  function fits(seal, parts) {
    const [given, expected] = [seal, of(parts)].map((text) => Buffer.from(text));
    return given.length === expected.length && timingSafeEqual(given, expected);
  }

  return { of, fits };
}
