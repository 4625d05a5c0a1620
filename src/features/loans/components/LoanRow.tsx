import type { Schemas } from '@/api/types';
import { Avatar, RecordCard, RecordRow, StateBadge, type RecordRowProps } from '@/ui';
import { describeStanding, isOwed } from '../descriptions';

interface LoanRowProps {
  loan: Schemas['LoanSummary'];
  onPress?: () => void;
}

function buildRowProps({ loan, onPress }: LoanRowProps): RecordRowProps {
  return {
    leading: <Avatar name={loan.clientName} photoPath={loan.clientPhotoPath} />,
    title: loan.clientName,
    subtitle: `${loan.accountNo} · ${describeStanding(loan)}`,
    amount: isOwed(loan) ? loan.balance : loan.principal,
    badge: <StateBadge state={loan.state} />,
    onPress,
  };
}

/** For a RowGroup. */
export function LoanRow(props: LoanRowProps) {
  return <RecordRow {...buildRowProps(props)} />;
}

/** For a PagedList. */
export function LoanCard(props: LoanRowProps) {
  return <RecordCard {...buildRowProps(props)} />;
}
