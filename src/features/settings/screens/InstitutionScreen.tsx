import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate, toLocalDate } from '@/lib/dates';
import {
  Button,
  Card,
  Column,
  Divider,
  FloatingActions,
  getVisibleData,
  IconTile,
  KeyValue,
  Notice,
  QueryView,
  Screen,
  ScrollBody,
  Text,
} from '@/ui';
import { useInstitution, useUpdateInstitution } from '../api';
import { NameSheet } from '../components/NameSheet';

export function InstitutionScreen() {
  const { t } = useTranslation();
  const query = useInstitution();
  const updateInstitution = useUpdateInstitution();
  const [isRenaming, setIsRenaming] = useState(false);
  return (
    <Screen hasBand title={t('settings.links.Institution')}>
      <ScrollBody>
        <QueryView query={query}>
          {institution => (
            <>
              <Card>
                <Column gap="sm" align="center">
                  <IconTile name="domain" size={64} />
                  <Text variant="title" align="center">
                    {institution.name}
                  </Text>
                </Column>
                <Divider />
                <KeyValue
                  label={t('auth.institution.country')}
                  value={t(`auth.countries.${institution.country}`)}
                />
                <KeyValue label={t('auth.institution.currency')} value={institution.currency} />
                <KeyValue
                  label={t('settings.institution.timezone')}
                  value={institution.timezone.replace(/^.*\//, '').replace(/_/g, ' ')}
                />
                <KeyValue
                  label={t('settings.institution.paybill')}
                  value={institution.paybill ?? t('common.none')}
                />
                <KeyValue
                  label={t('settings.institution.createdOn')}
                  value={formatDate(toLocalDate(institution.createdAt))}
                />
              </Card>
              <Notice tone="muted" message={t('settings.institution.explanation')} />
            </>
          )}
        </QueryView>
      </ScrollBody>
      {getVisibleData(query) && (
        <FloatingActions>
          <Button
            icon="pencil-outline"
            label={t('settings.changeName')}
            onPress={() => setIsRenaming(true)}
          />
        </FloatingActions>
      )}
      {isRenaming && (
        <NameSheet
          title={t('settings.changeName')}
          name={query.data?.name}
          onSave={body => updateInstitution.mutateAsync({ body })}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </Screen>
  );
}
