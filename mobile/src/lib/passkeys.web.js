// Passkeys in the browser. Each call gives null if the person backs out.
import { browserSupportsWebAuthn, startAuthentication, startRegistration } from '@simplewebauthn/browser';
import i18next from 'i18next';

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

export async function signInWithPasskey(server, codeChallenge) {
  const response = await startAuthentication({ optionsJSON: await server.begin() }).catch(explain);
  return response && server.verify({ response, codeChallenge });
}

/** The browser's half of a phone's request. The answer can only ever go to our own app's link. */
export const passkeyPage = {
  purpose: openedWith ? 'add' : 'signIn',
  async run(server, { state, code_challenge: codeChallenge }) {
    const answer = openedWith
      ? await createPasskey(JSON.parse(decodeURIComponent(openedWith)))
      : await signInWithPasskey(server, codeChallenge);
    if (!answer) return;
    const params = openedWith ? { response: JSON.stringify(answer) } : { code: answer.code };
    window.location.assign(`${APP_LINK}?${new URLSearchParams({ ...params, state })}`);
  },
};
