import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { FollowUpDrafts } from '@/features/collections/components/FollowUpDrafts';
import { FollowUpSheet } from '@/features/collections/components/FollowUpSheet';
import { formatMoney, isZero } from '@/lib/money';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import {
  Button,
  Card,
  FloatingActions,
  KeyValue,
  Notice,
  QueryView,
  ScrollBody,
  type QueryState,
} from '@/ui';
import { describeLoan } from '../../descriptions';
import { LoanCard } from '../LoanRow';

type Loan = Schemas['LoanSummary'];

/** What the phone knows offline of a loan that was never opened. */
export function SavedLoanView({ query }: { query: QueryState<Loan> }) {
  const { t } = useTranslation();
  const [isAddingFollowUp, setIsAddingFollowUp] = useState(false);
  return (
    <QueryView query={query}>
      {loan => (
        <>
          <ScrollBody>
            <SavedFigures loan={loan} />
            <Notice tone="muted" message={t('loans.saved.notice')} />
            <FollowUpDrafts loanIds={[loan.id]} />
          </ScrollBody>
          <FloatingActions>
            <Button
              icon="note-edit-outline"
              label={t('collections.followUps.add')}
              onPress={() => setIsAddingFollowUp(true)}
            />
          </FloatingActions>
          {isAddingFollowUp && (
            <FollowUpSheet
              loanId={loan.id}
              subtitle={describeLoan(loan)}
              onClose={() => setIsAddingFollowUp(false)}
            />
          )}
        </>
      )}
    </QueryView>
  );
}

function SavedFigures({ loan }: { loan: Loan }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <>
      <LoanCard
        loan={loan}
        onPress={() => navigation.navigate('Client', { clientId: loan.clientId })}
      />
      <Card>
        <KeyValue isTotal label={t('loans.overview.balance')} value={formatMoney(loan.balance)} />
        {!isZero(loan.arrears) && (
          <KeyValue
            label={t('loans.overview.arrears')}
            value={formatMoney(loan.arrears)}
            color="danger"
          />
        )}
        {loan.nextDueDate && (
          <KeyValue
            label={t('loans.saved.dueOn', { day: loan.nextDueDate })}
            value={formatMoney(loan.nextDueAmount)}
          />
        )}
        <KeyValue label={t('loans.overview.accountNo')} value={loan.accountNo} />
      </Card>
    </>
  );
}
