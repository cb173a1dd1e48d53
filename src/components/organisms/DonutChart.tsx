import {useColors} from '@theme/theme';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
// The package's root also loads its bar chart, which requires a gradient library.
import {PieChart} from 'react-native-gifted-charts/dist/PieChart';
import type {ChartSegment} from './chartSegment';

const RADIUS = 62;
const INNER_RADIUS = 44;
const SEGMENT_GAP = 2;
const EMPTY_SEGMENT: ChartSegment = {value: 1, color: 'surfaceVariant'};

interface DonutChartProps {
  /** Read by screen readers in place of the chart. */
  label: string;
  segments: readonly ChartSegment[];
  /** Drawn in the center. */
  children: ReactNode;
}

/** A donut on a card. */
export function DonutChart({label, segments, children}: DonutChartProps) {
  const colors = useColors();
  const visibleSegments = segments.filter(segment => segment.value > 0);
  const data = (
    visibleSegments.length > 0 ? visibleSegments : [EMPTY_SEGMENT]
  ).map(({value, color}) => ({value, color: colors[color]}));
  return (
    <View accessible role="img" aria-label={label} style={styles.chart}>
      <PieChart
        donut
        data={data}
        radius={RADIUS}
        innerRadius={INNER_RADIUS}
        innerCircleColor={colors.surface}
        strokeColor={colors.surface}
        strokeWidth={data.length > 1 ? SEGMENT_GAP : 0}
      />
      <View style={styles.center}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {alignSelf: 'center', pointerEvents: 'none'},
  center: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
