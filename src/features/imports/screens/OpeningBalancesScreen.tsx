import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { formatMoney } from '@/lib/money';
import {
  Button,
  Card,
  Column,
  Divider,
  KeyValue,
  Notice,
  QueryView,
  Row,
  Screen,
  ScrollBody,
  Text,
} from '@/ui';
import { useImportOverview } from '../api';
import { cashAccounts, OpeningBalanceSheet } from '../components/OpeningBalanceSheet';

type Branch = Schemas['BranchOpeningBalance'];

export function OpeningBalancesScreen() {
  const { t } = useTranslation();
  const query = useImportOverview();
  const [selected, setSelected] = useState<Branch | null>(null);
  return (
    <Screen title={t('imports.balances.title')}>
      <ScrollBody>
        <Notice message={t('imports.balances.hint')} />
        <QueryView query={query} skeletonRowCount={2}>
          {({ branches }) =>
            branches.map(branch => (
              <BranchCard
                key={branch.branchId}
                branch={branch}
                onEdit={() => setSelected(branch)}
              />
            ))
          }
        </QueryView>
      </ScrollBody>
      {selected && (
        <OpeningBalanceSheet
          branch={selected}
          cutoverDate={query.data?.cutoverDate ?? null}
          onClose={() => setSelected(null)}
        />
      )}
    </Screen>
  );
}

function BranchCard({ branch, onEdit }: { branch: Branch; onEdit: () => void }) {
  const { t } = useTranslation();
  const { branchName, balance } = branch;
  return (
    <Card>
      <Row>
        <Column isFlexible>
          <Text variant="subheading">{branchName}</Text>
          <Text variant="secondary" color="muted">
            {balance
              ? t('imports.balances.asAt', { date: balance.date })
              : t('imports.balances.notEntered')}
          </Text>
        </Column>
        <Button
          variant="tinted"
          label={t(balance ? 'common.edit' : 'imports.balances.enter')}
          onPress={onEdit}
        />
      </Row>
      {balance && (
        <>
          {cashAccounts.map(account => (
            <KeyValue
              key={account}
              label={t(`cashAccounts.${account}`)}
              value={formatMoney(balance[account])}
            />
          ))}
          <Divider />
          <KeyValue isTotal label={t('common.total')} value={formatMoney(balance.total)} />
        </>
      )}
    </Card>
  );
}
