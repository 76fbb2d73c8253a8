// Passkeys in the browser. Each call gives null if the person backs out.
import { browserSupportsWebAuthn, startAuthentication, startRegistration } from '@simplewebauthn/browser';
import i18next from 'i18next';
import { api } from '../api';

const APP_LINK = 'winetasting://passkey-done';
// Read before the navigator rewrites the address.
const openedWith = window.location.hash.slice(1);

export const passkeysSupported = browserSupportsWebAuthn();

function explain(error) {
  if (error.name === 'NotAllowedError') return null;
  throw new Error(
    i18next.t(
      error.name === 'InvalidStateError' ? 'account:passkeys.alreadyAdded' : 'account:passkeys.failed',
    ),
  );
}

export const createPasskey = (optionsJSON) => startRegistration({ optionsJSON }).catch(explain);

export async function signInWithPasskey(codeChallenge) {
  const { options } = await api.post('/auth/passkey/options');
  const response = await startAuthentication({ optionsJSON: options }).catch(explain);
  return response && api.post('/auth/passkey/verify', { response, codeChallenge });
}

/** The browser's half of a phone's request. The answer can only ever go to our own app's link. */
export const passkeyPage = {
  purpose: openedWith ? 'add' : 'signIn',
  async run({ state, code_challenge: codeChallenge }) {
    const answer = openedWith
      ? await createPasskey(JSON.parse(decodeURIComponent(openedWith)))
      : await signInWithPasskey(codeChallenge);
    if (!answer) return;
    const params = openedWith ? { response: JSON.stringify(answer) } : { code: answer.code };
    window.location.assign(`${APP_LINK}?${new URLSearchParams({ ...params, state })}`);
  },
};
