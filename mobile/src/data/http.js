// The one HTTP client. It adds the token, gives up after 15 s, and turns every failure into a RequestError.
import axios from 'axios';
import i18next from 'i18next';
import { followServerClock } from '../lib/clock';
import { SERVER_URL } from '../lib/serverAddress';
import { useConnection } from '../stores/connection';
import { useSession } from '../stores/session';

export const TIMEOUT_MS = 15_000;

export const API_URL = `${SERVER_URL}/api`;

// The server names a field as the API spells it, which means nothing to a person.
function describeInvalidInput({ field = '', problem }) {
  const label = i18next.t(`errors:fields.${field.split('.').at(-1)}`, { defaultValue: '' });
  const context = label && /^(must|is|needs) /.test(problem) ? 'named' : undefined;
  return i18next.t('errors:invalid_input', { context, label, problem });
}

/** `code` is the server's, or 'unreachable'; `message` is ready to show; `details` is the rest of the response. */
export class RequestError extends Error {
  constructor({ status, code, message, ...details }) {
    super(
      code === 'invalid_input'
        ? describeInvalidInput(details)
        : i18next.t(`errors:${code}`, { defaultValue: message, skipInterpolation: true }),
    );
    Object.assign(this, { status, code, details });
  }
}

// The API uses no cookies, and in a browser axios would hold every request back while it looked for one.
export const http = axios.create({ baseURL: API_URL, timeout: TIMEOUT_MS, withXSRFToken: false });

let sessionEnded;

/** Sets what happens when the server says that this device's session is over. */
export const onSessionEnded = (listener) => void (sessionEnded = listener);

const currentToken = () => useSession.getState().token;

function noteResponse({ headers }) {
  followServerClock(Number(headers['server-time']));
  useConnection.setState({ offline: false });
}

/**
 * The whole response, for the few callers that need its status or headers. A long request `mayBeCut` by a proxy, so
 * its failure does not mean that we are offline.
 */
export async function request({ token = currentToken(), headers, mayBeCut, ...options }) {
  try {
    const response = await http({
      ...options,
      headers: { ...(token && { Authorization: `Bearer ${token}` }), ...headers },
    });
    noteResponse(response);
    return response;
  } catch (error) {
    if (axios.isCancel(error)) throw error;
    // A response without our error shape came from a proxy or a captive portal, not from the API.
    const failure = error.response?.data?.error;
    if (!failure?.code) {
      if (!mayBeCut) useConnection.setState({ offline: true });
      throw new RequestError({ code: 'unreachable' });
    }
    noteResponse(error.response);
    if (failure.code === 'signed_out' && token && token === currentToken()) sessionEnded(failure);
    throw new RequestError({ ...failure, status: error.response.status });
  }
}

const sending = (method) => async (url, data, options) =>
  (await request({ method, url, data, ...options })).data;

export const api = {
  get: async (url, params, options) => (await request({ url, params, ...options })).data,
  post: sending('post'),
  put: sending('put'),
  patch: sending('patch'),
  delete: sending('delete'),
};

/** A template tag for addresses, which escapes each value: an imported id may hold any character. */
export const path = (parts, ...values) => String.raw(parts, ...values.map(encodeURIComponent));
