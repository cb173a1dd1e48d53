import {faCircleExclamation} from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import {LayerContext} from '@theme/layer';
import {createThemedStyles} from '@theme/theme';
import {radius, spacing} from '@theme/tokens';
import {useContext} from 'react';
import {Icon} from './Icon';
import {Column, Row} from './Stack';
import {Text} from './Text';

/** Renders nothing without a `message`. */
export function FieldError({message}: {message?: string | null}) {
  const styles = useStyles();
  const isOnPrimary = useContext(LayerContext) === 'primaryContainer';
  if (!message) {
    return null;
  }
  return (
    <Row
      accessible
      role="alert"
      aria-live="polite"
      gap="sm"
      style={isOnPrimary && styles.filled}>
      <Icon icon={faCircleExclamation} color="redText" size={14} />
      <Column isFlexible>
        <Text variant="caption" color="redText">
          {message}
        </Text>
      </Column>
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  // Red text has too little contrast on the indigo card.
  filled: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.tile,
    backgroundColor: colors.redBackground,
  },
}));
