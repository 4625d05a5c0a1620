import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCurrentUser } from '@/api/currentUser';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { createThemedStyles, radii, spacing } from '@/theme';
import { Icon, Row, Text, Touchable } from '@/ui';

const MAX_ACTION_COUNT = 5;

/** In order of priority. A user gets the first few that their role permits. */
const actions = [
  { route: 'ClientForm', icon: 'account-plus-outline', permission: 'manage_clients' },
  { route: 'LoanApplication', icon: 'wallet-plus-outline', permission: 'apply_for_loans' },
  { route: 'ExpenseForm', icon: 'receipt-text-plus-outline', permission: 'manage_finance' },
  { route: 'Attendance', icon: 'calendar-check-outline', permission: 'manage_hr' },
  { route: 'Communication', icon: 'message-text-outline', permission: 'send_sms' },
  { route: 'Overdue', icon: 'clock-alert-outline', permission: 'follow_up_loans' },
  { route: 'IncomeForm', icon: 'cash-plus', permission: 'manage_finance' },
  { route: 'TransferForm', icon: 'swap-horizontal', permission: 'manage_finance' },
  { route: 'Investors', icon: 'handshake-outline', permission: 'manage_finance' },
  { route: 'BookCheck', icon: 'shield-check-outline', permission: 'manage_finance' },
  { route: 'Reports', icon: 'chart-box-outline', permission: 'view_reports' },
] as const;

export function QuickActions() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { navigate } = useAppNavigation();
  const { permissions } = useCurrentUser();
  const permittedActions = actions.filter(action => permissions.includes(action.permission));
  return (
    <Row gap="xs" align="flex-start" style={styles.row}>
      {permittedActions.slice(0, MAX_ACTION_COUNT).map(({ route, icon }) => (
        <Touchable
          key={route}
          onPress={() =>
            route === 'Communication' ? navigate(route, { isComposing: true }) : navigate(route)
          }
          style={styles.action}
        >
          <View style={styles.tile}>
            <Icon name={icon} size={24} color="primary" />
          </View>
          <Text variant="caption" weight="medium" align="center" maxFontSizeMultiplier={1.1}>
            {t(`home.actions.${route}`)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  row: { marginHorizontal: -spacing.sm, paddingTop: spacing.xs },
  action: { flex: 1, alignItems: 'center', gap: 6 },
  tile: {
    width: 54,
    height: 54,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
}));
