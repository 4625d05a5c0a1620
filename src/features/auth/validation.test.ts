import { serverUrlSchema } from './validation';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['loans.example.com', 'https://loans.example.com'],
  [' HTTPS://loans.example.com:8443/api/ ', 'https://loans.example.com:8443/api'],
])('normalizes the server address %p', (text, expected) => {
  expect(serverUrlSchema.parse(text)).toBe(expected);
});

test.each(['', 'https://', 'loans example.com', 'ftp://example.com', 'name@example.com'])(
  'refuses the server address %p',
  text => {
    expect(serverUrlSchema.safeParse(text).success).toBe(false);
  },
);

test.each([
  ['accepts', 'development', true],
  ['refuses', 'release', false],
])('%s an HTTP address in a %s build', (_outcome, _build, isDevelopment) => {
  jest.replaceProperty(globalThis, '__DEV__', isDevelopment);

  expect(serverUrlSchema.safeParse('http://192.168.1.5:8000').success).toBe(isDevelopment);
});
