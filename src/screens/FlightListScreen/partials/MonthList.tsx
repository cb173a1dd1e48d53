import {formatDate, type Flight, type FlightMonth} from '@bladetime/core';
import {ListCardSlice} from '@components/molecules/ListCardSlice';
import {SectionHeader} from '@components/molecules/SectionHeader';
import {ScreenList} from '@components/templates/ScreenList';
import {useRefreshControl} from '@hooks/useRefreshControl';
import type {FlightListParams} from '@navigation/types';
import {DeleteFlightDialog} from '@screens/shared/DeleteFlightDialog';
import type {FlashListRef, ListRenderItemInfo} from '@shopify/flash-list';
import {spacing} from '@theme/tokens';
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  formatMonthSubtotal,
  isFlightItem,
  toListItems,
  type FlightListItem,
} from '../mappers';
import {AnimatedCell, IsRemovingRowContext} from './AnimatedCell';
import {SwipeableFlightRow} from './SwipeableFlightRow';

interface MonthListProps {
  months: readonly FlightMonth[];
  /** Each new `filter` scrolls to `savedFlightId`, or to the top. */
  routeParams: FlightListParams | undefined;
  header: ReactElement | null;
  emptyState: ReactElement;
}

const getItemKey = (item: FlightListItem) =>
  isFlightItem(item) ? item.id : item.startDate;
const getItemType = (item: FlightListItem) =>
  isFlightItem(item) ? 'flight' : 'month';

export function MonthList({
  months,
  routeParams,
  header,
  emptyState,
}: MonthListProps) {
  const refreshControl = useRefreshControl();
  const listRef = useRef<FlashListRef<FlightListItem>>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const [flightToDelete, setFlightToDelete] = useState<Flight | null>(null);
  const [isRemovingRow, setIsRemovingRow] = useState(false);
  const items = useMemo(() => toListItems(months), [months]);

  const scrollToFlight = useEffectEvent((flightId: string | undefined) => {
    const index = items.findIndex(item => getItemKey(item) === flightId);
    if (index === -1) {
      listRef.current?.scrollToTop();
    } else {
      void listRef.current?.scrollToIndex({index, viewPosition: 0.4});
    }
  });

  // A tab press copies the params but keeps `filter`, so it leaves the scroll position alone.
  const {filter, savedFlightId} = routeParams ?? {};
  useEffect(() => {
    if (isLoaded && filter) {
      scrollToFlight(savedFlightId);
    }
  }, [isLoaded, filter, savedFlightId]);

  const requestDeletion = useCallback((flight: Flight) => {
    setFlightToDelete(flight);
    setIsRemovingRow(true);
  }, []);

  const renderItem = useCallback(
    ({item, index}: ListRenderItemInfo<FlightListItem>) =>
      isFlightItem(item) ? (
        <ListCardSlice
          isFirst={!isFlightItem(items[index - 1])}
          isLast={!isFlightItem(items[index + 1])}
          isPadded={false}>
          <SwipeableFlightRow flight={item} onDelete={requestDeletion} />
        </ListCardSlice>
      ) : (
        <View style={styles.monthHeader}>
          <SectionHeader
            title={formatDate(item.startDate, 'monthYear')}
            detail={formatMonthSubtotal(item)}
          />
        </View>
      ),
    [items, requestDeletion],
  );

  return (
    <IsRemovingRowContext value={isRemovingRow}>
      <ScreenList
        ref={listRef}
        data={items}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        CellRendererComponent={AnimatedCell}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        refreshControl={refreshControl}
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
        onLoad={() => setIsLoaded(true)}
      />
      <DeleteFlightDialog
        flight={flightToDelete}
        onConfirm={() => listRef.current?.prepareForLayoutAnimationRender()}
        onDeleted={() => setFlightToDelete(null)}
        onCancel={() => setFlightToDelete(null)}
        onHidden={() => setIsRemovingRow(false)}
      />
    </IsRemovingRowContext>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1},
  monthHeader: {paddingTop: spacing.md, paddingBottom: spacing.sm},
});
