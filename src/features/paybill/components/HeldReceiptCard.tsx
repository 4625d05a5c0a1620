import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { formatInstant } from '@/lib/dates';
import { formatMoney } from '@/lib/money';
import { Button, Card, Column, IconTile, KeyValue, Row, Text } from '@/ui';

interface HeldReceiptCardProps {
  held: Schemas['HeldReceiptDetail'];
  onAccept: () => void;
  onDismiss: () => void;
}

export function HeldReceiptCard({ held, onAccept, onDismiss }: HeldReceiptCardProps) {
  const { t } = useTranslation();
  return (
    <Card>
      <Row>
        <IconTile name="pause-circle-outline" tone="warning" />
        <Column isFlexible>
          <Text weight="semibold">{t(`paybill.held.reasons.${held.reason}`)}</Text>
          <Text variant="secondary" color="muted">
            {formatInstant(held.receivedAt)}
          </Text>
        </Column>
      </Row>
      {!held.receipt && <Text color="muted">{t('paybill.held.unreadableHint')}</Text>}
      <HeldReceiptContent held={held} />
      <Row wraps gap="sm" justify="flex-end">
        <Button variant="plain" label={t('paybill.held.dismiss')} onPress={onDismiss} />
        <Button
          variant="tinted"
          label={t(held.receipt ? 'paybill.held.accept' : 'paybill.held.enter')}
          onPress={onAccept}
        />
      </Row>
    </Card>
  );
}

/** The receipt's fields, or the text that arrived when they cannot be read. */
export function HeldReceiptContent({ held }: Pick<HeldReceiptCardProps, 'held'>) {
  const { t } = useTranslation();
  const { receipt } = held;
  return (
    <Card isInset>
      {receipt ? (
        <Column gap="sm">
          <KeyValue isTotal label={t('common.amount')} value={formatMoney(receipt.amount)} />
          <KeyValue label={t('paybill.held.receiptNo')} value={receipt.receiptNo} />
          <KeyValue
            label={t('paybill.held.accountRef')}
            value={receipt.accountRef || t('common.none')}
          />
          {!!receipt.payerName && (
            <KeyValue label={t('paybill.held.payer')} value={receipt.payerName} />
          )}
        </Column>
      ) : (
        <Text selectable variant="caption" numberOfLines={20}>
          {held.body || t('paybill.held.emptyBody')}
        </Text>
      )}
    </Card>
  );
}
