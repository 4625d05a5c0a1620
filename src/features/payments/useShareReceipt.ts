import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '@/api/currentUser';
import type { Schemas } from '@/api/types';
import { useDevice } from '@/device/DeviceContext';
import { showErrorToast } from '@/ui';

/** Returns a function that opens the share sheet with the text of a receipt for the client. */
export function useShareReceipt(payment: Schemas['PaymentDetail']) {
  const { t } = useTranslation();
  const { institution } = useCurrentUser();
  const device = useDevice();
  const text = t('payments.receiptText', {
    institution: institution.name,
    receiptNo: payment.receiptNo,
    amount: payment.amount,
    day: payment.paidOn,
    name: payment.loan?.clientName,
    accountNo: payment.loan?.accountNo,
    balance: payment.loan?.balance ?? '0',
  });
  return () => void device.shareText(text).catch(showErrorToast);
}
