import {
  eachDayOfInterval,
  endOfMonth,
  format,
  isWeekend,
  parseISO,
  startOfMonth,
  subMonths,
} from 'date-fns';
import type { ApiUser } from './support/ApiUser';
import { expect, test } from './support/fixtures';
import type { Lender } from './support/Lender';

/** The latest month that has ended and had 22 weekdays. */
function findMonthWith22WorkingDays() {
  for (let start = startOfMonth(subMonths(new Date(), 1)); ; start = subMonths(start, 1)) {
    const days = eachDayOfInterval({ start, end: endOfMonth(start) });
    if (days.filter(day => !isWeekend(day)).length === 22) {
      return { month: format(start, 'yyyy-MM'), name: format(start, 'MMMM yyyy') };
    }
  }
}

async function listAttendanceDays(hr: ApiUser, month: string) {
  const { days } = await hr.get(`/attendance?month=${month}`);
  return days.filter(day => day.kind === 'working').map(day => day.date);
}

async function createEmployee(lender: Lender, presentDays: string[]) {
  const employee = await lender.admin.post('/employees', {
    branchId: lender.branch.id,
    name: 'Mary Wanjiru',
    nationalId: '12345678',
    phone: '0712345678',
    role: 'Cashier',
    basicPay: '22000',
    startDate: '2020-01-01',
  });
  for (const day of presentDays) {
    const marks = [{ employeeId: employee.id, status: 'present' }];
    await lender.admin.put(`/attendance/${day}`, { marks });
  }
}

const { month, name: monthName } = findMonthWith22WorkingDays();

test('two absences in a 22-day month reduce a basic pay of 22,000 to a net of 20,000', async ({
  app,
  lender,
}) => {
  const hr = await lender.createUser('hr');
  const days = await listAttendanceDays(hr, month);
  await createEmployee(lender, days.slice(2));
  await app.open(hr);
  await app.press('Payroll');
  await app.press('New run');
  await app.press(/^Month: /);
  await app.press(monthName);
  await app.press('Create draft');

  for (const day of days.slice(0, 2)) {
    await app.press(new RegExp(`${format(parseISO(day), 'EEEE, d')}.*Not marked: Mary Wanjiru`));
    await app.press('Mary Wanjiru: Absent');
    await app.press('Save 1 change');
    await expect(app.findControl('Save 1 change')).toBeHidden();
    await app.press('Back');
  }
  await app.press('Approve');
  await app.press(/^Approve KES.20,000$/);

  await app.expectText('Payroll approved');
  await app.press(/Mary Wanjiru.*KES.20,000/);
  await app.expectText(/2 days × KES.22,000 ÷ 22 working days/);
});

test('an approved run is marked as paid', async ({ app, lender }) => {
  const hr = await lender.createUser('hr');
  await createEmployee(lender, await listAttendanceDays(hr, month));
  const run = await hr.post('/payroll-runs', { month });
  await hr.post(`/payroll-runs/${run.id}/approve`, {});
  await app.open(hr);
  await app.navigate('PayrollRun', { runId: run.id });

  await app.press('Mark as paid');
  await app.press('M-PESA');
  await app.press(/^Record KES.22,000 as paid$/);

  await app.expectText(/Paid on .* from M-PESA/);
});

test('a new employee appears in the list', async ({ app, lender }) => {
  await app.open(await lender.createUser('hr'));
  await app.press('Employees');

  await app.press('Add employee');
  await app.fill({
    'Full name': 'Mary Wanjiru',
    'National ID': '12345678',
    Phone: '0712345678',
    'Job title': 'Cashier',
    'Basic pay': '22000',
  });
  await app.press('Save');
  await app.expectText('Mary Wanjiru added');
  await app.press('Back');

  await expect(app.findControl(/Mary Wanjiru.*Cashier · Head Office/)).toBeVisible();
});
