import createFetchClient from 'openapi-fetch';
import createQueryHooks from 'openapi-react-query';
import { sendAuthorized } from './authorization';
import { sendIdempotent } from './idempotency';
import type { paths } from './schema';
import { getServerUrl } from './serverUrl';
import { fetchWithTimeout } from './transport';

/** Previews change nothing, and each draft in a sync request is identified by its own id. */
const NATURALLY_IDEMPOTENT_URL = /\/(preview|sync)$/;

/** Resolves the server address per request, because the user can change it. */
class ServerRequest extends Request {
  constructor(path: RequestInfo, init?: RequestInit) {
    super(`${getServerUrl()}${path}`, init);
  }
}

function sendWithHeaders(request: Request, headers: Record<string, string>): Promise<Response> {
  const attempt = request.clone();
  for (const [name, value] of Object.entries(headers)) {
    attempt.headers.set(name, value);
  }
  return fetchWithTimeout(attempt);
}

function sendRequest(request: Request): Promise<Response> {
  const send = (extraHeaders: Record<string, string>) =>
    sendAuthorized(headers => sendWithHeaders(request, { ...headers, ...extraHeaders }));
  const needsKey = request.method === 'POST' && !NATURALLY_IDEMPOTENT_URL.test(request.url);
  return needsKey ? sendIdempotent(request.url, send) : send({});
}

/** Typed requests outside React. A failure rejects with an ApiError. */
export const fetchClient = createFetchClient<paths>({ Request: ServerRequest, fetch: sendRequest });

/** Typed query and mutation hooks. */
export const api = createQueryHooks(fetchClient);

/** Options of `api.useInfiniteQuery` for every list route. */
export const pagination = {
  initialPageParam: null,
  getNextPageParam: (page: { nextCursor: string | null }) => page.nextCursor,
};
