import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { formatDate, toLocalDate } from '@/lib/dates';
import { formatCount, formatMoney, isZero } from '@/lib/money';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import {
  Badge,
  Card,
  Column,
  Divider,
  KeyValue,
  MenuRow,
  Notice,
  Row,
  RowGroup,
  Section,
  Text,
} from '@/ui';
import { groupStyles } from '../statementGroups';

interface StatementSummaryProps {
  summary: Schemas['StatementSummary'];
  isImported: boolean;
}

export function StatementSummary({ summary, isImported }: StatementSummaryProps) {
  const { t } = useTranslation();
  const skippedCounts = [
    { label: t('imports.statement.alreadyRecorded'), count: summary.alreadyRecordedCount },
    { label: t('imports.statement.beforeCutover'), count: summary.beforeCutoverCount },
    { label: t('imports.statement.notCompleted'), count: summary.notCompletedCount },
  ].filter(item => item.count > 0);
  return (
    <>
      {!summary.isPaybillVerified && !isImported && (
        <Notice
          tone="warning"
          message={t(
            summary.shortCode ? 'imports.statement.noPaybillSet' : 'imports.statement.noShortCode',
          )}
        />
      )}
      <BalanceCard summary={summary} />
      <GroupSection
        title={t('imports.statement.toLookInto')}
        groups={summary.groups.filter(group => !group.isApplied)}
      />
      <GroupSection
        title={t(isImported ? 'imports.statement.applied' : 'imports.statement.toApply')}
        groups={summary.groups.filter(group => group.isApplied)}
      />
      {skippedCounts.length > 0 && (
        <Section title={t('imports.statement.skipped')}>
          <Card>
            {skippedCounts.map(({ label, count }) => (
              <KeyValue key={label} label={label} value={formatCount(count)} />
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}

function BalanceCard({ summary }: { summary: Schemas['StatementSummary'] }) {
  const { t } = useTranslation();
  const { shortCode, startsAt, endsAt, closingBalance } = summary;
  const days = new Set([startsAt, endsAt].map(instant => formatDate(toLocalDate(instant))));
  const agrees = closingBalance && isZero(closingBalance.difference);
  return (
    <Card>
      <Row align="flex-start">
        <Column isFlexible>
          <Text variant="subheading">
            {shortCode ? t('imports.statement.paybill', { shortCode }) : t('cashAccounts.mpesa')}
          </Text>
          <Text variant="secondary" color="muted">
            {[...days].join(' – ')}
          </Text>
        </Column>
        {closingBalance && (
          <Badge
            tone={agrees ? 'success' : 'danger'}
            label={t(agrees ? 'imports.statement.agrees' : 'imports.statement.differs')}
          />
        )}
      </Row>
      {closingBalance && (
        <>
          <Divider />
          <KeyValue
            label={t('imports.statement.closingBalance')}
            value={formatMoney(closingBalance.statement)}
          />
          <KeyValue
            label={t('imports.statement.ledgerBalance')}
            value={formatMoney(closingBalance.ledger)}
          />
          <KeyValue
            isTotal
            label={t('imports.statement.difference')}
            value={formatMoney(closingBalance.difference)}
            color={agrees ? 'success' : 'danger'}
          />
          <Text variant="caption" color="muted">
            {t(agrees ? 'imports.statement.agreesHint' : 'imports.statement.differsHint')}
          </Text>
        </>
      )}
    </Card>
  );
}

function GroupSection({ title, groups }: { title: string; groups: Schemas['StatementGroup'][] }) {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  return (
    groups.length > 0 && (
      <Section title={title}>
        <RowGroup>
          {groups.map(group => (
            <MenuRow
              key={group.kind}
              {...groupStyles[group.kind]}
              label={t(`imports.groups.${group.kind}.title`)}
              description={t('imports.statement.groupTotal', {
                count: group.count,
                amount: group.amount,
              })}
              onPress={() => navigate('StatementGroup', { group })}
            />
          ))}
        </RowGroup>
      </Section>
    )
  );
}
