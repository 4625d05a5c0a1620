import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ClientRow } from '@/features/clients/components/ClientRow';
import { LoanRow } from '@/features/loans/components/LoanRow';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { EmptyState, QueryView, RowGroup, ScrollBody, Section } from '@/ui';
import { useSearchResults } from '../api';
import type { ResultKind } from '../kinds';
import { ReceiptRow } from './ReceiptRow';

interface TopMatchesProps {
  search: string;
  onViewAll: (kind: ResultKind) => void;
}

/** The first few matches of every kind. */
export function TopMatches({ search, onViewAll }: TopMatchesProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useSearchResults(search);
  return (
    <ScrollBody>
      <QueryView query={query}>
        {({ clients, loans, payments }) =>
          [clients, loans, payments].some(page => page?.items.length) ? (
            <>
              <MatchGroup kind="clients" page={clients} onViewAll={onViewAll}>
                {client => (
                  <ClientRow
                    client={client}
                    onPress={() => navigation.navigate('Client', { clientId: client.id })}
                  />
                )}
              </MatchGroup>
              <MatchGroup kind="loans" page={loans} onViewAll={onViewAll}>
                {loan => (
                  <LoanRow
                    loan={loan}
                    onPress={() => navigation.navigate('Loan', { loanId: loan.id })}
                  />
                )}
              </MatchGroup>
              <MatchGroup kind="payments" page={payments} onViewAll={onViewAll}>
                {payment => (
                  <ReceiptRow
                    payment={payment}
                    onPress={() => navigation.navigate('Payment', { paymentId: payment.id })}
                  />
                )}
              </MatchGroup>
            </>
          ) : (
            <EmptyState
              icon="magnify"
              tone="muted"
              title={t('search.noMatchesTitle', { search })}
              message={t('search.noMatchesMessage')}
            />
          )
        }
      </QueryView>
    </ScrollBody>
  );
}

interface MatchGroupProps<Item> extends Pick<TopMatchesProps, 'onViewAll'> {
  kind: ResultKind;
  page: { items: Item[]; nextCursor: string | null } | null;
  children: (item: Item) => ReactElement;
}

function MatchGroup<Item extends { id: string }>(props: MatchGroupProps<Item>) {
  const { kind, page, onViewAll, children } = props;
  const { t } = useTranslation();
  if (!page?.items.length) {
    return null;
  }
  const viewAllAction = { label: t('common.viewAll'), onPress: () => onViewAll(kind) };
  return (
    <Section title={t(`search.kinds.${kind}`)} action={page.nextCursor ? viewAllAction : undefined}>
      <RowGroup>
        {page.items.map(item => (
          <Fragment key={item.id}>{children(item)}</Fragment>
        ))}
      </RowGroup>
    </Section>
  );
}
