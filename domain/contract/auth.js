import { EVENTS } from './names/events.js';
import { flag, Nothing, number, shape, text } from './shapes.js';
import { User } from './users.js';

const Tokens = shape({
  accessToken: text,
  signOutToken: text.describe('Ends this session at `/auth/sign-out`, and can do nothing else'),
});
export const Refreshed = Tokens.extend({
  forgotten: shape({ from: number, to: number })
    .optional()
    .describe('The server may have lost what it acknowledged in this time, which holds `heardAt`'),
});
export const SignedIn = Tokens.extend({ refreshToken: text, isNew: flag, user: User });
export const SignedOut = shape({ signedOut: flag });

export const events = {
  [EVENTS.sessionExpiring]: Nothing.optional().describe('No payload. The token ends in a minute'),
};

export const requests = {
  [EVENTS.sessionRenew]: { input: text.describe('A new access token of the same session') },
};
