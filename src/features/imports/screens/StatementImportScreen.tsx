import { useTranslation } from 'react-i18next';
import { formatMoney } from '@/lib/money';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { Card, KeyValue, MenuRow, RowGroup, Section } from '@/ui';
import { ImportFlowScreen } from '../components/ImportFlowScreen';
import { StatementSummary } from '../components/StatementSummary';
import { useImportFlow } from '../useImportFlow';

const instructions = [
  { name: 'portal', icon: 'web' },
  { name: 'period', icon: 'calendar-range-outline' },
  { name: 'export', icon: 'tray-arrow-down' },
] as const;

export function StatementImportScreen() {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const flow = useImportFlow('/imports/mpesa-statement', {});
  const { state } = flow;
  const hasUnmatchedReceipts =
    state.step === 'done' &&
    state.result.summary?.groups.some(group => group.kind === 'unmatched_receipts');
  const assignAction = {
    label: t('imports.statement.next'),
    onPress: () => navigate('Payments', { matchState: 'unmatched' }),
  };
  return (
    <ImportFlowScreen
      kind="statement"
      flow={flow}
      nextAction={hasUnmatchedReceipts ? assignAction : undefined}
      renderSummary={({ summary }, isImported) =>
        summary && <StatementSummary summary={summary} isImported={isImported} />
      }
      renderConfirmation={({ summary }) => (
        <Card isInset>
          {summary?.groups
            .filter(group => group.isApplied)
            .map(({ kind, amount }) => (
              <KeyValue
                key={kind}
                label={t(`imports.groups.${kind}.title`)}
                value={formatMoney(amount)}
              />
            ))}
        </Card>
      )}
    >
      <Section title={t('imports.statement.howTo')}>
        <RowGroup>
          {instructions.map(({ name, icon }) => (
            <MenuRow
              key={name}
              icon={icon}
              label={t(`imports.statement.instructions.${name}.label`)}
              description={t(`imports.statement.instructions.${name}.description`)}
            />
          ))}
        </RowGroup>
      </Section>
    </ImportFlowScreen>
  );
}
