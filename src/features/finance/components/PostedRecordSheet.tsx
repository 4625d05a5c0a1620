import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { formatDate } from '@/lib/dates';
import { formatMoney } from '@/lib/money';
import { Button, Card, KeyValue, Sheet } from '@/ui';
import type { VoidableKind } from '../api';
import { VoidNotice } from './VoidNotice';
import { VoidSheet } from './VoidSheet';

interface PostedRecordSheetProps {
  title: string;
  kind: VoidableKind;
  record: Schemas['TransferSummary' | 'InvestorTransactionSummary'];
  onClose: () => void;
  /** KeyValue lines, after the amount and date. */
  children: ReactNode;
}

/** The details of a record that has no screen of its own, and the way to void it. */
export function PostedRecordSheet({
  title,
  kind,
  record,
  onClose,
  children,
}: PostedRecordSheetProps) {
  const { t } = useTranslation();
  const [isVoiding, setIsVoiding] = useState(false);
  if (isVoiding) {
    return (
      <VoidSheet
        kind={kind}
        recordId={record.id}
        amount={record.amount}
        description={title}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet
      title={title}
      onClose={onClose}
      actions={
        !record.voidedAt && (
          <Button
            variant="secondary"
            icon="cancel"
            label={t('finance.void.action')}
            onPress={() => setIsVoiding(true)}
          />
        )
      }
    >
      <Card isInset>
        <KeyValue isTotal label={t('common.amount')} value={formatMoney(record.amount)} />
        <KeyValue label={t('common.date')} value={formatDate(record.date)} />
        {children}
      </Card>
      <VoidNotice voidedAt={record.voidedAt} voidReason={record.voidReason} />
    </Sheet>
  );
}
