import { useTranslation } from 'react-i18next';
import type { RouteProps } from '@/navigation/types';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import {
  Button,
  Card,
  Column,
  FloatingActions,
  IconTile,
  Notice,
  Row,
  Screen,
  ScrollBody,
  Text,
} from '@/ui';
import { GuideSteps } from '../components/GuideSteps';
import { guides } from '../guides';

export function GuideScreen({ route }: RouteProps<'Guide'>) {
  const { guideId } = route.params;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const guide = guides[guideId];
  const text = t(`support.guides.${guideId}`, { returnObjects: true });
  return (
    <Screen title={t('support.training.guide')}>
      <ScrollBody isRefreshable={false}>
        <Row>
          <IconTile name={guide.icon} size={56} />
          <Column isFlexible>
            <Text role="heading" variant="title">
              {text.title}
            </Text>
            <Text color="muted">{text.summary}</Text>
          </Column>
        </Row>
        <Card>
          <GuideSteps steps={text.steps} />
        </Card>
        <Notice title={t('support.training.tip')} message={text.tip} />
      </ScrollBody>
      <FloatingActions>
        <Button
          icon="arrow-right"
          label={text.action}
          onPress={() => navigation.navigate(guide.route)}
        />
      </FloatingActions>
    </Screen>
  );
}
