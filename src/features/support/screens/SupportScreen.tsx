import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermission } from '@/api/currentUser';
import type { Schemas } from '@/api/types';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import {
  Button,
  ChipBar,
  ChipOptions,
  Column,
  EmptyState,
  FloatingActions,
  NoMatchesState,
  PagedList,
  Screen,
  SectionHeader,
} from '@/ui';
import { useTickets } from '../api';
import { GuidesCard } from '../components/GuidesCard';
import { TicketCard } from '../components/TicketCard';

const statuses = ['open', 'answered', 'closed'] as const satisfies Schemas['TicketStatus'][];

export function SupportScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const audience = usePermission('administer') ? 'administrator' : 'staff';
  const [status, setStatus] = useState<Schemas['TicketStatus']>();
  const query = useTickets({ status });
  const counts = query.data?.pages[0];
  return (
    <Screen title={t('support.title')}>
      <PagedList
        query={query}
        header={
          <>
            <GuidesCard />
            <Column>
              <SectionHeader title={t(`support.${audience}.tickets`)} />
              <ChipBar>
                <ChipOptions
                  value={status}
                  onChange={setStatus}
                  options={[
                    { value: undefined, label: t('common.all') },
                    ...statuses.map(value => ({
                      value,
                      label: t(`states.${value}`),
                      count: counts?.[`${value}Count`],
                    })),
                  ]}
                />
              </ChipBar>
            </Column>
          </>
        }
        renderItem={ticket => <TicketCard ticket={ticket} />}
        empty={
          status ? (
            <NoMatchesState />
          ) : (
            <EmptyState
              icon="lifebuoy"
              title={t('support.emptyTitle')}
              message={t(`support.${audience}.emptyMessage`)}
            />
          )
        }
      />
      <FloatingActions>
        <Button
          icon="plus"
          label={t('support.newTicket')}
          onPress={() => navigation.navigate('TicketForm')}
        />
      </FloatingActions>
    </Screen>
  );
}
