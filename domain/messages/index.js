import { translator } from '../text/translate.js';
import { accountMessages } from './accounts.js';
import { chatMessages } from './chat.js';
import { fieldMessages } from './fields.js';
import { moneyMessages } from './money.js';
import { proofMessages } from './proof.js';
import { queueMessages } from './queue.js';
import { requestMessages } from './requests.js';
import { roadMessages } from './roads.js';
import { sheetMessages } from './sheets.js';
import { trackingMessages } from './tracking.js';
import { tripMessages } from './trips.js';
import { unplacedMessages } from './unplaced.js';

/** Refusals and field errors by code, as `{en, es}`. The server and the app say the same words. */
export const MESSAGES = {
  ...requestMessages,
  ...fieldMessages,
  ...accountMessages,
  ...tripMessages,
  ...roadMessages,
  ...sheetMessages,
  ...queueMessages,
  ...trackingMessages,
  ...proofMessages,
  ...chatMessages,
  ...moneyMessages,
  ...unplacedMessages,
};

export const messageFor = (code, language, values) => translator(MESSAGES, language)(code, values);
