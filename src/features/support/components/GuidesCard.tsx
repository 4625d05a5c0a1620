import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { Column, HeadlineCard, Icon, Row, Text, Touchable } from '@/ui';

export function GuidesCard() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Touchable onPress={() => navigation.navigate('Guides')}>
      <HeadlineCard>
        <Row>
          <Icon name="school-outline" size={32} color="onPrimary" />
          <Column isFlexible>
            <Text variant="heading" color="onPrimary">
              {t('support.training.title')}
            </Text>
            <Text variant="secondary" color="onPrimary">
              {t('support.training.description')}
            </Text>
          </Column>
          <Icon name="chevron-right" size={24} color="onPrimary" />
        </Row>
      </HeadlineCard>
    </Touchable>
  );
}
