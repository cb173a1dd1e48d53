import {LayerContext} from '@theme/layer';
import {createThemedStyles} from '@theme/theme';
import {radius, shadow, spacing} from '@theme/tokens';
import {View, type ViewProps} from 'react-native';

export function Card({style, ...viewProps}: ViewProps) {
  const styles = useStyles();
  return (
    <LayerContext value="surface">
      <View style={[styles.card, style]} {...viewProps} />
    </LayerContext>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: shadow.card,
  },
}));
