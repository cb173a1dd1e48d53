import {Column, Row} from '@components/atoms/Stack';
import {createThemedStyles} from '@theme/theme';
import {radius, size, spacing} from '@theme/tokens';
import type {ReactNode} from 'react';
import {View} from 'react-native';

interface TimelineNodeProps {
  /** Drawn over the vertical axis. */
  marker: ReactNode;
  isHighlighted?: boolean;
  children: ReactNode;
}

export function TimelineNode({
  marker,
  isHighlighted,
  children,
}: TimelineNodeProps) {
  const styles = useStyles();
  return (
    <Row
      gap="md"
      align="stretch"
      style={[styles.node, isHighlighted && styles.highlighted]}>
      <Column
        align="center"
        justify={isHighlighted ? 'center' : 'flex-start'}
        style={styles.markerColumn}>
        <View style={styles.axis} />
        {marker}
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
  markerColumn: {minWidth: size.touchTarget, paddingVertical: spacing.sm},
  axis: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 2,
    backgroundColor: colors.outline,
  },
}));
