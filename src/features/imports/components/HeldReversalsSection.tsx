import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { formatInstant } from '@/lib/dates';
import { formatMoney } from '@/lib/money';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import {
  Button,
  IconTile,
  listItems,
  ReasonSheet,
  RecordCard,
  Row,
  Section,
  showToast,
  Text,
} from '@/ui';
import { useHeldReversals, useReviewReversal } from '../api';
import { groupStyles } from '../statementGroups';

type HeldReversal = Schemas['HeldReversal'];

/** Shown only while a reversal waits. */
export function HeldReversalsSection() {
  const { t } = useTranslation();
  const query = useHeldReversals();
  const review = useReviewReversal();
  const [selected, setSelected] = useState<HeldReversal | null>(null);
  const reversals = listItems(query.data);

  async function markReviewed({ id }: HeldReversal, note: string) {
    await review.mutateAsync({ params: { path: { row_id: id } }, body: { note } });
    showToast(t('imports.held.reviewed'));
  }

  return (
    reversals.length > 0 && (
      <Section title={t('imports.held.title')}>
        {reversals.map(item => (
          <HeldReversalCard key={item.id} reversal={item} onReview={() => setSelected(item)} />
        ))}
        {query.hasNextPage && (
          <Button variant="plain" label={t('common.showMore')} onPress={query.fetchNextPage} />
        )}
        {selected && (
          <ReasonSheet
            title={t('imports.held.review')}
            subtitle={`${selected.receiptNo} · ${formatMoney(selected.amount)}`}
            message={t('imports.held.reviewMessage')}
            confirmLabel={t('imports.held.review')}
            onConfirm={note => markReviewed(selected, note)}
            onClose={() => setSelected(null)}
          />
        )}
      </Section>
    )
  );
}

function HeldReversalCard(props: { reversal: HeldReversal; onReview: () => void }) {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { receiptNo, originalReceiptNo, originalPaymentId, holdReason } = props.reversal;
  const { icon, tone } = groupStyles.held_reversals;
  const explanation = [
    originalReceiptNo && t('imports.held.original', { receiptNo: originalReceiptNo }),
    t(`imports.holdReasons.${holdReason}`),
  ];
  return (
    <RecordCard
      leading={<IconTile name={icon} tone={tone} />}
      title={receiptNo}
      subtitle={formatInstant(props.reversal.completedAt)}
      amount={props.reversal.amount}
    >
      <Text variant="secondary">{explanation.filter(Boolean).join(' ')}</Text>
      <Row wraps gap="sm" justify="flex-end">
        {originalPaymentId && (
          <Button
            variant="plain"
            label={t('imports.held.openReceipt')}
            onPress={() => navigate('Payment', { paymentId: originalPaymentId })}
          />
        )}
        <Button variant="tinted" label={t('imports.held.review')} onPress={props.onReview} />
      </Row>
    </RecordCard>
  );
}
