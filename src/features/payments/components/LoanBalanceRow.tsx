import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { Avatar, Column, Row, Text } from '@/ui';

interface LoanBalanceRowProps {
  loan: Pick<Schemas['PaymentLoan'], 'accountNo' | 'clientName' | 'balance'>;
  accessory?: ReactNode;
}

/** A loan that a receipt could be assigned to, as a line of a Card. */
export function LoanBalanceRow({ loan, accessory }: LoanBalanceRowProps) {
  const { t } = useTranslation();
  return (
    <Row>
      <Avatar name={loan.clientName} />
      <Column isFlexible>
        <Text weight="semibold">{loan.clientName}</Text>
        <Text variant="secondary" color="muted">
          {t('payments.detail.loanBalance', loan)}
        </Text>
      </Column>
      {accessory}
    </Row>
  );
}
