import {Text} from '@components/atoms/Text';
import {Touchable} from '@components/atoms/Touchable';
import {useColors} from '@theme/theme';
import {radius, size, spacing} from '@theme/tokens';
import {useRef} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import type {ChartSegment} from './chartSegment';

const MAX_BAR_HEIGHT = 88;
const MIN_BAR_HEIGHT = 3;
const BAR_WIDTH = 26;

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

/** Bars that do not fit scroll sideways, starting at the last one. */
export function StackedBarChart({bars}: {bars: readonly Bar[]}) {
  const colors = useColors();
  const scrollRef = useRef<ScrollView>(null);
  const maxValue = Math.max(1, ...bars.map(sumSegments));
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      persistentScrollbar
      style={styles.scroll}
      contentContainerStyle={styles.content}
      onContentSizeChange={() =>
        scrollRef.current?.scrollToEnd({animated: false})
      }>
      {bars.map(bar => (
        <Touchable
          key={bar.accessibilityLabel}
          aria-label={bar.accessibilityLabel}
          onPress={bar.onPress}
          style={styles.column}>
          <Text variant="captionBold">{bar.valueLabel}</Text>
          <View
            style={[
              styles.bar,
              {
                height: (sumSegments(bar) / maxValue) * MAX_BAR_HEIGHT,
                backgroundColor: colors.surfaceVariant,
              },
            ]}>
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
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Uses part of the card's padding, so that six bars fit the narrowest phone.
  scroll: {marginHorizontal: -spacing.sm},
  content: {flexGrow: 1},
  column: {
    flexGrow: 1,
    minWidth: size.touchTarget,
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
