import {Button, type ButtonProps} from '@components/atoms/Button';
import {Icon, type IconDefinition} from '@components/atoms/Icon';
import {Column} from '@components/atoms/Stack';
import {Text} from '@components/atoms/Text';
import {createThemedStyles} from '@theme/theme';
import {radius, spacing} from '@theme/tokens';
import {useIsCompact} from '@theme/useIsCompact';
import {View} from 'react-native';

interface EmptyStateProps {
  icon: IconDefinition;
  title: string;
  message: string;
  /** The first is primary and the rest secondary, unless they name a variant. */
  actions?: readonly ButtonProps[];
}

/** An empty, error or signed-out state: an icon, one sentence and the next action. */
export function EmptyState({
  icon,
  title,
  message,
  actions = [],
}: EmptyStateProps) {
  const styles = useStyles();
  const isCompact = useIsCompact();
  const discSize = isCompact ? 64 : 104;
  return (
    <Column
      gap="xl"
      justify="center"
      style={[styles.container, isCompact && styles.compact]}>
      <View style={[styles.ring, {padding: discSize * 0.2}]}>
        <View style={[styles.disc, {width: discSize, height: discSize}]}>
          <Icon icon={icon} color="accent" size={discSize * 0.44} />
        </View>
      </View>
      <Column gap="sm">
        <Text role="heading" variant="heading" isCentered>
          {title}
        </Text>
        <Text isSecondary isCentered>
          {message}
        </Text>
      </Column>
      <Column gap="sm">
        {actions.map((action, index) => (
          <Button
            key={action.label}
            variant={index === 0 ? 'primary' : 'secondary'}
            {...action}
          />
        ))}
      </Column>
    </Column>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {
    flexGrow: 1,
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.lg,
  },
  compact: {paddingHorizontal: spacing.xs},
  ring: {
    alignSelf: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceVariant,
  },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primaryContainer,
  },
}));
