import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useDevice } from '@/device/DeviceContext';
import { formatMoney } from '@/lib/money';
import { addOpacity, radii, useTheme, type ColorName } from '@/theme';
import { Column, Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import page from './page.generated.json';

export interface ChartSeries {
  name: string;
  /** One amount for each category. */
  amounts: string[];
  color: ColorName;
  /** Replaces `color`, with one color for each category. */
  barColors?: ColorName[];
  /** For the series that the other is compared against. */
  isFaint?: boolean;
}

interface BarChartProps {
  /** Read by screen readers, followed by every value. */
  title: string;
  categories: string[];
  series: ChartSeries[];
}

/** Amounts by category, drawn by echarts in a web view that has no network access. */
export function BarChart({ title, categories, series }: BarChartProps) {
  const { HtmlView } = useDevice();
  const { colors } = useTheme();
  const isAnimated = !useReducedMotion();

  const getColor = (item: ChartSeries, index = 0) =>
    addOpacity(colors[item.barColors?.[index] ?? item.color], item.isFaint ? 0.3 : 1);
  const drawnSeries = series.map(item => ({
    name: item.name,
    points: item.amounts.map((amount, index) => ({
      value: Number(amount),
      text: formatMoney(amount),
      color: getColor(item, index),
    })),
  }));
  const descriptions = drawnSeries.flatMap(({ name, points }) =>
    points.map((point, index) => `${name}, ${categories[index]}: ${point.text}`),
  );

  return (
    <Column gap="md">
      <View
        accessible
        role="img"
        aria-label={[title, ...descriptions].join('. ')}
        style={styles.plot}
      >
        <HtmlView
          html={page.html}
          label={title}
          message={JSON.stringify({ categories, series: drawnSeries, colors, isAnimated })}
        />
      </View>
      {series.length > 1 && (
        <Row wraps gap="lg" justify="center">
          {series.map(item => (
            <Row key={item.name} gap="xs">
              <View style={[styles.swatch, { backgroundColor: getColor(item) }]} />
              <Text variant="caption" color="muted">
                {item.name}
              </Text>
            </Row>
          ))}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  plot: { height: 168 },
  swatch: { width: 8, height: 8, borderRadius: radii.pill },
});
