import type { Schemas } from '@/api/types';
import { formatTime } from '@/lib/dates';
import { RecordCard, StateBadge } from '@/ui';
import { formatAccountRef, getPayerTitle, getSourceName } from '../descriptions';
import { PaymentIcon } from './PaymentIcon';

interface PaymentCardProps {
  payment: Schemas['PaymentListItem'];
  onPress: () => void;
}

export function PaymentCard({ payment, onPress }: PaymentCardProps) {
  const { loan, matchState, source } = payment;
  const account = loan?.accountNo ?? formatAccountRef(payment.accountRef);
  const details = [
    account,
    source === 'mpesa' ? formatTime(payment.paidAt) : getSourceName(source),
  ];
  return (
    <RecordCard
      leading={<PaymentIcon payment={payment} />}
      title={getPayerTitle(payment)}
      subtitle={details.join(' · ')}
      amount={payment.amount}
      amountColor={matchState === 'reversed' || matchState === 'refunded' ? 'muted' : undefined}
      badge={<StateBadge state={matchState} />}
      onPress={onPress}
    />
  );
}
