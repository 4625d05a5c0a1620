import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { ChipBar, ChipOptions, Column, EmptyState, PagedList, RowGroup } from '@/ui';
import { useSmsMessages } from '../api';
import { SmsMessageRow } from './SmsMessageRow';
import { SmsMessageSheet } from './SmsMessageSheet';

const STATUSES = ['failed', 'queued', 'sent', 'delivered'] as const;

/** The send log as the body of a Screen, under its status filter. */
export function SmsLogList({ batchId, header }: { batchId?: string; header?: ReactNode }) {
  const { t } = useTranslation();
  const [status, setStatus] = useState<Schemas['SmsStatus']>();
  const [openMessage, setOpenMessage] = useState<Schemas['SmsMessageSummary'] | null>(null);
  const query = useSmsMessages({ batchId, status });
  const options = [
    { value: undefined, label: t('common.all') },
    ...STATUSES.map(value => ({ value, label: t(`states.${value}`) })),
  ];
  return (
    <>
      <PagedList
        query={query}
        header={
          <Column gap="sm">
            {header}
            <ChipBar>
              <ChipOptions options={options} value={status} onChange={setStatus} />
            </ChipBar>
          </Column>
        }
        renderItem={message => (
          <RowGroup>
            <SmsMessageRow message={message} onPress={() => setOpenMessage(message)} />
          </RowGroup>
        )}
        empty={
          <EmptyState
            icon="message-text-outline"
            title={t(status ? 'common.noMatches' : 'messaging.log.emptyTitle')}
            message={t(status ? 'messaging.log.emptyForStatus' : 'messaging.log.empty')}
          />
        }
      />
      {openMessage && (
        <SmsMessageSheet message={openMessage} onClose={() => setOpenMessage(null)} />
      )}
    </>
  );
}
