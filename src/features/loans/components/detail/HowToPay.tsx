import { useTranslation } from 'react-i18next';
import { useCurrentUser, usePermission } from '@/api/currentUser';
import type { Schemas } from '@/api/types';
import { useDevice } from '@/device/DeviceContext';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { Card, Column, Notice, Row, Section, showErrorToast, Text } from '@/ui';

export function HowToPay({ loan }: { loan: Schemas['LoanDetail'] }) {
  const { paybill, accountNo } = loan;
  const { t } = useTranslation();
  const device = useDevice();
  const navigation = useAppNavigation();
  const institution = useCurrentUser().institution.name;
  const canSetPaybill = usePermission('administer');

  if (!paybill) {
    const setUp = {
      label: t('loans.overview.setUpPaybill'),
      onPress: () => navigation.navigate('PaybillSettings'),
    };
    return (
      <Notice message={t('loans.overview.noPaybill')} action={canSetPaybill ? setUp : undefined} />
    );
  }

  function shareInstructions() {
    const text = t('loans.overview.paymentInstructions', { institution, paybill, accountNo });
    device.shareText(text).catch(showErrorToast);
  }

  return (
    <Section
      title={t('loans.overview.howToPay')}
      action={{ label: t('common.share'), onPress: shareInstructions }}
    >
      <Card>
        <Row align="flex-start">
          <PaymentDetail label={t('loans.overview.paybill')} value={paybill} />
          <PaymentDetail label={t('loans.overview.accountNo')} value={accountNo} />
        </Row>
      </Card>
    </Section>
  );
}

function PaymentDetail({ label, value }: { label: string; value: string }) {
  return (
    <Column isFlexible>
      <Text variant="secondary" color="muted">
        {label}
      </Text>
      <Text selectable isTabular variant="title" color="primary">
        {value}
      </Text>
    </Column>
  );
}
