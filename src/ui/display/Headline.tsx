import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatMoney } from '@/lib/money';
import { addOpacity, createThemedStyles, sizes, spacing } from '@/theme';
import { Icon } from '../primitives/Icon';
import { Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { HeadlineCard } from './Card';

/** A longer value does not fit a small phone at the largest size. */
const MAX_DISPLAY_LENGTH = 15;

interface HeadlineFigure {
  label: string;
  value: string;
  onPress?: () => void;
}

/** An amount of money, or any other figure already formatted. */
type HeadlineValue = { amount: string } | { value: string };

interface HeadlineProps {
  label: string;
  caption?: string;
  onPress?: () => void;
  /** Shown under the value, such as a progress bar. */
  children?: ReactNode;
  figures?: HeadlineFigure[];
}

/** One large value over a line of smaller figures, which wraps instead of cutting one off. */
export function Headline(props: HeadlineProps & HeadlineValue) {
  const { label, caption, onPress, children, figures } = props;
  const value = 'amount' in props ? formatMoney(props.amount) : props.value;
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
        <Text
          isTabular
          numberOfLines={1}
          adjustsFontSizeToFit
          variant={value.length > MAX_DISPLAY_LENGTH ? 'largeTitle' : 'display'}
          color="onPrimary"
        >
          {value}
        </Text>
        {!!caption && (
          <Text variant="secondary" color="onPrimary">
            {caption}
          </Text>
        )}
      </OptionalLink>
      {children}
      {figures && (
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
      )}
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
