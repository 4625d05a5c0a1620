import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '@/api/currentUser';
import type { Schemas } from '@/api/types';
import { useDevice } from '@/device/DeviceContext';
import { Button, showErrorToast } from '@/ui';

/** Opens the share sheet with a receipt that staff can send to the client. */
export function ShareReceiptButton({ payment }: { payment: Schemas['PaymentDetail'] }) {
  const { t } = useTranslation();
  const { institution } = useCurrentUser();
  const device = useDevice();
  const { loan } = payment;
  if (!loan) {
    return null;
  }
  const text = t('payments.receiptText', {
    institution: institution.name,
    receiptNo: payment.receiptNo,
    amount: payment.amount,
    day: payment.paidOn,
    name: loan.clientName,
    accountNo: loan.accountNo,
    balance: loan.balance,
  });
  return (
    <Button
      variant="secondary"
      icon="share-variant-outline"
      label={t('payments.actions.share')}
      onPress={() => device.shareText(text).catch(showErrorToast)}
    />
  );
}
