// The backend client. It unwraps the server's envelope and turns every failure into a UserError with a code.
import axios from 'axios';
import { UserError } from '../utils/errors';

const TIMEOUT_MS = 30_000;

const noReply = () =>
  new UserError('Can’t reach Flipwren. Check your connection and try again.', { code: 'NO_REPLY' });

function failureOf(error) {
  if (axios.isCancel(error)) return new UserError('That was canceled.', { code: 'CANCELLED' });
  // Android reports a timeout as a network error whose text is "timeout".
  if (error.code === 'ETIMEDOUT' || error.request?.responseText === 'timeout')
    return new UserError('That took too long. Try again.', { code: 'TIMEOUT' });
  return noReply();
}

export function createApiClient(baseURL) {
  const http = axios.create({ baseURL, validateStatus: null, transitional: { clarifyTimeoutError: true } });

  /** `body` is JSON. `form` is a list of [name, value, fileName?] parts, sent as multipart. */
  async function send(method, url, { token, body, form, params, signal, timeout = TIMEOUT_MS } = {}) {
    const multipart = form && new FormData();
    form?.forEach((part) => multipart.append(...part));
    const headers = {
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(form && { 'Content-Type': 'multipart/form-data' }),
    };
    const { data: reply } = await http
      .request({ method, url, data: multipart ?? body, params, headers, signal, timeout })
      .catch((error) => Promise.reject(failureOf(error)));

    if (reply?.success === true) return reply.data;
    // A store's Wi-Fi sign-in page or a proxy's error page is as good as no reply.
    if (reply?.success !== false || !reply.code) throw noReply();
    const { success, message, ...details } = reply;
    throw new UserError(message, details);
  }

  return { send };
}
