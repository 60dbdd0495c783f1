export { ProfileScreen } from './account/ProfileScreen';
export { TrailerFormScreen } from './vehicles/TrailerFormScreen';
export { VehicleFormScreen } from './vehicles/VehicleFormScreen';
