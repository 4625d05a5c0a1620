import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { DraftList } from '@/features/sync/components/DraftList';
import { filterDrafts, useDrafts } from '@/offline/drafts';
import { Button, Column, EmptyState, listItems, PagedSection } from '@/ui';
import { useDocuments, type DocumentOwner } from '../api';
import { AttachDocumentSheet } from './AttachDocumentSheet';
import { DocumentActionsSheet } from './DocumentActionsSheet';
import { DocumentRow } from './DocumentRow';

/** One record's documents, for a ScrollBody. */
export function DocumentsSection(owner: DocumentOwner) {
  const { t } = useTranslation();
  const query = useDocuments(owner);
  const drafts = filterDrafts(useDrafts(), 'document').filter(
    ({ values }) => values.ownerId === owner.ownerId,
  );
  const [isAttaching, setIsAttaching] = useState(false);
  const [selectedDocument, setSelectedDocument] = useState<Schemas['DocumentSummary'] | null>(null);
  const addAction = {
    label: t('documents.add'),
    icon: 'paperclip',
    onPress: () => setIsAttaching(true),
  } as const;
  return (
    <Column gap="md">
      <DraftList drafts={drafts} />
      <PagedSection
        query={query}
        renderItem={document => (
          <DocumentRow document={document} onOpenMenu={() => setSelectedDocument(document)} />
        )}
        empty={
          <EmptyState
            icon="file-document-outline"
            title={t('documents.emptyTitle')}
            message={t(`documents.emptyMessages.${owner.ownerType}`)}
            action={addAction}
          />
        }
      />
      {(query.isError || listItems(query.data).length > 0) && (
        <Column align="flex-start">
          <Button variant="tinted" {...addAction} />
        </Column>
      )}
      {isAttaching && <AttachDocumentSheet owner={owner} onClose={() => setIsAttaching(false)} />}
      {selectedDocument && (
        <DocumentActionsSheet
          document={selectedDocument}
          onClose={() => setSelectedDocument(null)}
        />
      )}
    </Column>
  );
}
