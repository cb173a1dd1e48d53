import {
  BASE_CONDITIONS,
  getTotalTenths,
  type DurationTenths,
  type TimeCategory,
} from '@bladetime/core';
import {Card} from '@components/atoms/Card';
import {Divider} from '@components/atoms/Divider';
import {Hours} from '@components/atoms/Hours';
import {Column, Row} from '@components/atoms/Stack';
import {Text} from '@components/atoms/Text';
import {Touchable} from '@components/atoms/Touchable';
import {DonutChart} from '@components/organisms/DonutChart';
import {useColors} from '@theme/theme';
import {size, spacing} from '@theme/tokens';
import {useHasLargeText} from '@theme/useHasLargeText';
import {useIsCompact} from '@theme/useIsCompact';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  CONDITION_COLORS,
  formatHoursLabel,
  mapConditionSegments,
} from '../mappers';

const UNCHARTED_CATEGORIES = [
  'hood',
  'actualInstrument',
  'combat',
  'simulator',
] as const;
/** From 1,000.0 hours, the total needs smaller type to fit inside the donut. */
const MIN_LONG_TOTAL_TENTHS = 10_000;
const MAX_CENTER_FONT_SCALE = 1.15;

interface CategoryCardProps {
  duration: DurationTenths;
  onSelect(category: TimeCategory): void;
}

export function CategoryCard({duration, onSelect}: CategoryCardProps) {
  const {t} = useTranslation();
  const colors = useColors();
  const isCompact = useIsCompact();
  const hasLargeText = useHasLargeText();
  const totalTenths = getTotalTenths(duration);
  const hasLongTotal = totalTenths >= MIN_LONG_TOTAL_TENTHS;
  const isStacked = hasLargeText || (isCompact && hasLongTotal);
  const ChartLayout = isStacked ? Column : Row;
  const legendKey = isCompact ? 'categoryShort' : 'category';
  const getTouchableProps = (category: TimeCategory) => ({
    'aria-label': formatHoursLabel(
      t(`common.category.${category}`),
      duration[category],
    ),
    onPress: () => onSelect(category),
  });

  return (
    <Card style={!isStacked && styles.regularCard}>
      <ChartLayout gap={isCompact ? 'md' : 'xl'}>
        <DonutChart
          label={formatHoursLabel(t('common.category.total'), totalTenths)}
          segments={mapConditionSegments(duration)}>
          <Hours
            tenths={totalTenths}
            variant={hasLongTotal ? 'subheading' : 'figure'}
            maxFontSizeMultiplier={MAX_CENTER_FONT_SCALE}
          />
          <Text
            variant="caption"
            isSecondary
            maxFontSizeMultiplier={MAX_CENTER_FONT_SCALE}>
            {t('reports.hours')}
          </Text>
        </DonutChart>
        <Column isFlexible={!isStacked}>
          {BASE_CONDITIONS.map(condition => (
            <Touchable
              key={condition}
              style={styles.legendRow}
              {...getTouchableProps(condition)}>
              <View
                style={[
                  styles.swatch,
                  {backgroundColor: colors[CONDITION_COLORS[condition]]},
                ]}
              />
              <Text style={styles.legendLabel}>
                {t(`common.${legendKey}.${condition}`)}
              </Text>
              <Hours tenths={duration[condition]} />
            </Touchable>
          ))}
        </Column>
      </ChartLayout>
      <Divider />
      <Row gap="sm" isWrapping>
        {UNCHARTED_CATEGORIES.map(category => (
          <Touchable
            key={category}
            style={styles.stat}
            {...getTouchableProps(category)}>
            <Text variant="caption" isSecondary>
              {t(`common.categoryShort.${category}`)}
            </Text>
            <Hours tenths={duration[category]} />
          </Touchable>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The legend's touch targets already provide space above and below it.
  regularCard: {paddingTop: spacing.sm, gap: spacing.sm},
  legendRow: {
    minHeight: size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  legendLabel: {flex: 1},
  swatch: {width: spacing.md, height: spacing.md, borderRadius: spacing.xs},
  stat: {
    flexGrow: 1,
    minHeight: size.touchTarget,
    minWidth: size.touchTarget,
    justifyContent: 'flex-end',
  },
});
