// One lazy file, so that what they share, such as the arrival estimate, stays off the first screen.
export { CustomerLinksScreen } from './sharing/CustomerLinksScreen';
export { TripDetailScreen } from './trips/TripDetailScreen';
export { TrucksScreen } from './trucks/TrucksScreen';
