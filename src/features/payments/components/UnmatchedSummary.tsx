import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { Column, MenuRow, Notice, RowGroup } from '@/ui';

export function UnmatchedSummary({ counts }: { counts: Schemas['ReviewCounts'] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Column gap="sm">
      {counts.unmatchedCount > 0 && (
        <Notice
          tone="warning"
          title={t('payments.unmatchedTotal', { amount: counts.unmatchedAmount })}
          message={t('payments.unmatchedHint')}
        />
      )}
      {counts.heldCount > 0 && (
        <RowGroup>
          <MenuRow
            icon="pause-circle-outline"
            tone="warning"
            label={t('payments.heldRow')}
            description={t('payments.heldRowHint')}
            count={counts.heldCount}
            onPress={() => navigation.navigate('HeldReceipts')}
          />
        </RowGroup>
      )}
    </Column>
  );
}
