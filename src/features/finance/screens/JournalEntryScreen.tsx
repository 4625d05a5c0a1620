import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermission } from '@/api/currentUser';
import type { Schemas } from '@/api/types';
import { formatDate, formatInstant } from '@/lib/dates';
import type { RouteProps } from '@/navigation/types';
import {
  Button,
  Card,
  FloatingActions,
  getVisibleData,
  KeyValue,
  Notice,
  QueryView,
  Screen,
  ScrollBody,
  Section,
} from '@/ui';
import { isVoidable, useJournalEntry } from '../api';
import { AmountHeader } from '../components/AmountHeader';
import { EntryCard } from '../components/EntryCard';
import { EntryLines } from '../components/EntryLines';
import { EntrySourceLinks } from '../components/EntrySourceLinks';
import { VoidSheet } from '../components/VoidSheet';
import { entryKindIcons } from '../icons';

interface EntryProps {
  entry: Schemas['JournalEntryDetail'];
}

export function JournalEntryScreen({ route }: RouteProps<'JournalEntry'>) {
  const { t } = useTranslation();
  const canManageFinance = usePermission('manage_finance');
  const query = useJournalEntry(route.params.entryId);
  const entry = getVisibleData(query);
  return (
    <Screen title={t('finance.journal.entry')}>
      <ScrollBody>
        <QueryView query={query}>{data => <EntryDetails entry={data} />}</QueryView>
      </ScrollBody>
      {canManageFinance && entry && <VoidAction entry={entry} />}
    </Screen>
  );
}

function EntryDetails({ entry }: EntryProps) {
  const { t } = useTranslation();
  const caption = [t(`finance.entryKinds.${entry.kind}`), entry.description]
    .filter(Boolean)
    .join(' · ');
  return (
    <>
      <AmountHeader icon={entryKindIcons[entry.kind]} amount={entry.amount} caption={caption} />
      {entry.isCanceled && <Notice tone="warning" message={t('finance.journal.canceled')} />}
      <EntryLines entry={entry} />
      <Card>
        <KeyValue label={t('common.date')} value={formatDate(entry.date)} />
        <KeyValue label={t('common.branch')} value={entry.branchName} />
        <KeyValue
          label={t('finance.recordedBy')}
          value={entry.createdByName ?? t('finance.automatic')}
        />
        <KeyValue label={t('finance.recordedAt')} value={formatInstant(entry.createdAt)} />
      </Card>
      <EntrySourceLinks entry={entry} />
      {entry.relatedEntries.length > 0 && (
        <Section title={t('finance.journal.related')}>
          {entry.relatedEntries.map(related => (
            <EntryCard key={related.id} entry={related} amount={related.amount} />
          ))}
        </Section>
      )}
    </>
  );
}

function VoidAction({ entry }: EntryProps) {
  const { t } = useTranslation();
  const [isVoiding, setIsVoiding] = useState(false);
  if (!isVoidable(entry.kind) || entry.isCanceled) {
    return null;
  }
  return (
    <>
      <FloatingActions>
        <Button
          variant="secondary"
          icon="cancel"
          label={t('finance.void.action')}
          onPress={() => setIsVoiding(true)}
        />
      </FloatingActions>
      {isVoiding && (
        <VoidSheet
          kind={entry.kind}
          recordId={entry.sourceId}
          amount={entry.amount}
          description={entry.description}
          onClose={() => setIsVoiding(false)}
        />
      )}
    </>
  );
}
