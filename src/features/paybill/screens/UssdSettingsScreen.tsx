import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import {
  MenuRow,
  QueryView,
  RowGroup,
  Screen,
  ScrollBody,
  Section,
  showErrorToast,
  showToast,
  SwitchRow,
  Text,
} from '@/ui';
import { useRotateUssdToken, useUpdateUssdSettings, useUssdSettings } from '../api';
import { RotationSection } from '../components/RotationSection';
import { UrlRow } from '../components/UrlRow';

const menuOptions = [
  { name: 'balance', icon: 'numeric-1' },
  { name: 'nextDue', icon: 'numeric-2' },
  { name: 'statement', icon: 'numeric-3' },
] as const;

export function UssdSettingsScreen() {
  const { t } = useTranslation();
  const query = useUssdSettings();
  return (
    <Screen title={t('paybill.ussd.title')}>
      <ScrollBody>
        <QueryView query={query}>{data => <UssdSettingsBody settings={data} />}</QueryView>
      </ScrollBody>
    </Screen>
  );
}

function UssdSettingsBody({ settings }: { settings: Schemas['UssdSettings'] }) {
  const { t } = useTranslation();
  const update = useUpdateUssdSettings();
  const rotation = useRotateUssdToken();

  function setEnabled(enabled: boolean) {
    update.mutate(
      { body: { enabled } },
      {
        onSuccess: () => showToast(t(enabled ? 'paybill.ussd.turnedOn' : 'paybill.ussd.turnedOff')),
        onError: showErrorToast,
      },
    );
  }

  return (
    <>
      <RowGroup>
        <SwitchRow
          icon="dialpad"
          label={t('paybill.ussd.enabled')}
          description={t('paybill.ussd.enabledHint')}
          value={settings.enabled}
          isDisabled={update.isPending}
          onChange={setEnabled}
        />
      </RowGroup>
      <Section title={t('paybill.ussd.menu')}>
        <RowGroup>
          {menuOptions.map(({ name, icon }) => (
            <MenuRow
              key={name}
              icon={icon}
              tone={settings.enabled ? 'primary' : 'muted'}
              label={t(`paybill.ussd.options.${name}.label`)}
              description={t(`paybill.ussd.options.${name}.hint`)}
            />
          ))}
        </RowGroup>
      </Section>
      <Section title={t('paybill.ussd.provider')}>
        <RowGroup>
          <UrlRow label={t('paybill.ussd.callbackUrl')} url={settings.callbackUrl} />
        </RowGroup>
        <Text variant="secondary" color="muted">
          {t('paybill.ussd.providerHint')}
        </Text>
      </Section>
      <RotationSection keyPrefix="paybill.ussd.rotate" onRotate={() => rotation.mutateAsync({})} />
    </>
  );
}
