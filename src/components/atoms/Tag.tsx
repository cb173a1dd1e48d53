import {createThemedStyles} from '@theme/theme';
import {radius, spacing} from '@theme/tokens';
import {View} from 'react-native';
import {Text} from './Text';

export function Tag({label}: {label: string}) {
  const styles = useStyles();
  return (
    <View style={styles.tag}>
      <Text variant="footnote" isSecondary>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.tag,
    backgroundColor: colors.surfaceInset,
  },
}));
