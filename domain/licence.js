// In Colombia, C is for public service, which freight for hire is, and B for private use. 1 covers
// cars and pickups, 2 rigid trucks too, and 3 articulated ones too.
const COLOMBIAN = ['C1', 'C2', 'C3', 'B1', 'B2', 'B3'];
const HEAVIEST_PICKUP_LOAD_KG = 2500;

/** The categories to pick from, or null where they are not known. */
export const licenceCategoriesIn = (region) => (region.country === 'CO' ? COLOMBIAN : null);

/** The category that the vehicle calls for, if the `held` one is too low. Otherwise null. */
export function missingCategory(held, { bodyType, capacityKg }, region) {
  // The API takes the category as text, such as "B2, C2".
  const categories = held
    ?.toUpperCase()
    .replace(/[\s.-]+(?=\d)/g, '')
    .match(/\b[ABC][123]/g);
  if (!categories || !licenceCategoriesIn(region)) return null;
  const ofRigid = capacityKg > HEAVIEST_PICKUP_LOAD_KG ? 'C2' : 'C1';
  const needed = bodyType === 'tractor' ? 'C3' : ofRigid;
  return categories.some((category) => category >= needed) ? null : needed;
}
