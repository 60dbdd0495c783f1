import { exportRoutes } from './ops/export/routes.js';
import { queueRoutes } from './ops/queue/routes.js';
import { opsRoutes } from './ops/routes.js';
import { statusRoutes } from './platform/http/status.js';
import { arrivalRoutes } from './subjects/arrival/routes.js';
import { authRoutes } from './subjects/auth/routes.js';
import { benefitRoutes } from './subjects/benefits/routes.js';
import { chatRoutes } from './subjects/chat/routes.js';
import { diagnosticsRoutes } from './subjects/diagnostics/routes.js';
import { fleetRoutes } from './subjects/fleet/routes.js';
import { importRoutes } from './subjects/imports/routes.js';
import { limitRoutes } from './subjects/limits/routes.js';
import { manifestRoutes } from './subjects/manifests/routes.js';
import { mediaRoutes } from './subjects/media/routes.js';
import { moneyRoutes } from './subjects/money/routes.js';
import { newsRoutes } from './subjects/news/routes.js';
import { offerRoutes } from './subjects/offers/routes.js';
import { trackingRoutes } from './subjects/tracking/routes.js';
import { tripRoutes } from './subjects/trips/routes.js';
import { unplacedRoutes } from './subjects/unplaced/routes.js';
import { userRoutes } from './subjects/users/routes.js';
import { waitingRoutes } from './subjects/waiting/routes.js';
import { customerLinkRoutes } from './workflows/customerLinks/routes.js';
import { offerEditingRoutes } from './workflows/offerEditing/routes.js';
import { personalDataRoutes } from './workflows/personalData/routes.js';
import { profileEditingRoutes } from './workflows/profileEditing/routes.js';
import { stampRoutes } from './workflows/stamps/routes.js';
import { proofRoutes } from './workflows/proof/routes.js';
import { wayBackRoutes } from './workflows/wayBack/routes.js';

/** The API, as Fastify plugins that each take `{context}`. */
export const ROUTES = [
  statusRoutes,
  authRoutes,
  mediaRoutes,
  userRoutes,
  fleetRoutes,
  offerRoutes,
  importRoutes,
  tripRoutes,
  trackingRoutes,
  waitingRoutes,
  moneyRoutes,
  arrivalRoutes,
  manifestRoutes,
  benefitRoutes,
  chatRoutes,
  newsRoutes,
  diagnosticsRoutes,
  limitRoutes,
  unplacedRoutes,
  opsRoutes,
  queueRoutes,
  exportRoutes,
  offerEditingRoutes,
  profileEditingRoutes,
  stampRoutes,
  wayBackRoutes,
  proofRoutes,
  customerLinkRoutes,
  personalDataRoutes,
];

/** The last to be turned away: steps, chat, what those need, and a load balancer's check. */
export const URGENT_ROUTES =
  /^\/(services\/:id\/(status|marks|photos|cancel)|chat\/|ops\/threads\/|media$|auth\/refresh|health|metrics)/;
