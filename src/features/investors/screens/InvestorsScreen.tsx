import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatMoney, formatPercent } from '@/lib/money';
import { formatPhone } from '@/lib/phone';
import { useSearchText } from '@/lib/useSearchText';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import {
  Avatar,
  Badge,
  Button,
  EmptyState,
  FloatingActions,
  Headline,
  NoMatchesState,
  PagedList,
  RecordCard,
  Screen,
  SearchBox,
} from '@/ui';
import { useCapitalTotals, useInvestors } from '../api';
import { InvestorSheet } from '../components/InvestorSheet';

export function InvestorsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { box, search } = useSearchText();
  const query = useInvestors(search);
  const { data: totals } = useCapitalTotals();
  const [isAdding, setIsAdding] = useState(false);
  const openInvestor = (investorId: string) => navigation.navigate('Investor', { investorId });
  return (
    <Screen
      title={t('investors.title')}
      toolbar={<SearchBox placeholder={t('investors.search')} {...box} />}
    >
      <PagedList
        query={query}
        header={
          totals &&
          !search && (
            <Headline
              label={t('investors.totalCapital')}
              amount={totals.capital}
              figures={[
                { label: t('investors.contributed'), value: formatMoney(totals.contributed) },
                { label: t('investors.withdrawn'), value: formatMoney(totals.withdrawn) },
              ]}
            />
          )
        }
        renderItem={investor => (
          <RecordCard
            leading={<Avatar name={investor.name} />}
            title={investor.name}
            subtitle={formatPhone(investor.phone)}
            amount={investor.capital}
            badge={<Badge tone="primary" label={formatPercent(investor.sharePct)} />}
            onPress={() => openInvestor(investor.id)}
          />
        )}
        empty={
          search ? (
            <NoMatchesState />
          ) : (
            <EmptyState
              icon="handshake-outline"
              title={t('investors.empty')}
              message={t('investors.emptyHint')}
            />
          )
        }
      />
      <FloatingActions>
        <Button icon="plus" label={t('investors.add')} onPress={() => setIsAdding(true)} />
      </FloatingActions>
      {isAdding && <InvestorSheet onCreated={openInvestor} onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
