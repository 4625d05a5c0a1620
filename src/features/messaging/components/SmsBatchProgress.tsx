import { useTranslation } from 'react-i18next';
import { Screen } from '@/ui';
import { useSmsBatch } from '../api';
import { SmsBatchCard } from './SmsBatchCard';
import { SmsLogList } from './SmsLogList';

export function SmsBatchProgress({ batchId }: { batchId: string }) {
  const { t } = useTranslation();
  const { data: batch } = useSmsBatch(batchId);
  return (
    <Screen title={t('messaging.bulk.title')}>
      <SmsLogList batchId={batchId} header={batch && <SmsBatchCard batch={batch} />} />
    </Screen>
  );
}
