import { Children, Fragment, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles, radii, spacing } from '@/theme';
import { BrandGradient } from '../primitives/Gradient';
import { Touchable } from '../primitives/Touchable';

interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  /** A flat gray card, for a summary inside a form or sheet. */
  isInset?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, isInset, style }: CardProps) {
  const styles = useStyles();
  const cardStyle = [styles.padded, isInset ? styles.inset : styles.raised, style];
  return onPress ? (
    <Touchable onPress={() => onPress()} style={cardStyle}>
      {children}
    </Touchable>
  ) : (
    <View style={cardStyle}>{children}</View>
  );
}

/** The gradient card for a screen's one main figure. Its text uses the color `onPrimary`. */
export function HeadlineCard({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.headlineShadow}>
      <View style={styles.headline}>
        <BrandGradient />
        {children}
      </View>
    </View>
  );
}

/** A card of rows with a divider between each child. */
export function RowGroup({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.raised}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  padded: { padding: spacing.lg, gap: spacing.md },
  raised: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  inset: { borderRadius: radii.card, backgroundColor: colors.inset, gap: spacing.sm },
  headlineShadow: { borderRadius: radii.headline, boxShadow: shadows.floating },
  headline: {
    padding: 20,
    gap: spacing.lg,
    borderRadius: radii.headline,
    backgroundColor: colors.primary,
    overflow: 'hidden',
  },
  divider: { height: 1, backgroundColor: colors.border },
}));
