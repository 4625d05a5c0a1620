import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { FollowUpsSection } from '@/features/collections/components/FollowUpsSection';
import { DocumentsSection } from '@/features/documents/components/DocumentsSection';
import { ClientLoansSection } from '@/features/loans/components/ClientLoansSection';
import { SmsLogSection } from '@/features/messaging/components/SmsLogSection';
import { PaymentsSection } from '@/features/payments/components/PaymentsSection';
import { UnderlinedTabs } from '@/ui';
import { ClientDetailsCard } from './ClientDetailsCard';

const TABS = ['loans', 'details', 'payments', 'documents', 'sms', 'followUps'] as const;

export function ClientTabs({ client }: { client: Schemas['ClientDetail'] }) {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof TABS)[number]>('loans');
  const options = TABS.map(value => ({ value, label: t(`clients.tabs.${value}`) }));
  return (
    <>
      <UnderlinedTabs options={options} value={tab} onChange={setTab} />
      {tab === 'loans' && <ClientLoansSection clientId={client.id} />}
      {tab === 'details' && <ClientDetailsCard client={client} />}
      {tab === 'payments' && <PaymentsSection clientId={client.id} />}
      {tab === 'documents' && <DocumentsSection ownerType="client" ownerId={client.id} />}
      {tab === 'sms' && <SmsLogSection clientId={client.id} />}
      {tab === 'followUps' && <FollowUpsSection clientId={client.id} />}
    </>
  );
}
