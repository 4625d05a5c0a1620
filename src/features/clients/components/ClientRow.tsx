import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { formatPhone } from '@/lib/phone';
import { Avatar, Icon, RecordCard, RecordRow, StateBadge, type RecordRowProps } from '@/ui';
import { CurrentLoanRow } from './CurrentLoanRow';

interface ClientRowProps<Client = Schemas['ClientDetail']> {
  client: Client;
  onPress: () => void;
}

function useRowProps({ client, onPress }: ClientRowProps): RecordRowProps {
  const { t } = useTranslation();
  const { fullName, photoPath, phone, nationalId, status } = client;
  return {
    leading: <Avatar name={fullName} photoPath={photoPath} size={44} />,
    title: fullName,
    subtitle: `${formatPhone(phone)} · ${t('clients.idNumber', { nationalId })}`,
    badge:
      status === 'active' ? (
        <Icon name="chevron-right" color="muted" />
      ) : (
        <StateBadge state={status} />
      ),
    onPress,
  };
}

/** For a RowGroup. */
export function ClientRow(props: ClientRowProps) {
  return <RecordRow {...useRowProps(props)} />;
}

/** For a PagedList. */
export function ClientCard(props: ClientRowProps<Schemas['ClientListItem']>) {
  const loans = props.client.currentLoans;
  return (
    <RecordCard {...useRowProps(props)}>
      {loans.length > 0 && loans.map(loan => <CurrentLoanRow key={loan.id} loan={loan} />)}
    </RecordCard>
  );
}
