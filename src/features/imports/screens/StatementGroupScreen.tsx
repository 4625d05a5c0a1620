import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { formatInstant } from '@/lib/dates';
import type { RouteProps } from '@/navigation/types';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { Notice, RecordRow, RowGroup, Screen, ScrollBody, Text } from '@/ui';

export function StatementGroupScreen({ route }: RouteProps<'StatementGroup'>) {
  const { t } = useTranslation();
  const { kind, count, amount, items, isApplied } = route.params.group;
  return (
    <Screen
      title={t(`imports.groups.${kind}.title`)}
      subtitle={t('imports.statement.groupTotal', { count, amount })}
    >
      <ScrollBody isRefreshable={false}>
        <Notice tone={isApplied ? 'info' : 'warning'} message={t(`imports.groups.${kind}.hint`)} />
        <RowGroup>
          {items.map((item, index) => (
            <StatementItemRow key={index} item={item} />
          ))}
        </RowGroup>
        {count > items.length && (
          <Text variant="secondary" color="muted" align="center">
            {t('imports.statement.firstRows', { count: items.length })}
          </Text>
        )}
      </ScrollBody>
    </Screen>
  );
}

function StatementItemRow({ item }: { item: Schemas['StatementItem'] }) {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { paymentId, recordedAmount, holdReason } = item;
  const detail =
    (holdReason && t(`imports.holdReasons.${holdReason}`)) ??
    (recordedAmount && t('imports.statement.recordedAs', { amount: recordedAmount })) ??
    [item.accountRef, item.description].filter(Boolean).join(' · ');
  return (
    <RecordRow
      title={item.receiptNo}
      subtitle={`${formatInstant(item.completedAt)}\n${detail}`}
      amount={item.amount}
      onPress={paymentId ? () => navigate('Payment', { paymentId }) : undefined}
    />
  );
}
