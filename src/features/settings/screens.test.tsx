import { screen, waitFor } from '@testing-library/react-native';
import { buildRecord } from '@test/records';
import { getCurrentRoute, renderScreen, setNetwork } from '@test/render';
import { createErrorResponse, server } from '@test/server';
import { useSession } from '@/api/session';

const hrOfficer = { role: 'hr', permissions: ['manage_hr'] };

function listButtonNames(...names: string[]) {
  return names.filter(name => screen.queryAllByRole('button', { name }).length > 0);
}

describe('More', () => {
  test('lists only what the permissions allow', async () => {
    renderScreen('More', undefined, { currentUser: hrOfficer });
    await screen.findByText('Help and support');

    expect(listButtonNames('Documents', 'Finance', 'Audit log', 'Loans')).toEqual(['Documents']);
  });

  test('leaves out the screens that are tabs of the role', async () => {
    renderScreen('More');
    await screen.findByText('Help and support');

    expect(listButtonNames('Loans', 'Payroll')).toEqual(['Payroll']);
  });

  test('opens the screen of a row', async () => {
    const { user } = renderScreen('More');

    await user.press(await screen.findByText('Audit log'));

    expect(getCurrentRoute().name).toBe('AuditLog');
  });

  test('signs out without a connection', async () => {
    const { user } = renderScreen('More', undefined, { currentUser: hrOfficer });
    setNetwork(false);

    await user.press(await screen.findByText('Sign out'));
    await screen.findByText('Sign out?');
    await user.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));

    await waitFor(() => expect(useSession.getState().refreshToken).toBeNull());
  });
});

test('Settings hides the institution from other roles than administrator', async () => {
  renderScreen('Settings', undefined, { currentUser: hrOfficer });
  await screen.findByText('Appearance');

  expect(listButtonNames('Users and roles', 'Paybill', 'Profile')).toEqual(['Profile']);
});

describe('the user form', () => {
  const administrator = buildRecord('UserSummary', {
    name: 'Grace Wanjiru',
    email: 'grace@example.com',
    role: 'admin',
    active: true,
  });

  async function saveWithRole(roleName: string) {
    server.addRecords('/users', [{ ...administrator }]);
    const { user } = renderScreen('UserForm', { userId: administrator.id });
    await user.press(await screen.findByText(roleName));
    await user.press(screen.getByRole('button', { name: 'Save' }));
  }

  test('requires a branch for an officer', async () => {
    await saveWithRole('Loan officer');

    expect(await screen.findByText(/Choose the branch/)).toBeOnTheScreen();
    expect(server.listRequests('put', '/users/{user_id}')).toEqual([]);
  });

  test('explains why the last administrator cannot be demoted', async () => {
    server.respond('put', '/users/{user_id}', createErrorResponse(409, 'last_administrator'));

    await saveWithRole('Manager');

    expect(await screen.findByText(/This is the only administrator/)).toBeOnTheScreen();
  });
});
