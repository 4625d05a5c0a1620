import type { AppDriver } from '../support/AppDriver';
import { Lender } from '../support/Lender';
import { captureScenes } from '../support/scenes';

/** Opens a route, then presses each control in turn. */
function openRoute(name: string, ...controls: (string | RegExp)[]) {
  return async app => {
    await app.navigate(name);
    for (const control of controls) {
      await app.press(control);
    }
  };
}

const openExpense = (...controls) => openRoute('Expenses', 'Last month', /^Safaricom/, ...controls);
const openInvestor = (...controls) => openRoute('Investors', /Grace Wanjiru/, ...controls);

/** Signs in to a new institution, and opens an expense recorded there with a photo. */
async function openExpenseWithReceipt(app: AppDriver) {
  await app.open((await Lender.create()).admin);
  await app.press('Record expense');
  await app.fill({ Amount: '12345678.50', Payee: 'Lakeview Properties and Estate Management' });
  await app.press(/^Category/);
  await app.press('Rent');
  await app.press('Bank');
  await app.press('Add a photo');
  await app.pickFile('Choose from photos', 'e2e/files/portrait.jpg');
  await app.press('Save');
  await app.expectText(/Expense of .* recorded/);
  await openRoute('Expenses', /^Lakeview/)(app);
}

captureScenes('finance', [
  { name: 'finance', role: 'accountant', open: openRoute('Finance') },
  { name: 'expenses', open: openRoute('Expenses') },
  { name: 'expense', open: openExpense() },
  { name: 'expense-with-receipt', isStatic: true, open: openExpenseWithReceipt },
  { name: 'expense-void', isStatic: true, open: openExpense('Void') },
  { name: 'expense-receipt', isStatic: true, open: openExpense('Add receipt') },
  { name: 'expense-form', isStatic: true, open: openRoute('ExpenseForm') },
  { name: 'categories', open: openRoute('ExpenseCategories') },
  { name: 'category', isStatic: true, open: openRoute('ExpenseCategories', 'Rent') },
  { name: 'income', open: openRoute('Income') },
  { name: 'income-form', isStatic: true, open: openRoute('IncomeForm') },
  { name: 'cash', open: openRoute('Cash') },
  { name: 'transfers', open: openRoute('Cash', 'Transfers') },
  { name: 'transfer', isStatic: true, open: openRoute('Cash', 'Transfers', /→/) },
  { name: 'transfer-form', isStatic: true, open: openRoute('TransferForm') },
  { name: 'accounts', open: openRoute('Accounts') },
  { name: 'account-ledger', open: openRoute('Accounts', /^1030\s*M-PESA/) },
  { name: 'journal', open: openRoute('Journal') },
  {
    name: 'journal-entry',
    open: async (app, user) => {
      const entry = await user.getFirst('/journal-entries?kind=payment');
      await app.navigate('JournalEntry', { entryId: entry.id });
    },
  },
  { name: 'manual-entry', isStatic: true, open: openRoute('ManualEntryForm') },
  { name: 'months', open: openRoute('Months') },
  { name: 'month-close', isStatic: true, open: openRoute('Months', /^Close /) },
  { name: 'month-reopen', isStatic: true, open: openRoute('Months', /^Reopen /) },
  { name: 'check', isStatic: true, open: openRoute('BookCheck') },
  {
    name: 'check-result',
    isStatic: true,
    open: async app => {
      await openRoute('BookCheck', 'Run the check')(app);
      await app.expectText('The books agree');
    },
  },
]);

captureScenes('investors', [
  { name: 'investors', open: openRoute('Investors') },
  { name: 'investor', open: openInvestor() },
  { name: 'investor-form', isStatic: true, open: openInvestor('Edit') },
  { name: 'contribution', isStatic: true, open: openInvestor('Contribution') },
  { name: 'transaction', isStatic: true, open: openInvestor(/^Withdrawal.*KES/) },
]);
