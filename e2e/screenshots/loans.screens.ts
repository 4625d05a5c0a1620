import { captureScenes } from '../support/scenes';

const isLargestLoan = loan => loan.principal === '12345000.00';
const hasCredit = loan => loan.credit !== '0.00';
const isLongOverdue = loan => loan.daysLate > 30;

/** Opens the first demo loan in `state` that `matches`, then presses `controls` in turn. */
function openLoan(state: string, controls: (string | RegExp)[] = [], matches = _ => true) {
  return async (app, user) => {
    const { items } = await user.get(`/loans?state=${state}&limit=100`);
    await app.navigate('Loan', { loanId: items.find(matches).id });
    for (const control of controls) {
      await app.press(control);
    }
  };
}

function openApplication(values: Record<string, string>) {
  return async (app, user) => {
    const client = await user.getFirst('/clients?search=Margaret');
    await app.navigate('LoanApplication', { clientId: client.id });
    await app.fill(values);
    await app.expectText('Total to repay');
  };
}

captureScenes('loans', [
  { name: 'list', open: app => app.navigate('Loans') },
  { name: 'choose-client', isStatic: true, open: app => app.navigate('LoanApplication') },
  {
    name: 'application',
    isStatic: true,
    open: openApplication({ Amount: '120000', Term: '6', Purpose: 'Delivery motorcycle' }),
  },
  { name: 'pending', isStatic: true, open: openLoan('pending', [], isLargestLoan) },
  { name: 'pending-as-officer', role: 'officer', isStatic: true, open: openLoan('pending') },
  { name: 'overdue', open: openLoan('overdue', [], isLongOverdue) },
  { name: 'overpaid', isStatic: true, open: openLoan('closed', [], hasCredit) },
  { name: 'written-off', isStatic: true, open: openLoan('written_off') },
  { name: 'schedule', isStatic: true, open: openLoan('overdue', ['Schedule'], isLongOverdue) },
  { name: 'payments', isStatic: true, open: openLoan('overdue', ['Payments'], isLongOverdue) },
  { name: 'activity', open: openLoan('written_off', ['Activity']) },
  { name: 'installment', isStatic: true, open: openLoan('overdue', ['Schedule', /days? late/]) },
  { name: 'menu', isStatic: true, open: openLoan('overdue', ['More actions']) },
  { name: 'approve', isStatic: true, open: openLoan('pending', ['Approve'], isLargestLoan) },
  { name: 'reject', isStatic: true, open: openLoan('pending', ['Reject']) },
  { name: 'disburse', isStatic: true, open: openLoan('approved', ['Disburse']) },
  { name: 'waive', isStatic: true, open: openLoan('overdue', ['More actions', /Waive penalty/]) },
  { name: 'write-off', isStatic: true, open: openLoan('overdue', ['More actions', /Write off/]) },
  { name: 'refund', isStatic: true, open: openLoan('closed', ['Refund credit'], hasCredit) },
  {
    name: 'move-credit',
    isStatic: true,
    open: openLoan('closed', ['More actions', /Move credit/], hasCredit),
  },
]);

captureScenes('products', [
  { name: 'list', open: app => app.navigate('LoanProducts') },
  { name: 'new', isStatic: true, open: app => app.navigate('LoanProductForm') },
  {
    name: 'edit',
    isStatic: true,
    open: async app => {
      await app.navigate('LoanProducts');
      await app.press(/Asset Finance/);
    },
  },
]);
