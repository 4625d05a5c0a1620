import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { PostedRecordSheet } from '@/features/finance/components/PostedRecordSheet';
import { formatDate } from '@/lib/dates';
import { EmptyState, IconTile, KeyValue, PagedSection, RecordRow, Section, StateBadge } from '@/ui';
import { useInvestorTransactions } from '../api';

type Transaction = Schemas['InvestorTransactionSummary'];

const appearanceByKind = {
  contribution: { icon: 'arrow-bottom-left', tone: 'success' },
  withdrawal: { icon: 'arrow-top-right', tone: 'warning' },
} as const;

export function TransactionsSection({ investorId }: { investorId: string }) {
  const { t } = useTranslation();
  const query = useInvestorTransactions(investorId);
  const [selected, setSelected] = useState<Transaction>();
  return (
    <Section title={t('investors.history')}>
      <PagedSection
        query={query}
        renderItem={item => <TransactionRow transaction={item} onPress={() => setSelected(item)} />}
        empty={
          <EmptyState
            icon="bank-plus"
            title={t('investors.noTransactions')}
            message={t('investors.noTransactionsHint')}
          />
        }
      />
      {selected && (
        <PostedRecordSheet
          title={t(`investors.kinds.${selected.kind}`)}
          kind="investor_transaction"
          record={selected}
          onClose={() => setSelected(undefined)}
        >
          <KeyValue
            label={t(`investors.account.${selected.kind}`)}
            value={t(`cashAccounts.${selected.account}`)}
          />
          <KeyValue label={t('common.branch')} value={selected.branchName} />
          {!!selected.reference && (
            <KeyValue label={t('investors.reference')} value={selected.reference} />
          )}
        </PostedRecordSheet>
      )}
    </Section>
  );
}

function TransactionRow({
  transaction,
  onPress,
}: {
  transaction: Transaction;
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const { kind, date, account, amount, voidedAt } = transaction;
  const { icon, tone } = appearanceByKind[kind];
  return (
    <RecordRow
      leading={<IconTile name={icon} tone={voidedAt ? 'muted' : tone} />}
      title={t(`investors.kinds.${kind}`)}
      subtitle={`${formatDate(date)} · ${t(`cashAccounts.${account}`)}`}
      amount={amount}
      amountColor={voidedAt ? 'muted' : 'text'}
      badge={voidedAt && <StateBadge state="voided" />}
      onPress={onPress}
    />
  );
}
