import type {CalendarDate} from '@bladetime/core';
import {Column, Row} from '@components/atoms/Stack';
import {Text} from '@components/atoms/Text';
import {formatCompactDate} from '@screens/shared/dateMappers';
import {createThemedStyles, useColors} from '@theme/theme';
import {radius, size, spacing} from '@theme/tokens';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {TimelineView} from '../timelineMappers';

const MARKER_SIZE = 18;
const MARKER_LABEL_WIDTH = 56;

interface TimelineProps {
  timeline: TimelineView;
  today: CalendarDate;
}

/** The green, amber and red days of a rolling rule, with a marker on today. */
export function Timeline({timeline, today}: TimelineProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const {segments, todayFraction} = timeline;
  const start = formatCompactDate(timeline.startDate, today);
  const end = formatCompactDate(timeline.endDate, today);
  return (
    <View
      accessible
      role="img"
      aria-label={t('currency.detail.timeline', {start, end})}>
      <Row>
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
        <View style={{flexGrow: todayFraction}} />
        <Column align="center" gap="xs" style={styles.marker}>
          <Text
            variant="footnote"
            isCentered
            maxFontSizeMultiplier={1.4}
            style={styles.markerLabel}>
            {t('currency.detail.today')}
          </Text>
          <View style={styles.markerDot} />
        </Column>
        <View style={{flexGrow: 1 - todayFraction}} />
      </Row>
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
  marker: {width: MARKER_SIZE},
  markerLabel: {minWidth: MARKER_LABEL_WIDTH},
  markerDot: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.primaryContainer,
    backgroundColor: colors.onPrimaryContainer,
  },
}));
