import { accountsFeature } from './accounts/feature.js';
import { chatFeature } from './chat/feature.js';
import { diagnosticsFeature } from './diagnostics/feature.js';
import { moneyFeature } from './money/feature.js';
import { notifierFeature } from './notifier/feature.js';
import { offersFeature } from './offers/feature.js';
import { remindersFeature } from './reminders/feature.js';
import { roadsideFeature } from './roadside/feature.js';
import { sharingFeature } from './sharing/feature.js';
import { trackingFeature } from './tracking/feature.js';
import { tripsFeature } from './trips/feature.js';
import { waitingFeature } from './waiting/feature.js';
import { wakingFeature } from './waking/feature.js';
import { whereaboutsFeature } from './whereabouts/feature.js';

/**
 * The parts of the core, started in this order. A feature has:
 * - `name`: its key in `commands()`, and in the state if it has a `reducer`;
 * - `needs`, optional: the earlier features that it uses. It may import from those alone, and finds
 *   their commands in `session.needs`;
 * - `start(session)`: defines its outbox writes and refreshers, and returns its commands;
 * - `releaseDevice(device)`, optional: undoes what it left running in the system, at sign-out.
 */
export const FEATURES = [
  notifierFeature,
  tripsFeature,
  trackingFeature,
  roadsideFeature,
  waitingFeature,
  offersFeature,
  accountsFeature,
  remindersFeature,
  whereaboutsFeature,
  chatFeature,
  moneyFeature,
  wakingFeature,
  sharingFeature,
  diagnosticsFeature,
];
