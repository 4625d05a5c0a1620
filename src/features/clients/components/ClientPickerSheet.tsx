import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { useSearchText } from '@/lib/useSearchText';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { EmptyState, NoMatchesState, PagedSection, SearchBox, Sheet } from '@/ui';
import { useClients } from '../api';
import { ClientRow } from './ClientRow';

const PAGE_SIZE = 8;

interface ClientPickerSheetProps {
  /** The parent closes the sheet. */
  onPick: (client: Schemas['ClientDetail']) => void;
  onClose: () => void;
}

export function ClientPickerSheet({ onPick, onClose }: ClientPickerSheetProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { box, search } = useSearchText();
  const query = useClients({ search, limit: PAGE_SIZE });

  function addClient() {
    onClose();
    navigation.navigate('ClientForm');
  }

  return (
    <Sheet title={t('clients.choose')} onClose={onClose}>
      <SearchBox placeholder={t('clients.searchPlaceholder')} {...box} />
      <PagedSection
        query={query}
        renderItem={client => <ClientRow client={client} onPress={() => onPick(client)} />}
        empty={
          search ? (
            <NoMatchesState />
          ) : (
            <EmptyState
              icon="account-group-outline"
              title={t('clients.emptyTitle')}
              message={t('clients.emptyMessage')}
              action={{ label: t('clients.add'), onPress: addClient }}
            />
          )
        }
      />
    </Sheet>
  );
}
