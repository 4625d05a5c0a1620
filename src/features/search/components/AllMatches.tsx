/** Every match of one kind, from that kind's own list route. */
import { useClients } from '@/features/clients/api';
import { ClientCard } from '@/features/clients/components/ClientRow';
import { useLoans } from '@/features/loans/api';
import { LoanCard } from '@/features/loans/components/LoanRow';
import { usePayments } from '@/features/payments/api';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { NoMatchesState, PagedList } from '@/ui';
import { ReceiptCard } from './ReceiptRow';

interface MatchesProps {
  search: string;
}

export function ClientMatches({ search }: MatchesProps) {
  const navigation = useAppNavigation();
  return (
    <PagedList
      query={useClients({ search })}
      empty={<NoMatchesState />}
      renderItem={client => (
        <ClientCard
          client={client}
          onPress={() => navigation.navigate('Client', { clientId: client.id })}
        />
      )}
    />
  );
}

export function LoanMatches({ search }: MatchesProps) {
  const navigation = useAppNavigation();
  return (
    <PagedList
      query={useLoans({ search })}
      empty={<NoMatchesState />}
      renderItem={loan => (
        <LoanCard loan={loan} onPress={() => navigation.navigate('Loan', { loanId: loan.id })} />
      )}
    />
  );
}

export function PaymentMatches({ search }: MatchesProps) {
  const navigation = useAppNavigation();
  return (
    <PagedList
      query={usePayments({ search })}
      empty={<NoMatchesState />}
      renderItem={payment => (
        <ReceiptCard
          payment={payment}
          onPress={() => navigation.navigate('Payment', { paymentId: payment.id })}
        />
      )}
    />
  );
}
