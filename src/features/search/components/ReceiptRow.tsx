import type { Schemas } from '@/api/types';
import { PaymentIcon } from '@/features/payments/components/PaymentIcon';
import { getPayerTitle } from '@/features/payments/descriptions';
import { formatRelativeDate } from '@/lib/dates';
import { RecordCard, RecordRow, StateBadge, type RecordRowProps } from '@/ui';

interface ReceiptRowProps {
  payment: Schemas['PaymentListItem'];
  onPress: () => void;
}

/** Unlike the inbox, search results are not grouped by day, so each row has its date. */
function buildRowProps({ payment, onPress }: ReceiptRowProps): RecordRowProps {
  return {
    leading: <PaymentIcon payment={payment} />,
    title: getPayerTitle(payment),
    subtitle: `${payment.receiptNo} · ${formatRelativeDate(payment.paidOn)}`,
    amount: payment.amount,
    badge: payment.matchState !== 'matched' && <StateBadge state={payment.matchState} />,
    onPress,
  };
}

/** For a RowGroup. */
export function ReceiptRow(props: ReceiptRowProps) {
  return <RecordRow {...buildRowProps(props)} />;
}

/** For a PagedList. */
export function ReceiptCard(props: ReceiptRowProps) {
  return <RecordCard {...buildRowProps(props)} />;
}
