import { expect } from '@playwright/test';
import type { Lender } from './Lender';

const NAIROBI_OFFSET_MILLISECONDS = 3 * 60 * 60 * 1000;

export async function postToPaybill(lender: Lender, body: string) {
  const { confirmationUrl } = await lender.admin.get('/settings/paybill');
  const response = await fetch(confirmationUrl, { method: 'POST', body });
  expect(await response.json()).toEqual({ ResultCode: 0, ResultDesc: 'Success' });
}

/** Posts a confirmation for 5,200 as Safaricom does. The receipt number is always the same. */
export function sendReceipt(lender: Lender, fields: Record<string, string>) {
  const nairobiTime = new Date(Date.now() + NAIROBI_OFFSET_MILLISECONDS).toISOString();
  const confirmation = {
    TransactionType: 'Pay Bill',
    TransID: 'UCF7K2M9QD',
    TransTime: nairobiTime.replace(/\D/g, '').slice(0, 14),
    TransAmount: '5200.00',
    BusinessShortCode: '600123',
    MSISDN: '2547 ***** 999',
    FirstName: 'AMINA',
    ...fields,
  };
  return postToPaybill(lender, JSON.stringify(confirmation));
}
