import { screen } from '@testing-library/react-native';
import { createFakeDevice } from '@test/fakeDevice';
import { buildRecord } from '@test/records';
import { renderScreen, signIn } from '@test/render';
import { server } from '@test/server';
import { useConnection } from '@/api/connection';
import { cacheStorage } from '@/lib/storage';
import { clearCachedRecords } from './clearCachedRecords';
import { downloadRecords, loadSavedRecords, useSavedRecords } from './savedRecords';

const ANDROID_VALUE_LIMIT_BYTES = 2_000_000;

const clients = Array.from({ length: 5_000 }, (_, index) =>
  buildRecord('ClientListItem', {
    fullName: index === 4_321 ? 'Wanjirũ Kamau' : `Client ${index}`,
    phone: `+2547${String(index).padStart(8, '0')}`,
    address: 'x'.repeat(200),
  }),
);

async function restartOffline() {
  useSavedRecords.setState(useSavedRecords.getInitialState());
  useConnection.setState({ hasNetwork: false });
  await loadSavedRecords();
}

beforeEach(async () => {
  signIn();
  server.respond('get', '/clients', ({ query }) => {
    const start = Number(query.cursor ?? 0);
    const end = start + Number(query.limit);
    return { items: clients.slice(start, end), nextCursor: end < clients.length ? `${end}` : null };
  });
  await downloadRecords(['clients']);
});

test('5,000 clients survive a restart', async () => {
  await restartOffline();

  expect(useSavedRecords.getState().lists.clients).toHaveLength(5_000);
});

test('no stored value is too large for Android', async () => {
  const values = Object.values(await cacheStorage.getMany(await cacheStorage.getAllKeys()));

  expect(Math.max(...values.map(value => value.length))).toBeLessThan(ANDROID_VALUE_LIMIT_BYTES);
});

test('a failed download keeps the previous records', async () => {
  server.respond('get', '/clients', new Response('', { status: 502 }));
  await downloadRecords(['clients']).catch(() => {});

  await restartOffline();

  expect(useSavedRecords.getState().lists.clients).toHaveLength(5_000);
});

test('signing out removes them', async () => {
  await clearCachedRecords(createFakeDevice());

  await restartOffline();

  expect(useSavedRecords.getState().lists).toEqual({});
});

test.each(['kamau wanjiru', '0700 004 321'])(
  'searching "%s" offline finds the client',
  async text => {
    await restartOffline();
    const { user } = renderScreen('Clients');

    await user.paste(screen.getByRole('searchbox'), text);

    expect(await screen.findByText('Wanjirũ Kamau')).toBeOnTheScreen();
  },
);

test('a list of 5,000 rows mounts only those near the screen', async () => {
  await restartOffline();

  renderScreen('Clients');

  expect((await screen.findAllByText(/^Client \d+$/)).length).toBeLessThan(50);
});
