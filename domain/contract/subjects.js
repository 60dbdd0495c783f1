import * as accounts from './accounts.js';
import * as arrival from './arrival.js';
import * as auth from './auth.js';
import * as benefits from './benefits.js';
import * as chat from './chat.js';
import * as diagnostics from './diagnostics.js';
import * as fleet from './fleet.js';
import * as imports from './imports.js';
import * as limits from './limits.js';
import * as media from './media.js';
import * as money from './money.js';
import * as offers from './offers.js';
import * as ops from './ops.js';
import * as stamps from './stamps.js';
import * as proof from './proof.js';
import * as queue from './queue.js';
import * as status from './status.js';
import * as tracking from './tracking.js';
import * as trips from './trips.js';
import * as unplaced from './unplaced.js';
import * as users from './users.js';
import * as waiting from './waiting.js';

const SUBJECTS = [
  accounts,
  arrival,
  auth,
  benefits,
  chat,
  diagnostics,
  fleet,
  imports,
  limits,
  media,
  money,
  offers,
  ops,
  stamps,
  proof,
  queue,
  status,
  tracking,
  trips,
  unplaced,
  users,
  waiting,
];

/** The `events`, `requests`, `news` or `entries` that the subjects export, as one table. */
export const gather = (part) => Object.assign({}, ...SUBJECTS.map((subject) => subject[part]));
