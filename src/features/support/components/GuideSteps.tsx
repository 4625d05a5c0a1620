import { View } from 'react-native';
import { createThemedStyles, radii, spacing } from '@/theme';
import { Column, Row, Text } from '@/ui';

const MARKER_SIZE = 28;

/** In a step, text between asterisks is a label on the described screen, and is shown in bold. */
export function GuideSteps({ steps }: { steps: readonly string[] }) {
  const styles = useStyles();
  return (
    <Column>
      {steps.map((step, stepIndex) => {
        const isLast = stepIndex === steps.length - 1;
        return (
          <Row key={step} align="stretch">
            <Column align="center">
              <View style={styles.marker}>
                <Text variant="secondary" weight="bold" color="primary" allowFontScaling={false}>
                  {stepIndex + 1}
                </Text>
              </View>
              {!isLast && <View style={styles.connector} />}
            </Column>
            <Text style={[styles.text, !isLast && styles.spaced]}>
              {step.split('*').map((part, partIndex) => (
                <Text key={partIndex} weight={partIndex % 2 === 1 ? 'bold' : 'regular'}>
                  {part}
                </Text>
              ))}
            </Text>
          </Row>
        );
      })}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors, tints }) => ({
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: tints.primary,
  },
  connector: { flex: 1, width: 2, marginVertical: spacing.xs, backgroundColor: colors.border },
  text: { flex: 1, paddingTop: spacing.xs },
  spaced: { paddingBottom: spacing.xl },
}));
