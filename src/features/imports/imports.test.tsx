import { screen } from '@testing-library/react-native';
import { buildRecord } from '@test/records';
import { renderScreen } from '@test/render';
import { createErrorResponse, server } from '@test/server';

const ROUTE = '/imports/clients';

const buildResult = values => buildRecord('ClientImportResult', { acceptedCount: 2, ...values });
const pressButton = async (user, name) =>
  user.press((await screen.findAllByRole('button', { name })).at(-1));

const takenIdResult = buildResult({
  acceptedCount: 0,
  errorCount: 1,
  errors: [
    buildRecord('RowError', {
      row: 7,
      column: 'ID No.',
      code: 'national_id_taken',
      value: '1234',
      details: { name: 'Amina Otieno' },
    }),
  ],
});

async function checkFile(result) {
  server.respond('post', ROUTE, result);
  const { user } = renderScreen('ClientImport');
  await pressButton(user, 'Choose file');
  return user;
}

async function confirmImport(user, response) {
  await pressButton(user, 'Import 2 clients');
  await screen.findByText('Import 2 clients?');
  server.respond('post', ROUTE, response);
  await pressButton(user, 'Import 2 clients');
}

test('a file with an error offers no import', async () => {
  await checkFile({ ...takenIdResult, acceptedCount: 2 });

  expect(await screen.findByText('“1234” already belongs to Amina Otieno.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Import \d/ })).toBeNull();
});

test('an error that appears only on import is shown instead of success', async () => {
  await confirmImport(await checkFile(buildResult({})), takenIdResult);

  expect(await screen.findByText('Row 7 · ID No.')).toBeOnTheScreen();
});

test('a failed import can be tried again without choosing the file again', async () => {
  const user = await checkFile(buildResult({}));
  await confirmImport(user, () => createErrorResponse(503, 'service_unavailable'));
  await screen.findByText(/The server is having trouble/);

  await confirmImport(user, buildResult({}));

  expect(await screen.findByText('2 clients imported')).toBeOnTheScreen();
});

test("a running import shows the server's progress", async () => {
  server.respond('get', '/imports/progress', { processedCount: 1500, totalCount: 4000 });

  await confirmImport(await checkFile(buildResult({})), () => new Promise(() => {}));

  expect(await screen.findByText('1,500 of 4,000 rows')).toBeOnTheScreen();
});

test('a file over 20 MB is refused before it is sent', async () => {
  const { user, device } = renderScreen('ClientImport');
  const file = { uri: 'file:///big.csv', name: 'big.csv', size: 21 * 1024 * 1024 };
  device.picker.pickFile.mockResolvedValue({ status: 'picked', file });

  await pressButton(user, 'Choose file');

  expect(await screen.findByText(/This file is over 20 MB/)).toBeOnTheScreen();
  expect(device.files.upload).not.toHaveBeenCalled();
});

test('loans need a cutover day before a file is chosen', async () => {
  const { user, device } = renderScreen('LoanImport');

  await pressButton(user, 'Choose file');

  expect(await screen.findByText('Choose one.')).toBeOnTheScreen();
  expect(device.picker.pickFile).not.toHaveBeenCalled();
});
