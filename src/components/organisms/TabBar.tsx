import {Icon, type IconDefinition} from '@components/atoms/Icon';
import {Text} from '@components/atoms/Text';
import {Touchable} from '@components/atoms/Touchable';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {createThemedStyles} from '@theme/theme';
import {radius, spacing} from '@theme/tokens';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

const BAR_HEIGHT = 56;
const ACTION_SIZE = 68;
const ACTION_OVERHANG = 20;

/** The height that the bar and its raised button cover above the bottom inset. */
export const TAB_BAR_COVERED_HEIGHT = BAR_HEIGHT + ACTION_OVERHANG;

export interface TabItem {
  label: string;
  icon: IconDefinition;
  isSelected: boolean;
  onPress(): void;
}

interface TabBarProps {
  /** An even number, so that the raised button sits between the halves. */
  tabs: readonly TabItem[];
  actionLabel: string;
  onActionPress(): void;
}

export function TabBar({tabs, actionLabel, onActionPress}: TabBarProps) {
  const styles = useStyles();
  const {bottom} = useSafeAreaInsets();
  return (
    <View style={styles.container}>
      <View role="tablist" style={[styles.bar, {paddingBottom: bottom}]}>
        {tabs.map(({label, icon, isSelected, onPress}, index) => {
          const color = isSelected ? 'accent' : 'onPrimaryContainerVariant';
          return (
            <Touchable
              key={label}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              onPress={onPress}
              style={[
                styles.tab,
                index === tabs.length / 2 && styles.tabAfterAction,
              ]}>
              <Icon icon={icon} color={color} size={22} />
              <Text variant="micro" color={color} allowFontScaling={false}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
      <View style={styles.actionRing}>
        <Touchable
          aria-label={actionLabel}
          onPress={onActionPress}
          style={styles.action}>
          <Icon icon={faPlus} color="onAccent" size={22} />
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  // The container includes the overhang: Android delivers no touch outside a parent's bounds.
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingTop: ACTION_OVERHANG,
    pointerEvents: 'box-none',
  },
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.sm,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.primaryContainer,
  },
  tab: {
    flex: 1,
    height: BAR_HEIGHT,
    paddingTop: spacing.sm - 2,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  tabAfterAction: {marginLeft: ACTION_SIZE},
  actionRing: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    width: ACTION_SIZE,
    height: ACTION_SIZE,
    padding: spacing.xs + 1,
    borderRadius: radius.pill,
    backgroundColor: colors.primaryContainer,
  },
  action: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
}));
