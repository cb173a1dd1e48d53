import {Icon} from '@components/atoms/Icon';
import {Row} from '@components/atoms/Stack';
import {Text} from '@components/atoms/Text';
import {Touchable} from '@components/atoms/Touchable';
import {faChevronLeft} from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import {useColors} from '@theme/theme';
import {radius, size, spacing} from '@theme/tokens';
import {useRef, useState} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import type {ChartSegment} from './chartSegment';

const MAX_BAR_HEIGHT = 88;
const MIN_BAR_HEIGHT = 3;
const BAR_WIDTH = 26;
const VALUE_LABEL_WIDTH = 40;

export interface Bar {
  /** The bar's text equivalent, unique within the chart. */
  accessibilityLabel: string;
  valueLabel: string;
  /** Every bar of a chart must have the same number of lines. */
  axisLabel: string;
  /** Bottom first. */
  segments: readonly ChartSegment[];
  onPress(): void;
}

function sumSegments({segments}: Bar): number {
  return segments.reduce((sum, segment) => sum + segment.value, 0);
}

/** Fits a whole number of columns, because a clipped 221.8 would read as 21.8. */
function computeColumnWidth(viewportWidth: number, fontScale: number): number {
  const minWidth = Math.max(size.touchTarget, VALUE_LABEL_WIDTH * fontScale);
  const columnCount = Math.floor(viewportWidth / minWidth);
  return columnCount > 0 ? viewportWidth / columnCount : minWidth;
}

interface StackedBarChartProps {
  bars: readonly Bar[];
  /** Shown under the chart when it scrolls. */
  overflowHint: string;
}

/** Bars that do not fit scroll sideways, starting at the last one. */
export function StackedBarChart({bars, overflowHint}: StackedBarChartProps) {
  const scrollRef = useRef<ScrollView>(null);
  const [viewportWidth, setViewportWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const {fontScale} = useWindowDimensions();
  const maxValue = Math.max(1, ...bars.map(sumSegments));
  return (
    <>
      <ScrollView
        ref={scrollRef}
        horizontal
        style={styles.scroll}
        contentContainerStyle={styles.content}
        onLayout={event => setViewportWidth(event.nativeEvent.layout.width)}
        onContentSizeChange={width => {
          setContentWidth(width);
          scrollRef.current?.scrollToEnd({animated: false});
        }}>
        {bars.map(bar => (
          <BarColumn
            key={bar.accessibilityLabel}
            bar={bar}
            maxValue={maxValue}
            minWidth={computeColumnWidth(viewportWidth, fontScale)}
          />
        ))}
      </ScrollView>
      {viewportWidth > 0 && contentWidth - viewportWidth > spacing.xs && (
        <Row gap="xs">
          <Icon icon={faChevronLeft} color="textSecondary" size={10} />
          <Text variant="footnote" isSecondary>
            {overflowHint}
          </Text>
        </Row>
      )}
    </>
  );
}

interface BarColumnProps {
  bar: Bar;
  maxValue: number;
  minWidth: number;
}

function BarColumn({bar, maxValue, minWidth}: BarColumnProps) {
  const colors = useColors();
  const height = (sumSegments(bar) / maxValue) * MAX_BAR_HEIGHT;
  return (
    <Touchable
      aria-label={bar.accessibilityLabel}
      onPress={bar.onPress}
      style={[styles.column, {minWidth}]}>
      <Text variant="captionBold">{bar.valueLabel}</Text>
      <View
        style={[styles.bar, {height, backgroundColor: colors.surfaceVariant}]}>
        {bar.segments.map(({value, color}) => (
          <View
            key={color}
            style={{flexGrow: value, backgroundColor: colors[color]}}
          />
        ))}
      </View>
      <Text variant="caption" isSecondary isCentered>
        {bar.axisLabel}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Uses part of the card's padding, so that six bars fit the narrowest phone.
  scroll: {marginHorizontal: -spacing.sm},
  content: {flexGrow: 1},
  column: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    padding: spacing.xs,
  },
  bar: {
    width: BAR_WIDTH,
    minHeight: MIN_BAR_HEIGHT,
    flexDirection: 'column-reverse',
    borderRadius: radius.tag,
    overflow: 'hidden',
  },
});
