import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { isZero } from '@/lib/money';
import type { RouteProps } from '@/navigation/types';
import { Button, FloatingActions, getVisibleData, QueryView, Screen, ScrollBody } from '@/ui';
import { useInvestor } from '../api';
import { InvestorCard } from '../components/InvestorCard';
import { InvestorSheet } from '../components/InvestorSheet';
import { TransactionFormSheet } from '../components/TransactionFormSheet';
import { TransactionsSection } from '../components/TransactionsSection';

export function InvestorScreen({ route }: RouteProps<'Investor'>) {
  const { t } = useTranslation();
  const query = useInvestor(route.params.investorId);
  const investor = getVisibleData(query);
  const [isEditing, setIsEditing] = useState(false);
  const [newKind, setNewKind] = useState<Schemas['InvestorTransactionKind']>();
  return (
    <Screen
      hasBand
      title={t('investors.investor')}
      headerAction={
        investor && {
          icon: 'pencil-outline',
          label: t('common.edit'),
          onPress: () => setIsEditing(true),
        }
      }
    >
      <ScrollBody>
        <QueryView query={query}>
          {data => (
            <>
              <InvestorCard investor={data} />
              <TransactionsSection investorId={data.id} />
            </>
          )}
        </QueryView>
      </ScrollBody>
      {investor && (
        <>
          <FloatingActions>
            {!isZero(investor.capital) && (
              <Button
                variant="secondary"
                icon="minus"
                label={t('investors.kinds.withdrawal')}
                onPress={() => setNewKind('withdrawal')}
              />
            )}
            <Button
              icon="plus"
              label={t('investors.kinds.contribution')}
              onPress={() => setNewKind('contribution')}
            />
          </FloatingActions>
          {isEditing && <InvestorSheet investor={investor} onClose={() => setIsEditing(false)} />}
          {newKind && (
            <TransactionFormSheet
              investor={investor}
              kind={newKind}
              onClose={() => setNewKind(undefined)}
            />
          )}
        </>
      )}
    </Screen>
  );
}
