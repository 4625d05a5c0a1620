import { screen } from '@testing-library/react-native';
import { buildRecord } from '@test/records';
import { renderScreen } from '@test/render';
import { createErrorResponse, server } from '@test/server';

const DATE = '2025-09-02';

function renderSheet(...rowValues) {
  const rows = rowValues.map(values =>
    buildRecord('AttendanceRow', { employeeId: values.name, ...values }),
  );
  const sheet = buildRecord('AttendanceSheet', { date: DATE, kind: 'working', rows });
  server.respond('get', '/attendance/{day}', sheet);
  server.respond('put', '/attendance/{day}', sheet);
  return renderScreen('Attendance', { date: DATE });
}

function listSentMarks() {
  return server.listRequests('put', '/attendance/{day}').flatMap(request => request.body.marks);
}

test('marks everyone present in one press', async () => {
  const { user } = renderSheet({ name: 'Amina' }, { name: 'Brian' });

  await user.press(await screen.findByRole('button', { name: 'Mark all present' }));

  expect(listSentMarks()).toEqual([
    { employeeId: 'Amina', status: 'present' },
    { employeeId: 'Brian', status: 'present' },
  ]);
});

test('marking the rest present keeps saved and unsaved exceptions', async () => {
  const { user } = renderSheet(
    { name: 'Amina', status: 'leave' },
    { name: 'Brian' },
    { name: 'Carol' },
  );

  await user.press(await screen.findByRole('radio', { name: 'Brian: Absent' }));
  await user.press(screen.getByRole('button', { name: 'Rest present' }));

  expect(listSentMarks()).toEqual([
    { employeeId: 'Brian', status: 'absent' },
    { employeeId: 'Carol', status: 'present' },
  ]);
});

test('keeps the chosen status when saving fails', async () => {
  const { user } = renderSheet({ name: 'Amina' });
  server.respond('put', '/attendance/{day}', createErrorResponse(409, 'conflict'));

  await user.press(await screen.findByRole('radio', { name: 'Amina: Absent' }));
  await user.press(screen.getByRole('button', { name: 'Save 1 change' }));

  expect(await screen.findByText(/This has changed/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Amina: Absent' })).toBeChecked();
});

test('asks before leaving a day with unsaved marks', async () => {
  const { user } = renderSheet({ name: 'Amina' });

  await user.press(await screen.findByRole('radio', { name: 'Amina: Absent' }));
  await user.press(screen.getByRole('button', { name: 'Previous day' }));

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('offers no choice for a mark that an approved run has used', async () => {
  renderSheet({ name: 'Amina', status: 'absent', locked: true });

  expect(await screen.findByText(/an approved payroll has used/)).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Amina: Present' })).toBeNull();
});

test('the tally counts a mark before it is saved', async () => {
  const { user } = renderSheet({ name: 'Amina', status: 'leave' }, { name: 'Brian' });

  await user.press(await screen.findByRole('radio', { name: 'Brian: Absent' }));

  expect(screen.getByText('2 of 2 marked')).toBeOnTheScreen();
  expect(screen.getByText('Not saved yet')).toBeOnTheScreen();
});
