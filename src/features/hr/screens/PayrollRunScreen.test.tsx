import { screen, waitFor } from '@testing-library/react-native';
import { buildRecord } from '@test/records';
import { getCurrentRoute, renderScreen } from '@test/render';
import { server } from '@test/server';

const missingAttendance = [{ date: '2026-09-02', employees: [{ employeeId: '1', name: 'Amina' }] }];

function renderRun(values) {
  const run = buildRecord('PayrollRunDetail', { month: '2026-09', net: '20000.00', ...values });
  server.respond('get', '/payroll-runs/{run_id}', run);
  return renderScreen('PayrollRun', { runId: run.id });
}

test('a day with missing attendance opens its sheet', async () => {
  const { user } = renderRun({ missingAttendance });

  await user.press(await screen.findByText('Not marked: Amina'));

  expect(getCurrentRoute()).toEqual({ name: 'Attendance', params: { date: '2026-09-02' } });
});

test('disables approval while the server refuses it', async () => {
  renderRun({ missingAttendance, canApprove: false });

  expect(await screen.findByRole('button', { name: 'Approve' })).toBeDisabled();
});

test('sends the reviewed total with the approval', async () => {
  const { user } = renderRun({ canApprove: true });

  await user.press(await screen.findByRole('button', { name: 'Approve' }));
  await user.press(await screen.findByRole('button', { name: /Approve KES.20,000/ }));

  const [request] = server.listRequests('post', '/payroll-runs/{run_id}/approve');
  expect(request.body).toEqual({ expectedNet: '20000.00' });
});

test('shares the payment list of an approved run', async () => {
  const { user, device } = renderRun({ state: 'approved', approvedOn: '2026-09-30' });

  await user.press(await screen.findByRole('button', { name: 'Payment list' }));

  const expectedFile = expect.objectContaining({ name: 'payment-list-2026-09.csv' });
  await waitFor(() => expect(device.shareFile).toHaveBeenCalledWith(expectedFile));
});
