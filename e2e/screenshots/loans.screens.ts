import { Lender } from '../support/Lender';
import { captureScenes } from '../support/scenes';
import { openAndPress, type Step } from '../support/steps';

const isLargestLoan = loan => loan.principal === '12345000.00';
const hasCredit = loan => loan.credit !== '0.00';
const isLongOverdue = loan => loan.daysLate > 30;

/** Opens the first demo loan in `state` that `matches`, then presses `controls` in turn. */
function openLoan(state: string, controls: (string | RegExp)[] = [], matches?) {
  const openScreen: Step = async (app, user) => {
    const { items } = await user.get(`/loans?state=${state}&limit=100`);
    await app.navigate('Loan', { loanId: (matches ? items.find(matches) : items[0]).id });
  };
  return openAndPress(openScreen, ...controls);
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
  {
    name: 'application-without-limit',
    isStatic: true,
    open: async app => {
      const lender = await Lender.create();
      const [client] = await Promise.all([lender.createClient(), lender.createProduct()]);
      await lender.admin.put(`/clients/${client.id}/credit-limit`, { creditLimit: '0' });
      await app.open(lender.admin);
      await app.navigate('LoanApplication', { clientId: client.id });
    },
  },
  { name: 'active', isStatic: true, open: openLoan('active') },
  { name: 'pending', isStatic: true, open: openLoan('pending', [], isLargestLoan) },
  { name: 'pending-as-officer', role: 'officer', isStatic: true, open: openLoan('pending') },
  { name: 'overdue', open: openLoan('overdue', [], isLongOverdue) },
  { name: 'overpaid', isStatic: true, open: openLoan('closed', [], hasCredit) },
  { name: 'written-off', isStatic: true, open: openLoan('written_off') },
  { name: 'schedule', isStatic: true, open: openLoan('overdue', ['Schedule'], isLongOverdue) },
  { name: 'payments', isStatic: true, open: openLoan('overdue', ['Payments'], isLongOverdue) },
  { name: 'follow-ups', isStatic: true, open: openLoan('overdue', ['Follow-ups'], isLongOverdue) },
  { name: 'documents', isStatic: true, open: openLoan('overdue', ['Documents'], isLongOverdue) },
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
