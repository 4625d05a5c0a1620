import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { DayHeader, EmptyState, IconTile, KeyValue, PagedList, RecordCard, StateBadge } from '@/ui';
import { useTransfers } from '../api';
import { PostedRecordSheet } from './PostedRecordSheet';

type Transfer = Schemas['TransferSummary'];

export function TransferList() {
  const { t } = useTranslation();
  const query = useTransfers();
  const [openTransfer, setOpenTransfer] = useState<Transfer>();
  return (
    <>
      <PagedList
        query={query}
        renderItem={(transfer, previous) => (
          <>
            <DayHeader date={transfer.date} previousDate={previous?.date} />
            <TransferCard transfer={transfer} onPress={() => setOpenTransfer(transfer)} />
          </>
        )}
        empty={
          <EmptyState
            icon="swap-horizontal"
            title={t('finance.transfers.empty')}
            message={t('finance.transfers.emptyHint')}
          />
        }
      />
      {openTransfer && (
        <TransferSheet transfer={openTransfer} onClose={() => setOpenTransfer(undefined)} />
      )}
    </>
  );
}

function TransferCard({ transfer, onPress }: { transfer: Transfer; onPress: () => void }) {
  const { t } = useTranslation();
  const { fromAccount, toAccount, branchName, toBranchName, voidedAt } = transfer;
  return (
    <RecordCard
      leading={<IconTile name="swap-horizontal" tone={voidedAt ? 'muted' : 'info'} />}
      title={`${t(`cashAccounts.${fromAccount}`)} → ${t(`cashAccounts.${toAccount}`)}`}
      subtitle={branchName === toBranchName ? branchName : `${branchName} → ${toBranchName}`}
      amount={transfer.amount}
      amountColor={voidedAt ? 'muted' : 'text'}
      badge={voidedAt && <StateBadge state="voided" />}
      onPress={onPress}
    />
  );
}

function TransferSheet({ transfer, onClose }: { transfer: Transfer; onClose: () => void }) {
  const { t } = useTranslation();
  const { fromAccount, toAccount, branchName, toBranchName, note } = transfer;
  return (
    <PostedRecordSheet
      title={t('finance.entryKinds.transfer')}
      kind="transfer"
      record={transfer}
      onClose={onClose}
    >
      <KeyValue
        label={t('finance.transfers.fromAccount')}
        value={`${t(`cashAccounts.${fromAccount}`)} · ${branchName}`}
      />
      <KeyValue
        label={t('finance.transfers.toAccount')}
        value={`${t(`cashAccounts.${toAccount}`)} · ${toBranchName}`}
      />
      {!!note && <KeyValue label={t('common.note')} value={note} />}
    </PostedRecordSheet>
  );
}
