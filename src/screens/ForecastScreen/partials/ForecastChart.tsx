import {formatDate, type Forecast} from '@bladetime/core';
import {Text} from '@components/atoms/Text';
import {createThemedStyles, useColors} from '@theme/theme';
import {radius, size, spacing} from '@theme/tokens';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {mapForecastChart} from '../mappers';

const MARKER_SIZE = 16;
const CURSOR_WIDTH = 3;

function toPercentage(fraction: number): `${number}%` {
  return `${fraction * 100}%`;
}

/** A time axis with a marker per due date. The days without flying are highlighted. */
export function ForecastChart({forecast}: {forecast: Forecast}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const {resumeFraction, markers, months} = mapForecastChart(forecast);
  const resumePosition = toPercentage(resumeFraction);
  return (
    <View
      accessible
      role="img"
      aria-label={t('planning.forecast.chart', {
        date: formatDate(forecast.endDate),
      })}>
      <View style={styles.plot}>
        <View style={styles.track}>
          <View style={[styles.absence, {width: resumePosition}]} />
        </View>
        <View style={[styles.cursor, {left: resumePosition}]} />
        {markers.map(({date, fraction, tone}) => (
          <View
            key={date}
            style={[
              styles.marker,
              {
                left: toPercentage(fraction),
                backgroundColor: colors[`${tone}Bar`],
              },
            ]}
          />
        ))}
      </View>
      <View style={styles.axis}>
        {months.map(({label, fraction}) => (
          <View
            key={fraction}
            style={[styles.month, {left: toPercentage(fraction)}]}>
            <Text variant="micro" isSecondary maxFontSizeMultiplier={1.3}>
              {label}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  plot: {height: MARKER_SIZE + spacing.md, justifyContent: 'center'},
  track: {
    height: size.bar,
    borderRadius: radius.pill,
    overflow: 'hidden',
    backgroundColor: colors.primaryContainerInset,
  },
  absence: {
    height: size.bar,
    backgroundColor: colors.onPrimaryContainerVariant,
  },
  cursor: {
    position: 'absolute',
    width: CURSOR_WIDTH,
    height: '100%',
    marginLeft: -CURSOR_WIDTH / 2,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.primaryContainer,
  },
  axis: {height: spacing.lg, marginTop: spacing.xs},
  month: {
    position: 'absolute',
    paddingLeft: spacing.xs,
    borderLeftWidth: 1,
    borderLeftColor: colors.onPrimaryContainerVariant,
  },
}));
