import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { describeLoan } from '@/features/loans/descriptions';
import { formatMoney } from '@/lib/money';
import { Button, Card, Column, Divider, IconTile, KeyValue, Money, Sheet, Text } from '@/ui';
import { ShareReceiptButton } from './ShareReceiptButton';
import { SplitLines } from './SplitLines';

interface PaymentResultSheetProps {
  payment: Schemas['PaymentDetail'];
  onClose: () => void;
}

export function PaymentResultSheet({ payment, onClose }: PaymentResultSheetProps) {
  const { t } = useTranslation();
  const { loan, split } = payment;
  return (
    <Sheet
      title={t('payments.result.title')}
      subtitle={loan ? describeLoan(loan) : undefined}
      onClose={onClose}
      actions={
        <>
          <ShareReceiptButton payment={payment} />
          <Button label={t('common.done')} onPress={onClose} />
        </>
      }
    >
      <Column align="center" gap="xs">
        <IconTile name="check-bold" tone="success" size={56} />
        <Money variant="display" amount={payment.amount} />
        <Text variant="secondary" color="muted" align="center">
          {loan?.state === 'closed'
            ? t('payments.result.loanClosed')
            : t('payments.result.receipt', { receiptNo: payment.receiptNo })}
        </Text>
      </Column>
      {loan && split && (
        <Card isInset>
          <SplitLines split={split} />
          <Divider />
          <KeyValue
            isTotal
            label={t('payments.result.newBalance')}
            value={formatMoney(loan.balance)}
          />
        </Card>
      )}
    </Sheet>
  );
}
