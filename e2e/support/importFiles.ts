/** Files to import. Their cutover day is 14 March 2026 unless a statement names its own day. */
import type { AppDriver } from './AppDriver';

export const CUTOVER_DATE = '2026-03-14';

function buildFile(name: string, lines: string[]) {
  return { name, mimeType: 'text/csv', buffer: Buffer.from(lines.join('\r\n')) };
}

export function buildClientFile(...rows: string[]) {
  const header = 'NAME;ID No.;Mobile;Branch;DOB;Credit Limit (KES);Group';
  return buildFile('Member register.csv', ['Member register', '', header, ...rows]);
}

export function buildLoanFile(...rows: string[]) {
  const header = 'Loan no,ID,Product,Amount,Term,Date disbursed,Total paid,Penalty,Balance';
  return buildFile('Loan book.csv', [header, ...rows]);
}

/** Leaves 175 in the Paybill, or 975 with the rows that need review. `day` is DD-MM-YYYY. */
export function buildStatementFile(
  shortCode: string,
  reference: string,
  day: string,
  needsReview = false,
) {
  const payer = '25471****111 - NJERI **** MUTHONI';
  const buildReceipt = (receiptNo: string, time: string, amount: number, account: string) =>
    `${receiptNo},${day} ${time},Pay Bill from ${payer} Acc. ${account},Completed,${amount},,`;
  const reviewRows = [
    `UCG6F0F006,${day} 19:00:00,Pay Utility Reversal,Completed,,-700,UCA9Z0Z009`,
    buildReceipt('UCG5E0E005', '18:00:00', 1500, 'shop'),
  ];
  return buildFile(`ORG_${shortCode}_UtilityAccount.csv`, [
    `Short Code:,${shortCode}`,
    `Time Period:,From,${day} 00:00:00,To,${day} 23:59:59`,
    `Closing Balance:,${needsReview ? 975 : 175}`,
    'Receipt No.,Completion Time,Details,Transaction Status,Paid In,Withdrawn,Linked Transaction ID',
    ...(needsReview ? reviewRows : []),
    `UCG4D0D004,${day} 17:00:00,Utility Account to Organization Settlement Account,Completed,,-5000,`,
    `UCG3C0C003,${day} 15:00:00,Pay Utility Reversal,Completed,,-1000,UCF2B0B002`,
    buildReceipt('UCF2B0B002', '14:00:00', 1000, reference),
    `UCF1A0A001,${day} 09:00:00,Pay Bill Charge,Completed,,-25,`,
    buildReceipt('UCF1A0A001', '09:00:00', 5200, reference),
  ]);
}

/** Presses the import button, then the one with the same label in the confirmation sheet. */
export async function confirmImport(app: AppDriver, label: string) {
  await app.press(label);
  await app.expectText(`${label}?`);
  await app.press(label);
}
