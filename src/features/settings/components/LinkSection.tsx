import { CommonActions } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '@/api/currentUser';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { Tone } from '@/theme';
import { MenuRow, RowGroup, Section } from '@/ui';
import { filterLinks, type Link } from '../links';

interface LinkSectionProps {
  title: string;
  links: Link[];
  tone?: Tone;
  counts?: Partial<Record<Link['route'], number>>;
}

export function LinkSection({ title, links, tone, counts }: LinkSectionProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const visibleLinks = filterLinks(links, useCurrentUser());
  if (visibleLinks.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      <RowGroup>
        {visibleLinks.map(({ route, icon }) => (
          <MenuRow
            key={route}
            icon={icon}
            tone={tone}
            label={t(`settings.links.${route}`)}
            count={counts?.[route]}
            onPress={() => navigation.dispatch(CommonActions.navigate(route))}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
