import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { formatInstant, formatRelativeDate } from '@/lib/dates';
import { Card, Column, Money, Row, StateBadge, Text } from '@/ui';
import { formatAccountRef, getPayerTitle } from '../descriptions';
import { PaymentIcon } from './PaymentIcon';

export function PaymentHeadline({ payment }: { payment: Schemas['PaymentDetail'] }) {
  const { t } = useTranslation();
  // Staff enter only a date, so the time of their payments means nothing.
  const paidAt = payment.recordedByName
    ? formatRelativeDate(payment.paidOn)
    : formatInstant(payment.paidAt);
  return (
    <Card>
      <Row>
        <PaymentIcon payment={payment} size={44} />
        <Column isFlexible>
          <Text variant="subheading">{getPayerTitle(payment)}</Text>
          <Text variant="secondary" color="muted">
            {paidAt}
          </Text>
        </Column>
      </Row>
      <Row wraps gap="sm" justify="space-between">
        <Money
          variant="display"
          amount={payment.amount}
          color={payment.reversedAt ? 'muted' : undefined}
          style={!!payment.reversedAt && { textDecorationLine: 'line-through' }}
        />
        <StateBadge state={payment.matchState} />
      </Row>
      {payment.matchState === 'unmatched' && (
        <Text color="muted">
          {payment.accountRef
            ? t('payments.detail.unknownAccount', {
                account: formatAccountRef(payment.accountRef),
              })
            : t('payments.detail.missingAccount')}
        </Text>
      )}
    </Card>
  );
}
