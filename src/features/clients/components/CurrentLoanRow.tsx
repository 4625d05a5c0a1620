import type { Schemas } from '@/api/types';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { createThemedStyles, radii, spacing } from '@/theme';
import { Money, Row, StateBadge, Text, Touchable } from '@/ui';

/** One of a client's loans, at the foot of the client's card. */
export function CurrentLoanRow({ loan }: { loan: Schemas['CurrentLoan'] }) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  return (
    <Touchable
      hitSlop={spacing.xs}
      onPress={() => navigation.navigate('Loan', { loanId: loan.id })}
      style={styles.row}
    >
      <Row isFlexible gap="sm">
        <Money amount={loan.amount} color={loan.state === 'overdue' ? 'danger' : 'text'} />
        <Text variant="caption" color="muted" numberOfLines={1}>
          {loan.accountNo}
        </Text>
      </Row>
      <StateBadge state={loan.state} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
