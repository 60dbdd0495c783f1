import { OffersScreen } from '../screens/offers/OffersScreen';
import { lazyScreen } from './lazyScreen';

// On the web, what two lazy files share is loaded at start. The forms therefore share one file,
// which keeps their validation and phone-number libraries off the first screen.
const form = (name) => lazyScreen(async () => (await import('../screens/forms'))[name]);
const money = (name) => lazyScreen(async () => (await import('../screens/money'))[name]);

/** In the order of the tab bar. The app opens on the first, so that one is not lazy. */
export const TAB_SCREENS = {
  Offers: OffersScreen,
  Trips: lazyScreen(async () => (await import('../screens/trips/TripsScreen')).TripsScreen),
  Vehicles: lazyScreen(
    async () => (await import('../screens/vehicles/VehiclesScreen')).VehiclesScreen,
  ),
  Benefits: lazyScreen(
    async () => (await import('../screens/benefits/BenefitsScreen')).BenefitsScreen,
  ),
  Account: lazyScreen(async () => (await import('../screens/account/AccountScreen')).AccountScreen),
};

/** Opened over the tabs, and over profile setup. */
export const STACK_SCREENS = {
  Chat: lazyScreen(async () => (await import('../screens/chat/ChatScreen')).ChatScreen),
  CustomerLinks: lazyScreen(async () => (await import('../screens/onTheRoad')).CustomerLinksScreen),
  Profile: form('ProfileScreen'),
  VehicleForm: form('VehicleFormScreen'),
  TrailerForm: form('TrailerFormScreen'),
  Earnings: money('EarningsScreen'),
  ServiceAccount: money('ServiceAccountScreen'),
  OfferDetail: lazyScreen(
    async () => (await import('../screens/offers/OfferDetailScreen')).OfferDetailScreen,
  ),
  Trucks: lazyScreen(async () => (await import('../screens/onTheRoad')).TrucksScreen),
  Stuck: lazyScreen(async () => (await import('../screens/diagnostics/StuckScreen')).StuckScreen),
  TripDetail: lazyScreen(async () => (await import('../screens/onTheRoad')).TripDetailScreen),
};
