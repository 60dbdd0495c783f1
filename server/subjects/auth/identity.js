import { Outage, Refusal } from '../../platform/errors.js';
import { TEST_AGENT_EMAIL } from '../../platform/settings.js';

const TEST_TOKEN = /^test:[^\p{C}]{1,200}$/u;
const TEST_USER = { email: null, givenName: null };
const TEST_AGENT = { email: TEST_AGENT_EMAIL, givenName: 'Andrea' };
const GOOGLE_ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];

// The address decides who is an agent. Google vouches only for Gmail and Workspace addresses: any
// other was verified once, and its mailbox may have changed hands since.
function vouchedEmail({ email, email_verified: isVerified, hd: workspace }) {
  const address = email?.toLowerCase();
  const isVouched = isVerified === true && address && (workspace || address.endsWith('@gmail.com'));
  return isVouched ? address : null;
}

/** Returns `identify(idToken)`, which gives `{subject, email, givenName}` or refuses. */
export function createIdentifier({ settings, now }) {
  let googleKeys;

  async function askGoogle(idToken) {
    const { createRemoteJWKSet, errors, jwtVerify } = await import('jose');
    googleKeys ??= createRemoteJWKSet(new URL(settings.googleKeysUrl));

    // Failing to fetch the keys says nothing about the token.
    const findKey = (header) =>
      googleKeys(header).catch((cause) => {
        const isTokensFault =
          cause instanceof errors.JWKSNoMatchingKey ||
          cause instanceof errors.JWKSMultipleMatchingKeys;
        throw isTokensFault ? cause : new Outage('Google’s keys are out of reach', { cause });
      });

    try {
      const { payload } = await jwtVerify(idToken, findKey, {
        algorithms: ['RS256'],
        issuer: GOOGLE_ISSUERS,
        audience: settings.googleClientIds,
        requiredClaims: ['sub', 'exp'],
        currentDate: new Date(now()),
        clockTolerance: 60,
      });
      return {
        subject: payload.sub,
        email: vouchedEmail(payload),
        givenName: payload.given_name ?? null,
      };
    } catch (error) {
      throw error instanceof errors.JOSEError ? new Refusal(401, 'sign_in_failed') : error;
    }
  }

  return async function identify(idToken) {
    if (settings.isDemo && TEST_TOKEN.test(idToken)) {
      return { subject: idToken, ...(idToken === 'test:agent' ? TEST_AGENT : TEST_USER) };
    }
    if (settings.googleClientIds.length === 0) throw new Refusal(401, 'sign_in_failed');
    return askGoogle(idToken);
  };
}
