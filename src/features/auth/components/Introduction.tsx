import { Column, IconTile, Text, type IconName } from '@/ui';

interface IntroductionProps {
  icon: IconName;
  title: string;
  message: string;
}

export function Introduction({ icon, title, message }: IntroductionProps) {
  return (
    <Column gap="md">
      <IconTile name={icon} size={52} />
      <Column gap="xs">
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text color="muted">{message}</Text>
      </Column>
    </Column>
  );
}
