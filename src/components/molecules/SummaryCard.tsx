import {Logo} from '@components/atoms/Logo';
import {LayerContext} from '@theme/layer';
import {createThemedStyles} from '@theme/theme';
import {radius, shadow, spacing} from '@theme/tokens';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

interface SummaryCardProps {
  hasWatermark?: boolean;
  children: ReactNode;
}

/** The indigo card. Text, chips, dividers and buttons inside it adopt its colors. */
export function SummaryCard({hasWatermark = true, children}: SummaryCardProps) {
  const styles = useStyles();
  return (
    <LayerContext value="primaryContainer">
      <View style={styles.card}>
        {hasWatermark && (
          <View style={styles.watermarkClip}>
            <View style={styles.watermark}>
              <Logo size={190} color="onPrimaryContainer" />
            </View>
          </View>
        )}
        {children}
      </View>
    </LayerContext>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.lg + 2,
    borderRadius: radius.card,
    backgroundColor: colors.primaryContainer,
    boxShadow: shadow.raised,
  },
  watermarkClip: {
    ...StyleSheet.absoluteFill,
    borderRadius: radius.card,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  watermark: {position: 'absolute', top: -58, right: -48, opacity: 0.07},
}));
