import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { EmptyState, listItems, Notice, PagedList, Screen } from '@/ui';
import { useHeldReceipts } from '../api';
import { HeldReceiptCard } from '../components/HeldReceiptCard';
import { AcceptSheet, DismissSheet } from '../components/heldReceiptSheets';

interface OpenSheet {
  name: 'accept' | 'dismiss';
  held: Schemas['HeldReceiptDetail'];
}

export function HeldReceiptsScreen() {
  const { t } = useTranslation();
  const query = useHeldReceipts();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const closeSheet = () => setSheet(null);
  return (
    <Screen title={t('paybill.held.title')}>
      <PagedList
        query={query}
        header={listItems(query.data).length > 0 && <Notice message={t('paybill.held.intro')} />}
        renderItem={held => (
          <HeldReceiptCard
            held={held}
            onAccept={() => setSheet({ name: 'accept', held })}
            onDismiss={() => setSheet({ name: 'dismiss', held })}
          />
        )}
        empty={
          <EmptyState
            icon="check-all"
            title={t('paybill.held.emptyTitle')}
            message={t('paybill.held.emptyMessage')}
          />
        }
      />
      {sheet?.name === 'accept' && <AcceptSheet held={sheet.held} onClose={closeSheet} />}
      {sheet?.name === 'dismiss' && <DismissSheet held={sheet.held} onClose={closeSheet} />}
    </Screen>
  );
}
