import { fetchClient } from '@/api/client';
import openApi from '../server/openapi.json';
import { server, SERVER_URL } from './server';

test('serves every route of openapi.json', async () => {
  const operations = Object.entries(openApi.paths).flatMap(([route, methods]) =>
    Object.keys(methods).map(method => ({ method, route })),
  );

  for (const { method, route } of operations) {
    const url = SERVER_URL + route.replace(/{\w+}/g, '1');
    await server.fetch(new Request(url, { method: method.toUpperCase() }));
  }

  expect(server.requests).toMatchObject(operations);
});

test('refuses a route that openapi.json lacks', () => {
  expect(() => server.respond('get', '/unknown', {})).toThrow('is not in openapi.json');
});

test('lists a record that was posted', async () => {
  await fetchClient.POST('/branches', { body: { name: 'Thika' } });

  const { data } = await fetchClient.GET('/branches');

  expect(data.items).toMatchObject([{ name: 'Thika' }]);
});
