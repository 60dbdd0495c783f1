// One lazy file, so that what the two share stays off the first screen.
export { EarningsScreen } from './EarningsScreen';
export { ServiceAccountScreen } from './ServiceAccountScreen';
