import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatMoney } from '@/lib/money';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import {
  Button,
  FloatingActions,
  QueryView,
  Screen,
  ScrollBody,
  Section,
  SegmentedControl,
} from '@/ui';
import { useCashBalances } from '../api';
import { CashAccountRows } from '../components/CashAccountRows';
import { TotalCard } from '../components/TotalCard';
import { TransferList } from '../components/TransferList';

const tabs = ['balances', 'transfers'] as const;

export function CashScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [tab, setTab] = useState<(typeof tabs)[number]>('balances');
  const options = tabs.map(value => ({ value, label: t(`finance.cash.${value}`) }));
  return (
    <Screen
      title={t('finance.cash.title')}
      toolbar={<SegmentedControl options={options} value={tab} onChange={setTab} />}
    >
      {tab === 'balances' ? <BranchBalances /> : <TransferList />}
      <FloatingActions>
        <Button
          icon="swap-horizontal"
          label={t('finance.transfers.record')}
          onPress={() => navigation.navigate('TransferForm')}
        />
      </FloatingActions>
    </Screen>
  );
}

function BranchBalances() {
  const { t } = useTranslation();
  return (
    <ScrollBody>
      <QueryView query={useCashBalances()}>
        {({ total, branches }) => (
          <>
            <TotalCard label={t('finance.cash.total')} amount={total} />
            {branches.map(branch => (
              <Section
                key={branch.branchId}
                title={branch.branchName}
                detail={formatMoney(branch.total)}
              >
                <CashAccountRows accounts={branch.accounts} branchId={branch.branchId} />
              </Section>
            ))}
          </>
        )}
      </QueryView>
    </ScrollBody>
  );
}
