import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { Column, EmptyState, PagedSection } from '@/ui';
import { useSmsMessages } from '../api';
import { SmsMessageRow } from './SmsMessageRow';
import { SmsMessageSheet } from './SmsMessageSheet';
import { SmsNotConfiguredNotice } from './SmsNotConfiguredNotice';

/** One client's messages, for a ScrollBody. */
export function SmsLogSection({ clientId }: { clientId: string }) {
  const { t } = useTranslation();
  const query = useSmsMessages({ clientId, limit: 10 });
  const [openMessage, setOpenMessage] = useState<Schemas['SmsMessageSummary'] | null>(null);
  return (
    <Column gap="sm">
      <SmsNotConfiguredNotice />
      <PagedSection
        query={query}
        renderItem={message => (
          <SmsMessageRow hidesClient message={message} onPress={() => setOpenMessage(message)} />
        )}
        empty={
          <EmptyState
            icon="message-text-outline"
            title={t('messaging.log.emptyTitle')}
            message={t('messaging.log.emptyForClient')}
          />
        }
      />
      {openMessage && (
        <SmsMessageSheet message={openMessage} onClose={() => setOpenMessage(null)} />
      )}
    </Column>
  );
}
