import type { ApiUser } from '../support/ApiUser';
import type { AppDriver } from '../support/AppDriver';
import { Lender } from '../support/Lender';
import { captureScenes } from '../support/scenes';

async function findRun(user: ApiUser, state: string) {
  const { items } = await user.get('/payroll-runs');
  return user.get(`/payroll-runs/${items.find(run => run.state === state).id}`);
}

async function openRun(app: AppDriver, user: ApiUser, state: string) {
  await app.navigate('PayrollRun', { runId: (await findRun(user, state)).id });
}

async function openEmployee(app: AppDriver, user: ApiUser, route = 'Employee') {
  await app.navigate(route, { employeeId: (await user.getFirst('/employees')).id });
}

/** Signs in to a new institution with one employee, and returns last month's unmarked draft. */
async function createUnmarkedRun(app: AppDriver, demoUser: ApiUser) {
  const { month } = await findRun(demoUser, 'paid');
  const lender = await Lender.create();
  const user = await lender.createUser('hr');
  await user.post('/employees', {
    branchId: lender.branch.id,
    name: 'Margaret Wanjiru Nyambura Kariuki-Otieno',
    nationalId: '12345678',
    phone: '0712345678',
    role: 'Head of credit and collections',
    basicPay: '12345678.50',
    startDate: `${month}-15`,
  });
  const run = await user.post('/payroll-runs', { month });
  await app.open(user);
  return { user, run };
}

async function openApprovedRun(app: AppDriver, demoUser: ApiUser) {
  const { user, run } = await createUnmarkedRun(app, demoUser);
  for (const { date, employees } of run.missingAttendance) {
    const marks = employees.map(({ employeeId }) => ({ employeeId, status: 'present' }));
    await user.put(`/attendance/${date}`, { marks });
  }
  await user.post(`/payroll-runs/${run.id}/approve`, {});
  await app.navigate('PayrollRun', { runId: run.id });
}

const scenes: Parameters<typeof captureScenes>[1] = [
  { name: 'home', open: app => app.navigate('Home') },
  { name: 'employees', open: app => app.navigate('Employees') },
  { name: 'employee', open: openEmployee },
  {
    name: 'employee-pay',
    isStatic: true,
    open: async (app, user) => {
      await openEmployee(app, user);
      await app.press('Pay');
    },
  },
  {
    name: 'employee-documents',
    isStatic: true,
    open: async (app, user) => {
      await openEmployee(app, user);
      await app.press('Documents');
    },
  },
  {
    name: 'employee-form',
    isStatic: true,
    open: (app, user) => openEmployee(app, user, 'EmployeeForm'),
  },
  { name: 'attendance', open: app => app.navigate('Attendance') },
  {
    name: 'attendance-incomplete',
    isStatic: true,
    open: async (app, user) => {
      const { run } = await createUnmarkedRun(app, user);
      await app.navigate('Attendance', { date: run.missingAttendance[0].date });
      await app.press(/: Half day$/);
    },
  },
  {
    name: 'attendance-locked',
    isStatic: true,
    open: async (app, user) =>
      app.navigate('Attendance', { date: (await findRun(user, 'paid')).paidOn }),
  },
  {
    name: 'attendance-holiday',
    isStatic: true,
    open: async (app, user) =>
      app.navigate('Attendance', { date: (await user.get('/public-holidays'))[0].date }),
  },
  {
    name: 'day-picker',
    isStatic: true,
    open: async app => {
      await app.navigate('Attendance');
      await app.press(/^Today, /);
    },
  },
  { name: 'payroll', open: app => app.navigate('Payroll') },
  {
    name: 'new-run',
    isStatic: true,
    open: async app => {
      await app.navigate('Payroll');
      await app.press('New run');
    },
  },
  { name: 'run-draft', open: (app, user) => openRun(app, user, 'draft') },
  {
    name: 'run-blocked',
    isStatic: true,
    open: async (app, user) => {
      const { run } = await createUnmarkedRun(app, user);
      await app.navigate('PayrollRun', { runId: run.id });
    },
  },
  {
    name: 'approve-run',
    isStatic: true,
    open: async (app, user) => {
      await openRun(app, user, 'draft');
      await app.press('Approve');
    },
  },
  {
    name: 'delete-draft',
    isStatic: true,
    open: async (app, user) => {
      await openRun(app, user, 'draft');
      await app.press('Delete draft');
    },
  },
  { name: 'run-approved', isStatic: true, open: openApprovedRun },
  {
    name: 'pay-run',
    isStatic: true,
    open: async (app, user) => {
      await openApprovedRun(app, user);
      await app.press('Mark as paid');
    },
  },
  {
    name: 'payslip',
    open: async (app, user) => {
      const { payslips } = await findRun(user, 'paid');
      const { runId, employeeId } = payslips.find(item => item.absentDays > 0) ?? payslips[0];
      await app.navigate('Payslip', { runId, employeeId });
    },
  },
  { name: 'working-week', role: 'admin', open: app => app.navigate('WorkingWeek') },
];

captureScenes(
  'hr',
  scenes.map(scene => ({ role: 'hr', ...scene })),
);
