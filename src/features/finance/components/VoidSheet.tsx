import { useTranslation } from 'react-i18next';
import { ReasonSheet, showToast } from '@/ui';
import { useVoidRecord, type VoidableKind } from '../api';

interface VoidSheetProps {
  kind: VoidableKind;
  recordId: string;
  amount: string;
  description: string;
  onClose: () => void;
}

export function VoidSheet({ kind, recordId, amount, description, onClose }: VoidSheetProps) {
  const { t } = useTranslation();
  const voidRecord = useVoidRecord(kind, recordId);

  async function confirmVoid(reason: string) {
    await voidRecord.mutateAsync(reason);
    showToast(t('finance.void.done'));
  }

  return (
    <ReasonSheet
      isDestructive
      title={t('finance.void.title')}
      subtitle={description}
      message={t('finance.void.message')}
      confirmLabel={t('finance.void.confirm', { amount })}
      onConfirm={confirmVoid}
      onClose={onClose}
    />
  );
}
