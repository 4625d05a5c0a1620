import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { formatDate } from '@/lib/dates';
import { formatAmount, formatMoney, getCurrency, isNegative, isZero } from '@/lib/money';
import type { RouteProps } from '@/navigation/types';
import {
  Avatar,
  Card,
  Column,
  Divider,
  getVisibleData,
  KeyValue,
  QueryView,
  RecordRow,
  Row,
  RowGroup,
  Screen,
  ScrollBody,
  Section,
  StateBadge,
  Text,
} from '@/ui';
import { useLoanStatement } from '../api';
import { ExportActions } from '../components/ExportActions';
import { Footnote } from '../components/Footnote';
import { StatementRow } from '../components/StatementRow';
import { useLoanStatementExport } from '../exportSources';

interface StatementProps {
  statement: Schemas['LoanStatement'];
}

export function LoanStatementScreen({ route: { params } }: RouteProps<'LoanStatement'>) {
  const { t } = useTranslation();
  const query = useLoanStatement(params.loanId);
  const loadedStatement = getVisibleData(query);
  return (
    <Screen title={t('reports.loanStatement.title')}>
      <ScrollBody>
        <QueryView query={query}>
          {statement => (
            <>
              <SummaryCard statement={statement} />
              <TransactionsSection statement={statement} />
              {statement.installments.length > 0 && <ScheduleSection statement={statement} />}
              <Footnote>{t('reports.loanStatement.basis')}</Footnote>
            </>
          )}
        </QueryView>
      </ScrollBody>
      {loadedStatement && (
        <StatementExportActions loanId={params.loanId} statement={loadedStatement} />
      )}
    </Screen>
  );
}

function StatementExportActions({ loanId, statement }: StatementProps & { loanId: string }) {
  return <ExportActions source={useLoanStatementExport(loanId, statement)} />;
}

function SummaryCard({ statement }: StatementProps) {
  const { t } = useTranslation();
  return (
    <Card>
      <Row>
        <Avatar name={statement.clientName} />
        <Column isFlexible>
          <Text variant="subheading">{statement.clientName}</Text>
          <Text
            variant="secondary"
            color="muted"
          >{`${statement.accountNo} · ${statement.productName}`}</Text>
        </Column>
      </Row>
      <Divider />
      <Column>
        <Row justify="space-between">
          <Text variant="secondary" color="muted">
            {t('reports.loanStatement.balanceAsAt', { day: statement.asOf })}
          </Text>
          <StateBadge state={statement.state} />
        </Row>
        <Text isTabular variant="largeTitle">
          {formatMoney(statement.balance)}
        </Text>
      </Column>
      <Column gap="sm">
        {!isZero(statement.arrears) && (
          <KeyValue
            color="danger"
            label={t('states.overdue')}
            value={formatMoney(statement.arrears)}
          />
        )}
        {!isZero(statement.credit) && (
          <KeyValue
            color="success"
            label={t('reports.loanStatement.credit')}
            value={formatMoney(statement.credit)}
          />
        )}
        <KeyValue
          label={t('reports.loanStatement.principal')}
          value={formatMoney(statement.principal)}
        />
        <KeyValue label={t('reports.loanStatement.fee')} value={formatMoney(statement.fee)} />
        <KeyValue
          label={t('reports.loanStatement.totalPaid')}
          value={formatMoney(statement.totalPaid)}
        />
      </Column>
    </Card>
  );
}

function TransactionsSection({ statement }: StatementProps) {
  const { t } = useTranslation();
  return (
    <Section title={t('reports.loanStatement.transactions')} detail={getCurrency()}>
      <RowGroup>
        {statement.lines.map((line, index) => (
          <StatementRow
            key={index}
            label={t(`reports.loanStatement.lines.${line.source ?? line.kind}`)}
            description={[formatDate(line.date), line.receiptNo].filter(Boolean).join(' · ')}
            amount={line.amount}
            amountColor={isNegative(line.amount) ? 'success' : undefined}
            amountCaption={t('reports.loanStatement.runningBalance', {
              amount: formatAmount(line.balance),
            })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

function ScheduleSection({ statement }: StatementProps) {
  const { t } = useTranslation();
  return (
    <Section title={t('reports.loanStatement.schedule')}>
      <RowGroup>
        {statement.installments.map(({ no, dueDate, status, amount, unpaid }) => (
          <RecordRow
            key={no}
            title={formatDate(dueDate)}
            subtitle={
              isZero(unpaid) || unpaid === amount
                ? t('reports.loanStatement.installment', { no })
                : t('reports.loanStatement.unpaidInstallment', { no, unpaid })
            }
            amount={amount}
            badge={<StateBadge state={status} />}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
