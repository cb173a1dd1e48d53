import {getAirframeName, type Flight} from '@bladetime/core';
import {DateTile} from '@components/atoms/DateTile';
import {Hours} from '@components/atoms/Hours';
import {Column, Row} from '@components/atoms/Stack';
import {Tag} from '@components/atoms/Tag';
import {Text} from '@components/atoms/Text';
import {Touchable} from '@components/atoms/Touchable';
import {useLogbook} from '@hooks/useLogbook';
import {createThemedStyles} from '@theme/theme';
import {spacing} from '@theme/tokens';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {toFlightRowContent} from '../mappers';

interface FlightRowProps {
  flight: Flight;
  onPress(): void;
  /** The screen reader's equivalent of the swipe. */
  onDelete(): void;
}

export function FlightRow({flight, onPress, onDelete}: FlightRowProps) {
  const styles = useStyles();
  const {t} = useTranslation();
  const airframeName = useLogbook(state =>
    getAirframeName(state.airframeNames, flight.airframeId),
  );
  const content = toFlightRowContent(flight, airframeName);
  return (
    <View style={styles.background}>
      <Touchable
        aria-label={content.accessibilityLabel}
        accessibilityActions={[{name: 'delete', label: t('common.delete')}]}
        onAccessibilityAction={({nativeEvent}) => {
          if (nativeEvent.actionName === 'delete') {
            onDelete();
          }
        }}
        onPress={onPress}
        style={styles.row}>
        <DateTile date={flight.date} caption="weekday" />
        <Column isFlexible>
          <Row gap="md" style={styles.summary}>
            <Column isFlexible>
              <Text variant="rowTitle">{content.title}</Text>
              <Text variant="caption" isSecondary>
                {content.detail}
              </Text>
            </Column>
            <Column align="flex-end">
              <Hours tenths={content.tenths} variant="heading" />
              {content.isSimulatorOnly && (
                <Text variant="caption" isSecondary>
                  {t('flights.list.simulator')}
                </Text>
              )}
            </Column>
          </Row>
          {flight.tags.length > 0 && (
            <Row gap="xs" isWrapping>
              {flight.tags.map((tag, index) => (
                // An index key lets a recycled row reuse its views.
                <Tag key={index} label={tag} />
              ))}
            </Row>
          )}
        </Column>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  // Stays opaque over the delete action while the row is pressed.
  background: {backgroundColor: colors.surface},
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  summary: {paddingVertical: spacing.xs},
}));
