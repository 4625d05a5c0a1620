import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { describePenalty, describeRate } from '@/features/products/descriptions';
import { formatDate } from '@/lib/dates';
import { formatCount, formatMoney } from '@/lib/money';
import { Card, KeyValue, Section } from '@/ui';
import { describeTerm, isOwed } from '../../descriptions';
import { CostLines } from '../CostLines';
import { AmountsDue } from './AmountsDue';
import { BalanceCard } from './BalanceCard';
import { HowToPay } from './HowToPay';
import { LoanNotice } from './LoanNotice';

export function LoanOverview({ loan }: { loan: Schemas['LoanDetail'] }) {
  const { t } = useTranslation();
  return (
    <>
      <BalanceCard loan={loan} />
      <LoanNotice loan={loan} />
      <AmountsDue loan={loan} />
      {isOwed(loan) && <HowToPay loan={loan} />}
      <Section title={t('loans.cost.title')}>
        <Card>
          <KeyValue label={t('loans.cost.principal')} value={formatMoney(loan.principal)} />
          <CostLines cost={loan} />
        </Card>
      </Section>
      <LoanFacts loan={loan} />
    </>
  );
}

function LoanFacts({ loan }: { loan: Schemas['LoanDetail'] }) {
  const { t } = useTranslation();
  const { disbursedOn, disburseMethod, cutoverOn } = loan;
  const disbursement = [
    disbursedOn && formatDate(disbursedOn),
    disburseMethod && t(`cashAccounts.${disburseMethod}`),
  ];
  const facts = [
    { label: t('loans.application.purpose'), value: loan.purpose },
    { label: t('products.labels.rate'), value: describeRate(loan) },
    { label: t('products.labels.term'), value: describeTerm(loan.period, loan.termCount) },
    { label: t('products.labels.penalty'), value: describePenalty(loan) },
    { label: t('products.labels.graceDays'), value: formatCount(loan.graceDays) },
    { label: t('loans.overview.appliedBy'), value: loan.appliedByName },
    { label: t('loans.overview.approvedBy'), value: loan.approvedByName },
    { label: t('loans.overview.disbursed'), value: disbursement.filter(Boolean).join(' · ') },
    { label: t('loans.overview.reference'), value: loan.disburseRef },
    { label: t('loans.overview.importedOn'), value: cutoverOn && formatDate(cutoverOn) },
  ];
  return (
    <Section title={t('loans.overview.details')}>
      <Card>
        {facts.map(({ label, value }) =>
          value ? <KeyValue key={label} label={label} value={value} /> : null,
        )}
      </Card>
    </Section>
  );
}
