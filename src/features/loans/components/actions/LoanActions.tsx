/** Lays out the actions that the server lists: the main ones as buttons, the rest in a menu. */
import { useTranslation } from 'react-i18next';
import { usePermission } from '@/api/currentUser';
import type { Schemas } from '@/api/types';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { Button, FloatingActions, MenuSheet, type IconName, type MenuItem } from '@/ui';
import { describeLoan } from '../../descriptions';

type Loan = Schemas['LoanDetail'];
type ActionName = Schemas['LoanActionName'];

interface LoanActionsProps {
  loan: Loan;
  onSelect: (name: ActionName) => void;
}

const iconsByAction: Record<ActionName, IconName> = {
  approve: 'check',
  reject: 'close',
  disburse: 'cash-fast',
  record_payment: 'cash-plus',
  add_follow_up: 'note-plus-outline',
  waive_penalty: 'hand-heart-outline',
  refund_credit: 'cash-refund',
  move_credit: 'swap-horizontal',
  write_off: 'file-cancel-outline',
};

function divideActions(loan: Loan) {
  const actions = loan.actions.filter(action => action.unavailableReason !== 'role');
  const canRecordPayment = actions.some(action => action.name === 'record_payment');
  const mainNames: ActionName[] = [
    'reject',
    'approve',
    'disburse',
    canRecordPayment ? 'record_payment' : 'add_follow_up',
    'refund_credit',
  ];
  return {
    mainActions: mainNames.flatMap(name => actions.filter(action => action.name === name)),
    menuActions: actions.filter(action => !mainNames.includes(action.name)),
  };
}

export function hasMenuItems(loan: Loan): boolean {
  return loan.disbursedOn !== null || divideActions(loan).menuActions.length > 0;
}

export function LoanActionButtons({ loan, onSelect }: LoanActionsProps) {
  const { t } = useTranslation();
  const canDecide = usePermission('decide_loans');
  const actions = divideActions(loan).mainActions.filter(
    action => canDecide || !action.unavailableReason,
  );
  return (
    <FloatingActions>
      {actions.map(({ name, unavailableReason }) => (
        <Button
          key={name}
          variant={name === 'reject' ? 'secondary' : 'primary'}
          icon={iconsByAction[name]}
          label={t(`loans.actions.${name}`)}
          isDisabled={!!unavailableReason}
          onPress={() => onSelect(name)}
        />
      ))}
    </FloatingActions>
  );
}

export function LoanMenuSheet({
  loan,
  onSelect,
  onClose,
}: LoanActionsProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const statementItem: MenuItem = {
    label: t('loans.actions.statement'),
    icon: 'file-document-outline',
    onPress: () => navigation.navigate('LoanStatement', { loanId: loan.id }),
  };
  const actionItems = divideActions(loan).menuActions.map(
    ({ name, unavailableReason }): MenuItem => ({
      label: t(`loans.actions.${name}`),
      icon: iconsByAction[name],
      tone: name === 'write_off' ? 'danger' : 'primary',
      ...(unavailableReason
        ? { description: t(`loans.unavailable.${unavailableReason}`) }
        : { onPress: () => onSelect(name) }),
    }),
  );
  return (
    <MenuSheet
      title={t('common.moreActions')}
      subtitle={describeLoan(loan)}
      items={loan.disbursedOn ? [statementItem, ...actionItems] : actionItems}
      onClose={onClose}
    />
  );
}
