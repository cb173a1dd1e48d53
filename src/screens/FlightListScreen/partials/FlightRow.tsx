import {getAirframeName, type Flight} from '@bladetime/core';
import {Hours} from '@components/atoms/Hours';
import {Touchable} from '@components/atoms/Touchable';
import {DatedRow} from '@components/molecules/DatedRow';
import {useLogbook} from '@hooks/useLogbook';
import {createThemedStyles} from '@theme/theme';
import {spacing} from '@theme/tokens';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {mapFlightRow} from '../mappers';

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
  const content = mapFlightRow(flight, airframeName);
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
        <DatedRow
          date={flight.date}
          dateCaption="weekday"
          title={content.title}
          subtitle={content.detail}
          amount={<Hours tenths={content.tenths} variant="heading" />}
          amountCaption={
            content.isSimulatorOnly ? t('flights.list.simulator') : undefined
          }
          tags={flight.tags}
        />
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  // Stays opaque over the delete action while the row is pressed.
  background: {backgroundColor: colors.surface},
  row: {paddingHorizontal: spacing.lg},
}));
