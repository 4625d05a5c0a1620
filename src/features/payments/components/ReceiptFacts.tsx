import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { Card, KeyValue, Section } from '@/ui';
import { formatPayerPhone, getSourceName } from '../descriptions';

export function ReceiptFacts({ payment }: { payment: Schemas['PaymentDetail'] }) {
  const { t } = useTranslation();
  const { source, recordedByName, matchedByName } = payment;
  const matcherName = matchedByName ?? t('payments.detail.automatic');
  const facts = [
    { label: t('payments.detail.receiptNo'), value: payment.receiptNo },
    { label: t('payments.detail.method'), value: getSourceName(source) },
    { label: t('payments.detail.payer'), value: payment.payerName },
    { label: t('payments.detail.phone'), value: formatPayerPhone(payment.payerPhone) },
    {
      label: t(source === 'credit' ? 'payments.detail.fromLoan' : 'payments.detail.accountRef'),
      value: payment.accountRef,
    },
    { label: t('payments.detail.recordedBy'), value: recordedByName },
    {
      label: t('payments.detail.matchedBy'),
      value: payment.loan && matcherName !== recordedByName ? matcherName : null,
    },
  ];
  return (
    <Section title={t('payments.detail.receipt')}>
      <Card>
        {facts.map(
          ({ label, value }) => !!value && <KeyValue key={label} label={label} value={value} />,
        )}
      </Card>
    </Section>
  );
}
