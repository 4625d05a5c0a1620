import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { EmptyState, PagedList } from '@/ui';
import { useSmsBatches } from '../api';
import { SmsBatchCard } from './SmsBatchCard';

export function SmsBatchList() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <PagedList
      query={useSmsBatches()}
      renderItem={batch => (
        <SmsBatchCard
          batch={batch}
          onPress={() => navigation.navigate('SmsBatch', { batchId: batch.id })}
        />
      )}
      empty={
        <EmptyState
          icon="account-group-outline"
          title={t('messaging.bulk.emptyTitle')}
          message={t('messaging.bulk.empty')}
        />
      }
    />
  );
}
