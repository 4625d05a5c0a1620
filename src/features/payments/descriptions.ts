import { t } from 'i18next';
import type { Schemas } from '@/api/types';
import { formatMoney } from '@/lib/money';
import { formatPhone } from '@/lib/phone';
import type { IconName } from '@/ui';

type Payment = Schemas['PaymentListItem'] | Schemas['PaymentDetail'];

const HASHED_PHONE = /^[0-9a-f]{64}$/i;

export const iconsBySource: Record<Schemas['PaymentSource'], IconName> = {
  mpesa: 'cellphone',
  cash: 'cash',
  bank: 'bank-outline',
  credit: 'swap-horizontal',
};

export function getSourceName(source: Schemas['PaymentSource']): string {
  return source === 'credit' ? t('payments.movedCredit') : t(`cashAccounts.${source}`);
}

/** The loan's client, or else the name that M-PESA sent. */
export function getPayerTitle(payment: Payment): string {
  return (
    payment.loan?.clientName ?? (formatPayerName(payment.payerName) || t('payments.unknownPayer'))
  );
}

/** M-PESA sends names in capitals. */
function formatPayerName(name: string): string {
  return name.replace(/[^\s-]+/g, word => word.charAt(0) + word.slice(1).toLowerCase());
}

export function formatPayerPhone(phone: string): string {
  return HASHED_PHONE.test(phone) ? t('payments.detail.hiddenPhone') : formatPhone(phone);
}

export function formatAccountRef(accountRef: string): string {
  return accountRef ? `“${accountRef}”` : t('payments.noAccountTyped');
}

/** The subtitle of a sheet that acts on a payment. */
export function describePayment(payment: Payment): string {
  return `${formatMoney(payment.amount)} · ${getPayerTitle(payment)}`;
}
