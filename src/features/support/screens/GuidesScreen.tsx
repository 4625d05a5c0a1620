import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '@/api/currentUser';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { MenuRow, RowGroup, Screen, ScrollBody, Section } from '@/ui';
import { guides, guideTopics, listGuideIds } from '../guides';

export function GuidesScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { permissions } = useCurrentUser();
  const sections = guideTopics
    .map(topic => ({ topic, guideIds: listGuideIds(topic, permissions) }))
    .filter(section => section.guideIds.length > 0);
  return (
    <Screen title={t('support.training.title')}>
      <ScrollBody isRefreshable={false}>
        {sections.map(({ topic, guideIds }) => (
          <Section key={topic} title={t(`support.training.topics.${topic}`)}>
            <RowGroup>
              {guideIds.map(guideId => (
                <MenuRow
                  key={guideId}
                  icon={guides[guideId].icon}
                  label={t(`support.guides.${guideId}.title`)}
                  description={t(`support.guides.${guideId}.summary`)}
                  onPress={() => navigation.navigate('Guide', { guideId })}
                />
              ))}
            </RowGroup>
          </Section>
        ))}
      </ScrollBody>
    </Screen>
  );
}
