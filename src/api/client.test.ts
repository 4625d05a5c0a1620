import { signIn } from '@test/render';
import { createErrorResponse, server } from '@test/server';
import { fetchClient } from './client';
import { useConnection } from './connection';
import { useSession } from './session';

const PAYMENT = { loanId: 'loan-1', source: 'cash', amount: '5200' };

const getBranches = () => fetchClient.GET('/branches');
const postPayment = () => fetchClient.POST('/payments', { body: PAYMENT });
const listPaymentKeys = () =>
  server.listRequests('post', '/payments').map(({ headers }) => headers.get('Idempotency-Key'));

function dropResponse() {
  throw new TypeError('Network request failed');
}

function expireAccessToken(method, route) {
  server.respond(method, route, ({ headers }) =>
    headers.get('Authorization') === 'Bearer access-2'
      ? {}
      : createErrorResponse(401, 'unauthenticated'),
  );
}

function acceptRefresh() {
  const { user } = useSession.getState();
  server.respond('post', '/auth/refresh', { accessToken: 'access-2', refreshToken: 'r2', user });
}

beforeEach(() => void signIn());

describe('after a 401', () => {
  test('repeats the request, with its body, under a refreshed token', async () => {
    expireAccessToken('post', '/payments');
    acceptRefresh();

    await postPayment();

    expect(server.listRequests('post', '/payments').map(({ body }) => body)).toEqual([
      PAYMENT,
      PAYMENT,
    ]);
  });

  test('concurrent requests share one refresh', async () => {
    expireAccessToken('get', '/branches');
    acceptRefresh();

    await Promise.all([getBranches(), getBranches(), getBranches()]);

    expect(server.listRequests('post', '/auth/refresh')).toHaveLength(1);
  });

  test('a refused refresh ends the session', async () => {
    expireAccessToken('get', '/branches');
    server.respond('post', '/auth/refresh', createErrorResponse(401, 'unauthenticated'));

    await expect(getBranches()).rejects.toMatchObject({ status: 401 });

    expect(useSession.getState().user).toBeNull();
  });

  test('a second 401 ends the session without another refresh', async () => {
    server.respond('get', '/branches', createErrorResponse(401, 'unauthenticated'));
    acceptRefresh();

    await expect(getBranches()).rejects.toMatchObject({ status: 401 });

    expect(server.listRequests('post', '/auth/refresh')).toHaveLength(1);
    expect(useSession.getState().user).toBeNull();
  });

  test('a refresh that gets no response keeps the session', async () => {
    expireAccessToken('get', '/branches');
    server.respond('post', '/auth/refresh', dropResponse);

    await expect(getBranches()).rejects.toMatchObject({ code: 'server_unreachable' });

    expect(useSession.getState().refreshToken).toBe('refresh-1');
  });
});

describe('the Idempotency-Key', () => {
  test('is reused after a lost response', async () => {
    server.respond('post', '/payments', dropResponse);
    await postPayment().catch(() => {});
    server.respond('post', '/payments', {});

    await postPayment();

    const [firstKey, secondKey] = listPaymentKeys();
    expect(secondKey).toBe(firstKey);
  });

  test('is new after a success', async () => {
    await postPayment();
    await postPayment();

    expect(new Set(listPaymentKeys()).size).toBe(2);
  });

  test('outlives a refusal that does not show whether the lost request was committed', async () => {
    server.respond('post', '/payments', dropResponse);
    await postPayment().catch(() => {});
    server.respond('post', '/payments', createErrorResponse(413, 'payload_too_large'));
    await postPayment().catch(() => {});

    await postPayment().catch(() => {});

    expect(new Set(listPaymentKeys()).size).toBe(1);
  });

  test('is new after the server reports that the lost request was committed', async () => {
    server.respond('post', '/payments', dropResponse);
    await postPayment().catch(() => {});
    server.respond('post', '/payments', createErrorResponse(409, 'idempotency_key_reused'));
    await postPayment().catch(() => {});

    await postPayment().catch(() => {});

    expect(new Set(listPaymentKeys()).size).toBe(2);
  });
});

describe('the connection', () => {
  test('times out after 15 seconds', async () => {
    globalThis.fetch = (_, { signal }) =>
      new Promise((_, reject) => signal.addEventListener('abort', reject));
    const onError = jest.fn();
    getBranches().catch(onError);

    await jest.advanceTimersByTimeAsync(14_999);
    expect(onError).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);

    expect(onError.mock.lastCall[0].code).toBe('server_unreachable');
  });

  test('waits longer for the check of the books', async () => {
    globalThis.fetch = (_, { signal }) =>
      new Promise((_, reject) => signal.addEventListener('abort', reject));
    const onError = jest.fn();
    fetchClient.GET('/books/check').catch(onError);

    await jest.advanceTimersByTimeAsync(60_000);

    expect(onError).not.toHaveBeenCalled();
  });

  test('sends nothing without a network', async () => {
    useConnection.setState({ hasNetwork: false });

    await expect(postPayment()).rejects.toMatchObject({ code: 'offline' });

    expect(server.requests).toEqual([]);
  });

  test("counts a proxy's error page as an unreachable server", async () => {
    server.respond('get', '/branches', new Response('<h1>Bad gateway</h1>', { status: 502 }));

    await expect(getBranches()).rejects.toMatchObject({ code: 'server_unreachable' });

    expect(useConnection.getState().isServerReachable).toBe(false);
  });
});
