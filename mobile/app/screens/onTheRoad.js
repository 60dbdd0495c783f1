// One lazy file, so that the arrival estimate, which both use, stays off the first screen.
export { TripDetailScreen } from './trips/TripDetailScreen';
export { TrucksScreen } from './trucks/TrucksScreen';
