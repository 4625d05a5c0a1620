import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { useSearchText } from '@/lib/useSearchText';
import {
  EmptyState,
  listItems,
  NoMatchesState,
  QueryView,
  RowGroup,
  SearchBox,
  Sheet,
  Text,
} from '@/ui';
import { useLoans } from '../api';
import { LoanRow } from './LoanRow';

const ROW_LIMIT = 6;
const PAYABLE_STATES: Schemas['LoanState'][] = ['active', 'overdue', 'written_off'];

interface LoanPickerSheetProps {
  title: string;
  subtitle?: string;
  excludedLoanId?: string;
  states?: Schemas['LoanState'][];
  /** The parent closes the sheet, or replaces it with the next step. */
  onPick: (loan: Schemas['LoanSummary']) => void;
  onClose: () => void;
}

export function LoanPickerSheet(props: LoanPickerSheetProps) {
  const { excludedLoanId, states = PAYABLE_STATES, onPick, ...sheet } = props;
  const { t } = useTranslation();
  const { box, search } = useSearchText();
  const query = useLoans({ search, state: states, limit: ROW_LIMIT });
  const loans = listItems(query.data).filter(loan => loan.id !== excludedLoanId);
  return (
    <Sheet {...sheet}>
      <SearchBox placeholder={t('loans.list.search')} {...box} />
      <QueryView query={query} skeletonRowCount={3}>
        {() =>
          loans.length === 0 ? (
            search ? (
              <NoMatchesState />
            ) : (
              <EmptyState
                icon="hand-coin-outline"
                title={t('loans.list.emptyTitle')}
                message={t('loans.list.emptyMessage')}
              />
            )
          ) : (
            <RowGroup>
              {loans.map(loan => (
                <LoanRow key={loan.id} loan={loan} onPress={() => onPick(loan)} />
              ))}
            </RowGroup>
          )
        }
      </QueryView>
      {query.hasNextPage && (
        <Text variant="secondary" color="muted" align="center">
          {t('loans.list.searchForMore')}
        </Text>
      )}
    </Sheet>
  );
}
