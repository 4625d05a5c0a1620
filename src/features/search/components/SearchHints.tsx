import { useTranslation } from 'react-i18next';
import { MenuRow, RowGroup, ScrollBody, Section } from '@/ui';
import { useResultKinds } from '../kinds';

const iconsByKind = {
  clients: 'account-outline',
  loans: 'hand-coin-outline',
  payments: 'receipt-text-outline',
} as const;

export function SearchHints() {
  const { t } = useTranslation();
  const kinds = useResultKinds();
  return (
    <ScrollBody isRefreshable={false}>
      <Section title={t('search.hintsTitle')}>
        <RowGroup>
          {kinds.map(kind => (
            <MenuRow
              key={kind}
              icon={iconsByKind[kind]}
              label={t(`search.kinds.${kind}`)}
              description={t(`search.hints.${kind}`)}
            />
          ))}
        </RowGroup>
      </Section>
    </ScrollBody>
  );
}
