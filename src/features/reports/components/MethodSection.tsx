import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { RowGroup, Section } from '@/ui';
import { ShareRow } from './ShareRow';

interface MethodSectionProps {
  subtotals: Schemas['MethodSubtotal'][];
  formatCountLabel: (count: number) => string;
}

export function MethodSection({ subtotals, formatCountLabel }: MethodSectionProps) {
  const { t } = useTranslation();
  return (
    <Section title={t('reports.byMethod')}>
      <RowGroup>
        {subtotals.map(subtotal => (
          <ShareRow
            key={subtotal.method}
            label={t(`cashAccounts.${subtotal.method}`)}
            countLabel={formatCountLabel(subtotal.count)}
            subtotal={subtotal}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
