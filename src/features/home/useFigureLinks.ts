import { usePermission } from '@/api/currentUser';
import { useAppNavigation } from '@/navigation/useAppNavigation';

/** Opens the list behind each figure, choosing one that the user's role may see. */
export function useFigureLinks(branchId: string | undefined) {
  const { navigate } = useAppNavigation();
  const canFollowUp = usePermission('follow_up_loans');
  const canManagePayments = usePermission('manage_payments');
  const canViewReports = usePermission('view_reports');

  const openDueToday = () => navigate('Collect', { worklist: 'due_today', branchId });
  const openOverdue = () =>
    canFollowUp
      ? navigate('Overdue', { branchId })
      : navigate('Loans', { state: 'overdue', branchId });
  return {
    openDueToday,
    openOverdue,
    openPortfolio: () => navigate('Loans', { state: 'active', branchId }),
    openCollections: () =>
      canManagePayments
        ? navigate('Payments', { matchState: 'matched', branchId })
        : openDueToday(),
    openPortfolioAtRisk: () =>
      canViewReports ? navigate('PortfolioAtRisk', { branchId }) : openOverdue(),
  };
}
