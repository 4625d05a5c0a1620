import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { createThemedStyles, radii, spacing, useTheme } from '@/theme';
import { Avatar, getStateTone, RecordCard, Row, StateBadge, Text, Touchable } from '@/ui';
import { attendanceStatuses, type AttendanceStatus } from '../attendance';

interface AttendanceCardProps {
  row: Schemas['AttendanceRow'];
  onChange: (status: AttendanceStatus) => void;
}

export function AttendanceCard({ row, onChange }: AttendanceCardProps) {
  return (
    <RecordCard
      leading={<Avatar name={row.name} />}
      title={row.name}
      subtitle={`${row.role} · ${row.branchName}`}
      badge={row.locked && row.status && <StateBadge state={row.status} />}
    >
      {!row.locked && (
        <Row role="radiogroup" aria-label={row.name} gap="xs" align="stretch">
          {attendanceStatuses.map(status => (
            <StatusOption
              key={status}
              employeeName={row.name}
              status={status}
              isSelected={status === row.status}
              onPress={() => onChange(status)}
            />
          ))}
        </Row>
      )}
    </RecordCard>
  );
}

interface StatusOptionProps {
  employeeName: string;
  status: AttendanceStatus;
  isSelected: boolean;
  onPress: () => void;
}

function StatusOption({ employeeName, status, isSelected, onPress }: StatusOptionProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, tints } = useTheme();
  const tone = getStateTone(status);
  const label = t(`states.${status}`);
  return (
    <Touchable
      role="radio"
      aria-label={`${employeeName}: ${label}`}
      aria-checked={isSelected}
      hitSlop={{ top: spacing.xs, bottom: spacing.xs }}
      onPress={onPress}
      style={[
        styles.option,
        isSelected && { backgroundColor: tints[tone], borderColor: colors[tone] },
      ]}
    >
      <Text variant="caption" weight="semibold" align="center" color={isSelected ? tone : 'muted'}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  option: {
    flex: 1,
    minHeight: 40,
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
