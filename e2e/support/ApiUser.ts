import testLogins from '../../dev/test-logins.json';
import { API_URL } from './environment';

export async function sendRequest(method: string, path: string, body?: unknown, token?: string) {
  const response = await fetch(API_URL + path, {
    method,
    headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${token}` },
    body: body === undefined ? undefined : JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
  }
  return text ? JSON.parse(text) : null;
}

/** A signed-in user who arranges a test's data through the API. */
export class ApiUser {
  constructor(readonly session) {}

  static async signIn(email: string) {
    const credentials = { email, password: testLogins.password };
    return new ApiUser(await sendRequest('POST', '/auth/login', credentials));
  }

  static signInToDemo(role: keyof typeof testLogins.emails) {
    return ApiUser.signIn(testLogins.emails[role]);
  }

  get(path: string) {
    return sendRequest('GET', path, undefined, this.session.accessToken);
  }

  /** The first item of a list route. */
  async getFirst(path: string) {
    return (await this.get(path)).items[0];
  }

  post(path: string, body?: unknown) {
    return sendRequest('POST', path, body, this.session.accessToken);
  }

  put(path: string, body: unknown) {
    return sendRequest('PUT', path, body, this.session.accessToken);
  }
}
