export const LIMITS = {
  jsonBytes: 256 * 1024,
  uploadBytes: 5 * 1024 * 1024,
  photoBytes: 500 * 1000,
  photoLongEdge: 1600,
  photosPerTrip: 10,
  pingsPerBatch: 50,
  chatCharacters: 4000,
  noteCharacters: 1000,
  pageRows: 200,
  minCapacityKg: 500,
  maxCapacityKg: 60000,
  minModelYear: 1970,
};
