import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ClientPickerSheet } from '@/features/clients/components/ClientPickerSheet';
import { useLoanProducts } from '@/features/products/api';
import { NoProductsState } from '@/features/products/components/NoProductsState';
import type { RouteProps } from '@/navigation/types';
import { EmptyState, QueryView, Screen, ScrollBody } from '@/ui';
import { ApplicationForm } from '../components/application/ApplicationForm';

export function LoanApplicationScreen({ route }: RouteProps<'LoanApplication'>) {
  const { t } = useTranslation();
  const query = useLoanProducts({ active: true });
  const products = query.data ?? [];
  const [firstProduct] = products;
  const [clientId, setClientId] = useState(route.params?.clientId);
  const [isPickerOpen, setIsPickerOpen] = useState(!clientId);
  const openPicker = () => setIsPickerOpen(true);

  return (
    <>
      {clientId && firstProduct ? (
        <ApplicationForm
          clientId={clientId}
          products={products}
          defaultProduct={firstProduct}
          onChangeClient={openPicker}
        />
      ) : (
        <Screen title={t('loans.application.title')}>
          <ScrollBody>
            <QueryView query={query}>
              {() =>
                firstProduct ? (
                  <EmptyState
                    icon="account-search-outline"
                    title={t('loans.application.noClientTitle')}
                    message={t('loans.application.noClientMessage')}
                    action={{ label: t('loans.application.chooseClient'), onPress: openPicker }}
                  />
                ) : (
                  <NoProductsState />
                )
              }
            </QueryView>
          </ScrollBody>
        </Screen>
      )}
      {isPickerOpen && firstProduct && (
        <ClientPickerSheet
          onPick={client => {
            setClientId(client.id);
            setIsPickerOpen(false);
          }}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
