import {Column, Row} from '@components/atoms/Stack';
import type {SlicePosition} from '@components/molecules/slicePosition';
import {createThemedStyles} from '@theme/theme';
import {radius, size, spacing} from '@theme/tokens';
import type {ReactNode} from 'react';
import {View} from 'react-native';

interface TimelineNodeProps extends SlicePosition {
  /** Drawn on the vertical axis, which starts at the first marker and ends at the last. */
  marker: ReactNode;
  isHighlighted?: boolean;
  children: ReactNode;
}

export function TimelineNode({
  marker,
  isHighlighted,
  isFirst,
  isLast,
  children,
}: TimelineNodeProps) {
  const styles = useStyles();
  return (
    <Row
      gap="md"
      align="stretch"
      style={[styles.node, isHighlighted && styles.highlighted]}>
      <Column align="center" style={styles.markerColumn}>
        <View
          style={[
            styles.segment,
            isHighlighted && styles.stretched,
            !isFirst && styles.visible,
          ]}
        />
        {marker}
        <View
          style={[styles.segment, styles.stretched, !isLast && styles.visible]}
        />
      </Column>
      <Column isFlexible justify="center">
        {children}
      </Column>
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  node: {paddingHorizontal: spacing.sm, borderRadius: radius.field},
  highlighted: {backgroundColor: colors.infoBackground},
  markerColumn: {minWidth: size.touchTarget},
  segment: {width: 2, height: spacing.sm},
  stretched: {flexGrow: 1},
  visible: {backgroundColor: colors.outline},
}));
