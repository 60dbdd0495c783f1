import { accountMessages } from './accounts.js';
import { chatMessages } from './chat.js';
import { fieldMessages } from './fields.js';
import { requestMessages } from './requests.js';
import { trackingMessages } from './tracking.js';
import { tripMessages } from './trips.js';

/** Refusals and field errors by code, as `{en, es}`. The server and the app say the same words. */
export const MESSAGES = {
  ...requestMessages,
  ...fieldMessages,
  ...accountMessages,
  ...tripMessages,
  ...trackingMessages,
  ...chatMessages,
};

export const messageFor = (code, language) => MESSAGES[code][language];
