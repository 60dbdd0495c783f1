import { ResponseType } from 'expo-auth-session';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { askGoogle } from './googleRequest';

/** True when this page is Google's popup and has handed its answer to the app that opened it. */
export const finishGooglePopup = () =>
  window.location.hash.includes('state=') && maybeCompleteAuthSession().type === 'success';

export const googleClientIdOf = (_appConfig, serverConfig) => serverConfig?.googleClientId;

/** Google gives a browser the ID token directly. Resolves to it, or to null when cancelled. */
export function signInWithGoogle(clientId) {
  const redirectUri = `${window.location.origin}/app/`;
  const options = { clientId, redirectUri, responseType: ResponseType.IdToken, usePKCE: false };
  return askGoogle(options, (params) => params.id_token);
}
