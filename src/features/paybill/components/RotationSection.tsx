import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet, MenuRow, RowGroup, Section, showToast } from '@/ui';

interface RotationSectionProps {
  keyPrefix: 'paybill.rotate' | 'paybill.ussd.rotate';
  onRotate: () => Promise<unknown>;
}

/** Replaces the secret in a callback URL, after saying what stops working. */
export function RotationSection({ keyPrefix, onRotate }: RotationSectionProps) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Section title={t('paybill.security')}>
      <RowGroup>
        <MenuRow
          icon="key-change"
          tone="danger"
          label={t(`${keyPrefix}.label`)}
          description={t(`${keyPrefix}.hint`)}
          onPress={() => setIsConfirming(true)}
        />
      </RowGroup>
      {isConfirming && (
        <ConfirmationSheet
          isDestructive
          title={t(`${keyPrefix}.title`)}
          message={t(`${keyPrefix}.message`)}
          confirmLabel={t(`${keyPrefix}.confirm`)}
          onConfirm={() => onRotate().then(() => showToast(t(`${keyPrefix}.done`)))}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Section>
  );
}
