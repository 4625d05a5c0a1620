import { screen } from '@testing-library/react-native';
import { buildRecord } from '@test/records';
import { renderScreen } from '@test/render';
import { server } from '@test/server';

async function openActions(values) {
  const document = buildRecord('DocumentSummary', {
    name: 'Title deed',
    contentType: 'application/pdf',
    ...values,
  });
  server.addRecords('/documents', [document]);
  const { user } = renderScreen('Documents');
  await user.press(await screen.findByRole('button', { name: 'Actions for Title deed' }));
  return user;
}

test('a document is removed only after confirmation', async () => {
  const listRemovals = () => server.listRequests('delete', '/documents/{document_id}');
  const user = await openActions({ canChange: true });

  await user.press(await screen.findByText('Remove'));
  await screen.findByText('Remove Title deed?');
  expect(listRemovals()).toHaveLength(0);
  await user.press(screen.getByRole('button', { name: 'Remove document' }));

  expect(listRemovals()).toHaveLength(1);
});

test("a colleague's document cannot be removed, and the sheet says who can", async () => {
  await openActions({ canChange: false });

  expect(await screen.findByText(/Ask the person who added it/)).toBeOnTheScreen();
  expect(screen.queryByText('Remove')).toBeNull();
});

test('an HR officer goes straight to choosing an employee', async () => {
  const currentUser = { role: 'hr', permissions: ['manage_hr'] };
  const { user } = renderScreen('Documents', undefined, { currentUser });

  await user.press(screen.getByRole('button', { name: 'Add document' }));

  expect(await screen.findByText('Choose an employee')).toBeOnTheScreen();
});
