import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { readSymbols } from './typed.js';

/** A phone number as typed, in E.164, or null. One with no country code is the region's. */
export function readPhone(value, region) {
  const text = readSymbols(value);
  // People write 00 for +, even where the real prefix for calls abroad is longer.
  const phone = [text.replace(/^00/, '+'), text]
    .map((spelling) => parsePhoneNumberFromString(spelling, region.country))
    .find((parsed) => parsed?.isValid());
  return phone?.number ?? null;
}
