import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '@/theme';
import { IconButton, type IconButtonProps } from '../controls/IconButton';
import { Column, Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { useIsTabScreen } from './insets';

export interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  headerAction?: IconButtonProps;
  /** Replaces the title, such as with the logo or a search box. */
  headerContent?: ReactNode;
  /** For a header over the brand gradient. */
  isOnGradient?: boolean;
}

export function ScreenHeader(props: ScreenHeaderProps) {
  const { title, subtitle, headerAction, headerContent, isOnGradient } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTab = useIsTabScreen();
  const align = isTab ? 'left' : 'center';
  return (
    <Row gap="sm" style={[styles.header, isTab && styles.tabHeader]}>
      {!isTab && (
        <IconButton icon="chevron-left" label={t('common.back')} onPress={navigation.goBack} />
      )}
      <Column isFlexible>
        {headerContent ?? (
          <Text
            role="heading"
            variant={isTab ? 'largeTitle' : 'subheading'}
            color={isOnGradient ? 'onPrimary' : 'text'}
            align={align}
            numberOfLines={2}
          >
            {title}
          </Text>
        )}
        {!!subtitle && (
          <Text variant="secondary" color="muted" align={align} numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </Column>
      {headerAction && <IconButton {...headerAction} />}
      {!headerAction && !isTab && !headerContent && <View style={styles.spacer} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 64, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  tabHeader: { paddingLeft: spacing.lg },
  spacer: { width: sizes.touchTarget },
});
