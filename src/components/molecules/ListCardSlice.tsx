import {Divider} from '@components/atoms/Divider';
import {LayerContext} from '@theme/layer';
import {createThemedStyles} from '@theme/theme';
import {radius, spacing} from '@theme/tokens';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {SlicePosition} from './slicePosition';

interface ListCardSliceProps extends SlicePosition {
  /** false lets a swipe action reach the card's edge. */
  isPadded?: boolean;
  children: ReactNode;
}

/** One row of a virtualized list, drawn so that consecutive rows form a card. */
export function ListCardSlice({
  isFirst,
  isLast,
  isPadded = true,
  children,
}: ListCardSliceProps) {
  const styles = useStyles();
  return (
    <LayerContext value="surface">
      <View
        style={[styles.slice, isFirst && styles.first, isLast && styles.last]}>
        <View style={isPadded && styles.padded}>{children}</View>
        {!isLast && (
          <View style={styles.padded}>
            <Divider />
          </View>
        )}
      </View>
    </LayerContext>
  );
}

const useStyles = createThemedStyles(colors => ({
  slice: {backgroundColor: colors.surface, overflow: 'hidden'},
  first: {borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card},
  last: {
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  padded: {paddingHorizontal: spacing.lg},
}));
