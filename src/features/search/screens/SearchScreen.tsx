import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnectionStatus } from '@/api/connection';
import { useSearchText } from '@/lib/useSearchText';
import { ChipBar, ChipOptions, Screen, SearchBox } from '@/ui';
import { MIN_SEARCH_LENGTH } from '../api';
import { ClientMatches, LoanMatches, PaymentMatches } from '../components/AllMatches';
import { SearchHints } from '../components/SearchHints';
import { TopMatches } from '../components/TopMatches';
import { useResultKinds, type ResultKind } from '../kinds';

export function SearchScreen() {
  const { t } = useTranslation();
  const { box, search = '' } = useSearchText();
  const kinds = useResultKinds();
  const [selectedKind, setKind] = useState<ResultKind>();
  // The combined search needs the server, but each list can be searched on the phone.
  const isOnline = useConnectionStatus() === 'online';
  const kind = selectedKind ?? (isOnline ? undefined : kinds[0]);
  const options = [
    { value: undefined, label: t('common.all') },
    ...kinds.map(value => ({ value, label: t(`search.kinds.${value}`) })),
  ];
  const isSearching = search.length >= MIN_SEARCH_LENGTH;
  return (
    <Screen
      headerContent={<SearchBox autoFocus placeholder={t('search.placeholder')} {...box} />}
      toolbar={
        isSearching && (
          <ChipBar>
            <ChipOptions options={options} value={kind} onChange={setKind} />
          </ChipBar>
        )
      }
    >
      {isSearching ? (
        <>
          {kind === undefined && <TopMatches search={search} onViewAll={setKind} />}
          {kind === 'clients' && <ClientMatches search={search} />}
          {kind === 'loans' && <LoanMatches search={search} />}
          {kind === 'payments' && <PaymentMatches search={search} />}
        </>
      ) : (
        <SearchHints />
      )}
    </Screen>
  );
}
