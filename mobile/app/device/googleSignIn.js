import { exchangeCodeAsync, ResponseType } from 'expo-auth-session';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { askGoogle, GOOGLE } from './googleRequest';

/** Phones get Google's answer through a link, so there is never a popup to finish. */
export const finishGooglePopup = () => false;

export const googleClientIdOf = (appConfig) => appConfig.googleClientId;

function applicationId() {
  const { android, ios } = Constants.expoConfig;
  return Platform.OS === 'ios' ? ios.bundleIdentifier : android.package;
}

/** The code flow with PKCE. Resolves to an ID token, or to null when cancelled. */
export function signInWithGoogle(clientId) {
  const client = { clientId, redirectUri: `${applicationId()}:/oauthredirect` };
  return askGoogle({ ...client, responseType: ResponseType.Code }, async ({ code }, request) => {
    const extraParams = { code_verifier: request.codeVerifier };
    return (await exchangeCodeAsync({ ...client, code, extraParams }, GOOGLE)).idToken;
  });
}
