import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { formatInstant } from '@/lib/dates';
import { EmptyState, IconTile, PagedSection, RecordRow, Section, type PagedQuery } from '@/ui';

const iconsByKind = {
  clients: 'account-group-outline',
  loans: 'wallet-outline',
  mpesa_statement: 'file-compare',
} as const;

interface ImportHistoryProps {
  title: string;
  query: PagedQuery<Schemas['ImportSummary']>;
  emptyTitle: string;
  emptyMessage: string;
}

export function ImportHistory({ title, query, emptyTitle, emptyMessage }: ImportHistoryProps) {
  const { t } = useTranslation();
  return (
    <Section title={title}>
      <PagedSection
        query={query}
        empty={<EmptyState icon="history" tone="muted" title={emptyTitle} message={emptyMessage} />}
        renderItem={item => (
          <RecordRow
            leading={<IconTile name={iconsByKind[item.kind]} size={36} />}
            title={t(`imports.history.${item.kind}`, { count: item.acceptedCount })}
            subtitle={`${item.fileName}\n${formatInstant(item.createdAt)} · ${item.createdByName}`}
          />
        )}
      />
    </Section>
  );
}
