import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { useSearchText } from '@/lib/useSearchText';
import { EmptyState, NoMatchesState, PagedSection, SearchBox, Sheet } from '@/ui';
import { useClients } from '../api';
import { ClientRow } from './ClientRow';

const PAGE_SIZE = 8;

interface ClientPickerSheetProps {
  title?: string;
  /** Lists only clients with this status. */
  status?: Schemas['ClientStatus'];
  /** The parent closes the sheet. */
  onPick: (client: Schemas['ClientDetail']) => void;
  onClose: () => void;
}

export function ClientPickerSheet({ title, status, onPick, onClose }: ClientPickerSheetProps) {
  const { t } = useTranslation();
  const { box, search } = useSearchText();
  const query = useClients({ search, status, limit: PAGE_SIZE });
  return (
    <Sheet title={title ?? t('clients.choose')} onClose={onClose}>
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
              message={t('clients.emptyPickerMessage')}
            />
          )
        }
      />
    </Sheet>
  );
}
