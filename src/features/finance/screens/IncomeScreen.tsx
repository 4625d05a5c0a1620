import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { isNegative } from '@/lib/money';
import type { RouteProps } from '@/navigation/types';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import {
  Badge,
  Button,
  Column,
  DayHeader,
  EmptyState,
  FloatingActions,
  IconTile,
  PagedList,
  PickerChip,
  RecordCard,
  Screen,
} from '@/ui';
import { useIncomeEntries, useIncomeTotal } from '../api';
import { LedgerFilterBar } from '../components/LedgerFilterBar';
import { TotalCard } from '../components/TotalCard';
import { useLedgerFilter } from '../useLedgerFilter';

const incomeTypes = ['interest', 'fee', 'penalty', 'recovery', 'other'] as const;

const iconsByType = {
  interest: 'percent-outline',
  fee: 'file-sign',
  penalty: 'clock-alert-outline',
  recovery: 'backup-restore',
  other: 'cash-plus',
} as const;

export function IncomeScreen({ route }: RouteProps<'Income'>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [ledgerFilter, setLedgerFilter] = useLedgerFilter(route.params);
  const [type, setType] = useState<Schemas['IncomeType']>();
  const query = useIncomeEntries({ ...ledgerFilter, type });
  const { data: total } = useIncomeTotal({ ...ledgerFilter, type });
  return (
    <Screen title={t('finance.income.title')}>
      <PagedList
        query={query}
        header={
          <Column gap="xs">
            <LedgerFilterBar value={ledgerFilter} onChange={setLedgerFilter}>
              <PickerChip
                title={t('finance.income.type')}
                value={type}
                onChange={setType}
                options={[
                  { value: undefined, label: t('finance.allTypes') },
                  ...incomeTypes.map(value => ({
                    value,
                    label: t(`finance.income.types.${value}`),
                  })),
                ]}
              />
            </LedgerFilterBar>
            <TotalCard label={t('finance.income.total')} amount={total?.amount} />
          </Column>
        }
        renderItem={(entry, previous) => (
          <>
            <DayHeader date={entry.date} previousDate={previous?.date} />
            <IncomeCard entry={entry} />
          </>
        )}
        empty={
          <EmptyState
            icon="cash-plus"
            title={t('finance.income.empty')}
            message={t('finance.income.hint')}
          />
        }
      />
      <FloatingActions>
        <Button
          icon="plus"
          label={t('finance.income.record')}
          onPress={() => navigation.navigate('IncomeForm')}
        />
      </FloatingActions>
    </Screen>
  );
}

function IncomeCard({ entry }: { entry: Schemas['IncomeEntry'] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isCorrection = isNegative(entry.amount);
  return (
    <RecordCard
      leading={
        <IconTile name={iconsByType[entry.type]} tone={isCorrection ? 'muted' : 'success'} />
      }
      title={t(`finance.income.types.${entry.type}`)}
      subtitle={entry.description}
      amount={entry.amount}
      amountColor={isCorrection ? 'danger' : 'text'}
      badge={isCorrection && <Badge tone="muted" label={t('finance.income.correction')} />}
      onPress={() => navigation.navigate('JournalEntry', { entryId: entry.journalEntryId })}
    />
  );
}
