import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Schemas } from '@/api/types';
import { useSearchText } from '@/lib/useSearchText';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import {
  Button,
  Card,
  ChipBar,
  ChipOptions,
  EmptyState,
  FloatingActions,
  NoMatchesState,
  PagedList,
  Screen,
  SearchBox,
} from '@/ui';
import { useDocuments, type DocumentOwner } from '../api';
import { AddDocumentSheet } from '../components/AddDocumentSheet';
import { DocumentActionsSheet } from '../components/DocumentActionsSheet';
import { DocumentRow } from '../components/DocumentRow';
import { useOwnerTypes } from '../owners';

export function DocumentsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const ownerTypes = useOwnerTypes('read');
  const { box, search } = useSearchText();
  const [ownerType, setOwnerType] = useState<Schemas['OwnerType']>();
  const [isAdding, setIsAdding] = useState(false);
  const [selectedDocument, setSelectedDocument] = useState<Schemas['DocumentSummary'] | null>(null);
  const query = useDocuments({ search, ownerType });
  const filterOptions = [
    { value: undefined, label: t('common.all') },
    ...ownerTypes.map(type => ({ value: type, label: t(`documents.filters.${type}`) })),
  ];

  function openOwner(owner: DocumentOwner) {
    setSelectedDocument(null);
    switch (owner.ownerType) {
      case 'client':
        return navigation.navigate('Client', { clientId: owner.ownerId });
      case 'loan':
        return navigation.navigate('Loan', { loanId: owner.ownerId });
      case 'employee':
        return navigation.navigate('Employee', { employeeId: owner.ownerId });
    }
  }

  return (
    <Screen
      title={t('documents.title')}
      toolbar={
        <>
          <SearchBox placeholder={t('documents.searchPlaceholder')} {...box} />
          {ownerTypes.length > 1 && (
            <ChipBar>
              <ChipOptions options={filterOptions} value={ownerType} onChange={setOwnerType} />
            </ChipBar>
          )}
        </>
      }
    >
      <PagedList
        query={query}
        renderItem={document => (
          <Card style={styles.card}>
            <DocumentRow
              showsOwner
              document={document}
              onOpenMenu={() => setSelectedDocument(document)}
            />
          </Card>
        )}
        empty={
          search || ownerType ? (
            <NoMatchesState />
          ) : (
            <EmptyState
              icon="file-document-outline"
              title={t('documents.emptyTitle')}
              message={t('documents.emptyMessage')}
            />
          )
        }
      />
      <FloatingActions>
        <Button icon="plus" label={t('documents.add')} onPress={() => setIsAdding(true)} />
      </FloatingActions>
      {isAdding && <AddDocumentSheet onClose={() => setIsAdding(false)} />}
      {selectedDocument && (
        <DocumentActionsSheet
          document={selectedDocument}
          onOpenOwner={
            selectedDocument.ownerType === 'institution'
              ? undefined
              : () => openOwner(selectedDocument)
          }
          onClose={() => setSelectedDocument(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { padding: 0 } });
