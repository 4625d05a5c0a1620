// Runs inside the chart's web view. scripts/build-chart-page.mjs bundles it with echarts.
import { BarChart } from 'echarts/charts';
import { GridComponent, TooltipComponent } from 'echarts/components';
import { init, use } from 'echarts/core';
import { SVGRenderer } from 'echarts/renderers';

use([BarChart, GridComponent, TooltipComponent, SVGRenderer]);

const chart = init(document.getElementById('chart'), null, { renderer: 'svg' });

function abbreviateNumber(value) {
  const [divisor, unit] = [
    [1e9, 'B'],
    [1e6, 'M'],
    [1e3, 'k'],
  ].find(([size]) => Math.abs(value) >= size) ?? [1, ''];
  return `${Number((value / divisor).toFixed(1))}${unit}`;
}

function drawChart({ categories, series, colors, isAnimated }) {
  document.body.style.background = colors.surface;
  const axisLabel = { color: colors.muted, fontSize: 11 };
  chart.setOption(
    {
      animation: isAnimated,
      animationDuration: 400,
      textStyle: { fontFamily: 'system-ui, sans-serif' },
      grid: { left: 0, right: 0, top: 8, bottom: 0 },
      // 'richText' draws the tooltip as SVG text, so a label is never parsed as HTML.
      tooltip: {
        trigger: 'axis',
        renderMode: 'richText',
        confine: true,
        axisPointer: { type: 'shadow' },
        formatter: points =>
          [points[0].name, ...points.map(point => `${point.seriesName}: ${point.data.text}`)].join(
            '\n',
          ),
      },
      xAxis: {
        type: 'category',
        data: categories,
        axisLabel: { ...axisLabel, interval: categories.length <= 7 ? 0 : 'auto' },
        axisLine: { lineStyle: { color: colors.border } },
        axisTick: { show: false },
      },
      yAxis: {
        type: 'value',
        splitNumber: 3,
        axisLabel: { ...axisLabel, formatter: abbreviateNumber },
        splitLine: { lineStyle: { color: colors.border, type: 'dashed' } },
      },
      series: series.map(({ name, points }) => ({
        type: 'bar',
        name,
        barMaxWidth: series.length > 1 ? 14 : 32,
        barGap: '20%',
        data: points.map(({ value, text, color }) => ({
          value,
          text,
          itemStyle: { color, borderRadius: [4, 4, 0, 0] },
        })),
      })),
    },
    { notMerge: true },
  );
}

window.addEventListener('message', event => drawChart(JSON.parse(event.data)));
window.addEventListener('resize', () => chart.resize());
