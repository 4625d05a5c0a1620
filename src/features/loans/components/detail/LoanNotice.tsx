import { useTranslation } from 'react-i18next';
import { usePermission } from '@/api/currentUser';
import type { Schemas } from '@/api/types';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { Notice } from '@/ui';

/** Says why a loan ended, or why its user cannot take it to the next step. */
export function LoanNotice({ loan }: { loan: Schemas['LoanDetail'] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canAddUser = usePermission('administer');

  if (loan.rejectionReason) {
    return (
      <Notice tone="muted" title={t('loans.overview.rejected')} message={loan.rejectionReason} />
    );
  }
  if (loan.state === 'written_off') {
    const title = t('loans.overview.writtenOff', { day: loan.writtenOffOn });
    return <Notice tone="muted" title={title} message={loan.writeOffNote ?? ''} />;
  }

  const nextStep = loan.state === 'pending' ? 'approve' : 'disburse';
  const reason = loan.actions.find(action => action.name === nextStep)?.unavailableReason;
  if (!reason) {
    return null;
  }
  const addUser = {
    label: t('loans.unavailable.addUser'),
    onPress: () => navigation.navigate('UserForm', { role: 'manager' }),
  };
  return (
    <Notice
      tone={reason === 'role' || reason === 'self_approval' ? 'info' : 'warning'}
      title={t(`loans.unavailable.titles.${nextStep}`)}
      message={t(`loans.unavailable.${reason}`)}
      action={reason === 'no_other_approver' && canAddUser ? addUser : undefined}
    />
  );
}
