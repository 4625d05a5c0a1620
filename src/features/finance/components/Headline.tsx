import type { ReactNode } from 'react';
import { View } from 'react-native';
import { addOpacity, createThemedStyles, sizes, spacing } from '@/theme';
import { HeadlineCard, Icon, Money, Row, Text, Touchable } from '@/ui';

interface HeadlineFigure {
  label: string;
  value: string;
  onPress?: () => void;
}

interface HeadlineProps {
  label: string;
  amount: string;
  caption?: string;
  onPress?: () => void;
  /** Shown under the amount, such as a progress bar. */
  children?: ReactNode;
  figures: HeadlineFigure[];
}

/** One large amount over a line of smaller figures, which wraps instead of cutting one off. */
export function Headline({ label, amount, caption, onPress, children, figures }: HeadlineProps) {
  const styles = useStyles();
  return (
    <HeadlineCard>
      <OptionalLink onPress={onPress}>
        <Row gap="xs">
          <Text weight="medium" color="onPrimary">
            {label}
          </Text>
          {onPress && <Icon name="chevron-right" size={16} color="onPrimary" />}
        </Row>
        <Money
          amount={amount}
          variant="display"
          color="onPrimary"
          numberOfLines={1}
          adjustsFontSizeToFit
        />
        {!!caption && (
          <Text variant="secondary" color="onPrimary">
            {caption}
          </Text>
        )}
      </OptionalLink>
      {children}
      <Row wraps align="flex-start" justify="space-between" style={styles.figures}>
        {figures.map(figure => (
          <OptionalLink key={figure.label} onPress={figure.onPress}>
            <Text variant="caption" color="onPrimary">
              {figure.label}
            </Text>
            <Text isTabular variant="subheading" color="onPrimary">
              {figure.value}
            </Text>
          </OptionalLink>
        ))}
      </Row>
    </HeadlineCard>
  );
}

function OptionalLink({ onPress, children }: { onPress?: () => void; children: ReactNode }) {
  const styles = useStyles();
  return onPress ? (
    <Touchable hitSlop={spacing.xs} onPress={() => onPress()} style={styles.link}>
      {children}
    </Touchable>
  ) : (
    <View style={styles.link}>{children}</View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  link: { minWidth: sizes.touchTarget, gap: 2 },
  figures: {
    paddingTop: spacing.md + 2,
    borderTopWidth: 1,
    borderTopColor: addOpacity(colors.onPrimary, 0.2),
  },
}));
