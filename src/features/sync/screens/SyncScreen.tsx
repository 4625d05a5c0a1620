import { useTranslation } from 'react-i18next';
import { useConnectionStatus } from '@/api/connection';
import { useDevice } from '@/device/DeviceContext';
import { describeError } from '@/i18n/describeError';
import { useDrafts } from '@/offline/drafts';
import { syncDrafts, useSyncStatus } from '@/offline/syncDrafts';
import {
  Button,
  EmptyState,
  FloatingActions,
  Notice,
  RecordList,
  Screen,
  SectionHeader,
} from '@/ui';
import { DraftCard } from '../components/DraftCard';
import { SavedRecordsSection } from '../components/SavedRecordsSection';

export function SyncScreen() {
  const { t } = useTranslation();
  const device = useDevice();
  const status = useConnectionStatus();
  const { isSyncing, error } = useSyncStatus();
  const drafts = useDrafts();
  const rejectedDrafts = drafts.filter(draft => draft.rejection);
  const waitingDrafts = drafts.filter(draft => !draft.rejection);
  const hasFailed = !!error && status === 'online' && waitingDrafts.length > 0;
  return (
    <Screen title={t('sync.title')}>
      <RecordList
        items={[...rejectedDrafts, ...waitingDrafts]}
        header={
          <>
            <SavedRecordsSection />
            {hasFailed && <Notice tone="danger" message={describeError(error)} />}
          </>
        }
        renderItem={(draft, previousDraft) => (
          <>
            {(!previousDraft || !!previousDraft.rejection !== !!draft.rejection) && (
              <SectionHeader
                title={t(draft.rejection ? 'sync.rejected' : 'sync.waiting')}
                detail={String((draft.rejection ? rejectedDrafts : waitingDrafts).length)}
              />
            )}
            <DraftCard key={draft.id} draft={draft} />
          </>
        )}
        empty={
          <EmptyState
            icon="cloud-check-outline"
            tone="success"
            title={t('sync.emptyTitle')}
            message={t('sync.emptyMessage')}
          />
        }
      />
      {waitingDrafts.length > 0 && (
        <FloatingActions>
          <Button
            icon="cloud-upload-outline"
            label={t('sync.sendNow')}
            isLoading={isSyncing}
            isDisabled={status === 'offline'}
            onPress={() => syncDrafts(device)}
          />
        </FloatingActions>
      )}
    </Screen>
  );
}
