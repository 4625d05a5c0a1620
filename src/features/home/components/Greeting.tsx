import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '@/api/currentUser';
import { Column, Text } from '@/ui';

export function Greeting() {
  const { t } = useTranslation();
  const { name, branchName, institution } = useCurrentUser();
  return (
    <Column isFlexible>
      <Text role="heading" variant="title" numberOfLines={2}>
        {t('home.greeting', { name: name.split(' ')[0] })}
      </Text>
      <Text variant="secondary" color="muted" numberOfLines={1}>
        {branchName ? `${institution.name} · ${branchName}` : institution.name}
      </Text>
    </Column>
  );
}
