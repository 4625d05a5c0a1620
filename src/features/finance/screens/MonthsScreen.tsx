import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { formatMonth } from '@/lib/dates';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import {
  Badge,
  Button,
  FloatingActions,
  getVisibleData,
  MenuRow,
  Notice,
  QueryView,
  RowGroup,
  Screen,
  ScrollBody,
  Section,
} from '@/ui';
import { useAccountingMonths } from '../api';
import { CloseMonthSheet, ReopenMonthSheet } from '../components/MonthSheets';

type Month = Schemas['AccountingMonth'];

const appearanceByState = {
  current: { icon: 'calendar-today', tone: 'info' },
  open: { icon: 'lock-open-variant-outline', tone: 'warning' },
  closed: { icon: 'lock-outline', tone: 'muted' },
} as const;

export function MonthsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useAccountingMonths();
  const [monthToClose, setMonthToClose] = useState<Month>();
  const [monthToReopen, setMonthToReopen] = useState<Month>();
  const months = getVisibleData(query)?.months ?? [];
  const newestOpenMonth = months.find(item => item.state === 'open');
  const reopenableMonth = months.find(item => item.canReopen);

  function openMonth(month: Month) {
    if (month.state === 'open') {
      setMonthToClose(month);
    } else {
      navigation.navigate('IncomeStatement', { from: month.firstDay, to: month.lastDay });
    }
  }

  return (
    <Screen title={t('finance.months.title')}>
      <ScrollBody>
        <Notice tone="muted" message={t('finance.months.hint')} />
        <QueryView query={query}>
          {() => (
            <Section
              title={t('finance.months.list')}
              action={
                reopenableMonth && {
                  label: t('finance.months.reopen', { month: reopenableMonth.month }),
                  onPress: () => setMonthToReopen(reopenableMonth),
                }
              }
            >
              <RowGroup>
                {months.map(item => (
                  <MenuRow
                    key={item.month}
                    {...appearanceByState[item.state]}
                    label={formatMonth(item.month)}
                    accessory={
                      <Badge
                        tone={appearanceByState[item.state].tone}
                        label={t(`finance.months.states.${item.state}`)}
                      />
                    }
                    onPress={() => openMonth(item)}
                  />
                ))}
              </RowGroup>
            </Section>
          )}
        </QueryView>
      </ScrollBody>
      <FloatingActions>
        {newestOpenMonth && (
          <Button
            icon="lock-outline"
            label={t('finance.months.closeNamed', { month: newestOpenMonth.month })}
            onPress={() => setMonthToClose(newestOpenMonth)}
          />
        )}
      </FloatingActions>
      {monthToClose && (
        <CloseMonthSheet period={monthToClose} onClose={() => setMonthToClose(undefined)} />
      )}
      {monthToReopen && (
        <ReopenMonthSheet period={monthToReopen} onClose={() => setMonthToReopen(undefined)} />
      )}
    </Screen>
  );
}
