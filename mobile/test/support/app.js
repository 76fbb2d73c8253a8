// Renders the whole app against the real server. Call `withStandIn()` once at the top of a test file.
import { fork } from 'node:child_process';
import { once } from 'node:events';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanup, render } from '@testing-library/react-native';
import axios from 'axios';
import { Linking } from 'react-native';
import App from '../../App';
import { http } from '../../src/data/http';
import { tokenVault } from '../../src/lib/tokenVault';
import { queryClient } from '../../src/data/queryClient';
import { eraseSession } from '../../src/data/session';
import { useSession } from '../../src/stores/session';

/** With 'stripe' as `mode`, the server is in production mode, and `setStripe` says what its fake does next. */
export function withStandIn(mode = 'demo') {
  let child;
  let url;
  let calls = 0;

  const call =
    (name) =>
    (...args) =>
      new Promise((resolve) => {
        const id = (calls += 1);
        const hear = (reply) => reply.id === id && (child.off('message', hear), resolve(reply.result));
        child.on('message', hear).send({ id, call: name, args });
      });

  beforeAll(async () => {
    child = fork(require.resolve('./standIn.mjs'), [mode], { execArgv: [] });
    await once(child, 'message');
    url = await call('url')();
    Object.assign(http.defaults, { baseURL: `${url}/api`, adapter: 'http', proxy: false });
  });

  afterEach(async () => {
    cleanup();
    await eraseSession();
    queryClient.clear();
    useSession.setState({ restored: false });
  });

  afterAll(async () => {
    child.disconnect();
    await once(child, 'exit');
  });

  return {
    codeFor: call('codeFor'),
    addToCatalog: call('addToCatalog'),
    addValley: call('addValley'),
    furnish: call('furnish'),
    runJobs: call('runJobs'),
    setStripe: call('setStripe'),
    setClock: call('setClock'),
    /** A new account: { token, user, http }, where `http` is an axios client signed in as it. */
    async signIn(fields = {}) {
      const account = await call('signIn')(fields);
      const headers = { Authorization: `Bearer ${account.token}` };
      return {
        ...account,
        http: axios.create({ baseURL: `${url}/api`, headers, adapter: 'http', proxy: false }),
      };
    },
  };
}

/** Fails every request, until the function that it gives is called. */
export function loseSignal() {
  const blocker = http.interceptors.request.use(() => Promise.reject(new Error('No signal')));
  return () => http.interceptors.request.eject(blocker);
}

/** Opens the app at a link, as a guest or as an account from `signIn`. */
export async function openApp(path = '/', account = null) {
  if (account) {
    await tokenVault.write(account.token);
    await AsyncStorage.setItem('personal:account', JSON.stringify(account.user));
  }
  Linking.getInitialURL.mockResolvedValue(`winetasting:/${path}`);
  return render(<App />);
}
