import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { formatInstant } from '@/lib/dates';
import {
  Button,
  Column,
  FloatingActions,
  getVisibleData,
  HeadlineCard,
  Notice,
  QueryView,
  RowGroup,
  Screen,
  ScrollBody,
  Section,
  Text,
} from '@/ui';
import { usePaybillSettings, useRotatePaybillToken } from '../api';
import { PaybillNumberSheet } from '../components/PaybillNumberSheet';
import { RotationSection } from '../components/RotationSection';
import { UrlRow } from '../components/UrlRow';

export function PaybillSettingsScreen() {
  const { t } = useTranslation();
  const query = usePaybillSettings();
  const settings = getVisibleData(query);
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Screen title={t('paybill.title')}>
      <ScrollBody>
        <QueryView query={query}>{data => <PaybillSettingsBody settings={data} />}</QueryView>
      </ScrollBody>
      {settings && (
        <FloatingActions>
          <Button
            icon={settings.paybill ? 'pencil-outline' : 'plus'}
            label={t(settings.paybill ? 'paybill.changeNumber' : 'paybill.setNumber')}
            onPress={() => setIsEditing(true)}
          />
        </FloatingActions>
      )}
      {settings && isEditing && (
        <PaybillNumberSheet paybill={settings.paybill} onClose={() => setIsEditing(false)} />
      )}
    </Screen>
  );
}

function PaybillSettingsBody({ settings }: { settings: Schemas['PaybillSettings'] }) {
  const { t } = useTranslation();
  const rotation = useRotatePaybillToken();
  const { paybill, lastReceiptAt, urlProblem } = settings;
  return (
    <>
      <HeadlineCard>
        <Column gap="xs">
          <Text variant="secondary" color="onPrimary">
            {t('paybill.number')}
          </Text>
          <Text isTabular variant="display" color="onPrimary">
            {paybill ?? t('paybill.notSet')}
          </Text>
          <Text variant="secondary" color="onPrimary">
            {lastReceiptAt
              ? t('paybill.lastReceipt', { time: formatInstant(lastReceiptAt) })
              : t('paybill.noReceipts')}
          </Text>
        </Column>
      </HeadlineCard>
      <Section title={t('paybill.register')}>
        <RowGroup>
          <UrlRow label={t('paybill.confirmationUrl')} url={settings.confirmationUrl} />
          <UrlRow label={t('paybill.validationUrl')} url={settings.validationUrl} />
        </RowGroup>
        <Text variant="secondary" color="muted">
          {t('paybill.registerHint')}
        </Text>
        {urlProblem && <Notice tone="warning" message={t(`paybill.urlProblems.${urlProblem}`)} />}
      </Section>
      <RotationSection keyPrefix="paybill.rotate" onRotate={() => rotation.mutateAsync({})} />
    </>
  );
}
