// Passkeys on a phone, through the server's own page. Each call gives null if the person backs out.
import { AuthRequest } from 'expo-auth-session';
import * as Linking from 'expo-linking';
import i18next from 'i18next';
import { SERVER_URL } from './serverAddress';

const PAGE = { authorizationEndpoint: `${SERVER_URL}/passkey` };

export const passkeysSupported = true;
export const passkeyPage = null;

async function visitPage(fragment = '') {
  const request = new AuthRequest({
    clientId: 'app',
    redirectUri: Linking.createURL('passkey-done'),
    usePKCE: true,
  });
  const result = await request.promptAsync(PAGE, { url: (await request.makeAuthUrlAsync(PAGE)) + fragment });
  if (result.type === 'error') throw new Error(i18next.t('account:passkeys.failed'));
  if (result.type !== 'success' || result.params.cancelled) return null;
  return { ...result.params, codeVerifier: request.codeVerifier };
}

export async function createPasskey(options) {
  // The options hold the email address, and a fragment reaches no server's log.
  const answer = await visitPage(`#${encodeURIComponent(JSON.stringify(options))}`);
  return answer && JSON.parse(answer.response);
}

export async function signInWithPasskey(server) {
  const answer = await visitPage();
  return answer && server.exchange({ code: answer.code, codeVerifier: answer.codeVerifier });
}
