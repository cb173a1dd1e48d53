import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import {createThemedStyles} from '@theme/theme';
import {radius, spacing} from '@theme/tokens';
import {View} from 'react-native';
import {Icon} from './Icon';

/** Draws a radio button. The enclosing control has the role and handles presses. */
export function RadioIndicator({isSelected}: {isSelected: boolean}) {
  const styles = useStyles();
  return (
    <View style={[styles.circle, isSelected && styles.selected]}>
      {isSelected && <Icon icon={faCheck} color="onPrimary" size={12} />}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  circle: {
    width: spacing.xxl,
    height: spacing.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.neutralBar,
  },
  selected: {borderColor: colors.primary, backgroundColor: colors.primary},
}));
