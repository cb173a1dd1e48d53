import type {Flight} from '@bladetime/core';
import {Icon} from '@components/atoms/Icon';
import {Text} from '@components/atoms/Text';
import {Touchable} from '@components/atoms/Touchable';
import {faTrash} from '@fortawesome/free-solid-svg-icons/faTrash';
import {useStackNavigation} from '@navigation/navigationHooks';
import {useRecyclingState} from '@shopify/flash-list';
import {createThemedStyles} from '@theme/theme';
import {size, spacing} from '@theme/tokens';
import {memo, useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import {FlightRow} from './FlightRow';

interface SwipeableFlightRowProps {
  flight: Flight;
  onDelete(flight: Flight): void;
}

export const SwipeableFlightRow = memo(function SwipeableFlightRowView({
  flight,
  onDelete,
}: SwipeableFlightRowProps) {
  const styles = useStyles();
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useRecyclingState(false, [flight.id]);

  // FlashList reuses an open row for another flight.
  useEffect(() => {
    swipeableRef.current?.reset();
  }, [flight.id]);

  function requestDeletion() {
    swipeableRef.current?.close();
    onDelete(flight);
  }

  function openEditor() {
    // The touch that ends a swipe must not open the flight.
    if (!isSwiped) {
      navigation.navigate('FlightEditor', {flightId: flight.id});
    }
  }

  const renderDeleteAction = () => (
    <View style={styles.action}>
      {isSwiped && (
        <Touchable onPress={requestDeletion} style={styles.deleteButton}>
          <Icon icon={faTrash} color="onDanger" />
          <Text
            variant="captionBold"
            color="onDanger"
            maxFontSizeMultiplier={1.5}>
            {t('common.delete')}
          </Text>
        </Touchable>
      )}
    </View>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderDeleteAction}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}>
      <FlightRow
        flight={flight}
        onPress={openEditor}
        onDelete={requestDeletion}
      />
    </Swipeable>
  );
});

const useStyles = createThemedStyles(colors => ({
  action: {width: 2 * size.touchTarget},
  deleteButton: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    backgroundColor: colors.danger,
  },
}));
