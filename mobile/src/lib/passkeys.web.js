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

const returnToApp = (params, state) =>
  window.location.assign(`${APP_LINK}?${new URLSearchParams({ ...params, state })}`);

/** The browser's half of a phone's request. The answer can only ever go to our own app's link. */
export const passkeyPage = {
  purpose: openedWith ? 'add' : 'signIn',
  /** With no `params`, the app learns that the person backed out. */
  leave: (params, state) => returnToApp(params ?? { cancelled: true }, state),
  /** Gives the params for `leave`, since a browser may follow a link to an app only straight after a tap. */
  async run(server, { state, code_challenge: codeChallenge }) {
    const answer = openedWith
      ? await createPasskey(JSON.parse(decodeURIComponent(openedWith)))
      : await signInWithPasskey(server, codeChallenge);
    if (!answer) return null;
    const params = openedWith ? { response: JSON.stringify(answer) } : { code: answer.code };
    returnToApp(params, state);
    return params;
  },
};
