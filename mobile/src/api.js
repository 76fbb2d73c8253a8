// The one HTTP client. It adds the token, gives up after 15 s, and turns every failure into a RequestError.
import axios from 'axios';
import i18next from 'i18next';
import { followServerClock } from './lib/clock';
import { SERVER_URL } from './lib/serverAddress';

const TIMEOUT_MS = 15_000;

export const API_URL = `${SERVER_URL}/api`;

/** `code` is the server's, or 'unreachable'; `message` is ready to show; `details` is the rest of the answer. */
export class RequestError extends Error {
  constructor({ status, code, message, ...details }) {
    super(i18next.t(`errors:${code}`, { defaultValue: message, skipInterpolation: true }));
    Object.assign(this, { status, code, details });
  }
}

/** Set by the session and connection stores, which this module must not import. */
export const apiHooks = { token: () => null, onSessionEnded: () => {}, onReachable: () => {} };

export const http = axios.create({ baseURL: API_URL, timeout: TIMEOUT_MS });

function noteAnswer({ headers }) {
  followServerClock(Number(headers['server-time']));
  apiHooks.onReachable(true);
}

/** The whole response, for the few callers that need its status or headers. */
export async function request({ token = apiHooks.token(), headers, ...options }) {
  try {
    const response = await http({
      ...options,
      headers: { ...(token && { Authorization: `Bearer ${token}` }), ...headers },
    });
    noteAnswer(response);
    return response;
  } catch (error) {
    if (axios.isCancel(error)) throw error;
    // An answer without our error shape came from a proxy or a captive portal, not from the API.
    const failure = error.response?.data?.error;
    if (!failure?.code) {
      apiHooks.onReachable(false);
      throw new RequestError({ code: 'unreachable' });
    }
    noteAnswer(error.response);
    if (failure.code === 'signed_out' && token && token === apiHooks.token()) apiHooks.onSessionEnded();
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
