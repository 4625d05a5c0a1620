/** What every request has in common, whether `fetch` or the Device's file transfer sends it. */
import { ApiError, isConnectionError, parseErrorResponse } from './ApiError';
import { useConnection } from './connection';

const REQUEST_TIMEOUT_MILLISECONDS = 15_000;

/** These two replay loans, which can take minutes in a large institution. */
const LONG_RUNNING_REQUEST = /^(GET .*\/books\/check|POST .*\/jobs\/daily)$/;
const LONG_REQUEST_TIMEOUT_MILLISECONDS = 5 * 60_000;

function getTimeout({ method, url }: Request): number {
  return LONG_RUNNING_REQUEST.test(`${method} ${url}`)
    ? LONG_REQUEST_TIMEOUT_MILLISECONDS
    : REQUEST_TIMEOUT_MILLISECONDS;
}

export interface Exchange<Result> {
  status: number;
  result: Result;
  readBody: () => Promise<string>;
}

/** Runs `send`, records whether the server answered, and turns any failure into an ApiError. */
export async function performExchange<Result>(
  send: () => Promise<Exchange<Result>>,
): Promise<Result> {
  if (!useConnection.getState().hasNetwork) {
    throw new ApiError(0, 'offline');
  }
  const exchange = await send().catch(() => null);
  if (exchange && exchange.status < 400) {
    useConnection.setState({ isServerReachable: true });
    return exchange.result;
  }
  const error = exchange
    ? parseErrorResponse(exchange.status, await exchange.readBody())
    : new ApiError(0, 'server_unreachable');
  useConnection.setState({ isServerReachable: !isConnectionError(error) });
  throw error;
}

export function fetchWithTimeout(request: Request): Promise<Response> {
  return performExchange(async () => {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), getTimeout(request));
    try {
      const response = await fetch(request, { signal: controller.signal });
      return { status: response.status, result: response, readBody: () => response.text() };
    } finally {
      clearTimeout(timer);
    }
  });
}
