import type {CalendarDate} from '@bladetime/core';
import {Row} from '@components/atoms/Stack';
import {Text} from '@components/atoms/Text';
import {createThemedStyles, useColors} from '@theme/theme';
import {radius, size, spacing} from '@theme/tokens';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {formatRangeBounds} from '../mappers';
import type {TimelineView} from '../timelineMappers';

const MARKER_SIZE = 18;

interface TimelineProps {
  timeline: TimelineView;
  today: CalendarDate;
}

/** Positions `children` from the start (`fraction` 0) to the end (1) of a row, never outside it. */
function OffsetRow({
  fraction,
  children,
}: {
  fraction: number;
  children: ReactNode;
}) {
  return (
    <Row>
      <View style={{flexGrow: fraction}} />
      {children}
      <View style={{flexGrow: 1 - fraction}} />
    </Row>
  );
}

/** The green, amber and red days of a rolling rule, with a marker on today. */
export function Timeline({timeline, today}: TimelineProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const {segments, todayFraction, range} = timeline;
  const {start, end} = formatRangeBounds(range, today);
  return (
    <View
      accessible
      role="img"
      aria-label={t('currency.detail.timeline', {start, end})}>
      <OffsetRow fraction={todayFraction}>
        <Text variant="footnote" maxFontSizeMultiplier={1.4}>
          {t('currency.detail.today')}
        </Text>
      </OffsetRow>
      <View style={styles.plot}>
        <Row style={styles.track}>
          {segments.map(({status, dayCount}) => (
            <View
              key={status}
              style={[
                styles.segment,
                status === 'red' && styles.lapsedSegment,
                {flexGrow: dayCount, backgroundColor: colors[`${status}Bar`]},
              ]}
            />
          ))}
        </Row>
        <OffsetRow fraction={todayFraction}>
          <View style={styles.marker} />
        </OffsetRow>
      </View>
      <Row justify="space-between" isWrapping>
        <Text variant="caption" isSecondary>
          {start}
        </Text>
        <Text variant="caption" isSecondary>
          {end}
        </Text>
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  plot: {marginTop: spacing.xs},
  track: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: (MARKER_SIZE - size.bar) / 2,
    gap: spacing.xs - 1,
  },
  segment: {height: size.bar, borderRadius: radius.pill},
  // Wider than the marker, which would hide a lapse of a few days.
  lapsedSegment: {minWidth: MARKER_SIZE + size.bar},
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.primaryContainer,
    backgroundColor: colors.onPrimaryContainer,
  },
}));
