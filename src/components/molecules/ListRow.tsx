import {Icon, type IconDefinition} from '@components/atoms/Icon';
import {IconTile} from '@components/atoms/IconTile';
import {Column} from '@components/atoms/Stack';
import {Text} from '@components/atoms/Text';
import {Touchable, type TouchableProps} from '@components/atoms/Touchable';
import {faChevronRight} from '@fortawesome/free-solid-svg-icons/faChevronRight';
import {size, spacing} from '@theme/tokens';
import {useHasLargeText} from '@theme/useHasLargeText';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

export interface ListRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-label' | 'aria-checked' | 'aria-expanded' | 'disabled'
> {
  title: string;
  /** Shortens `title` to one line, for text that has no spaces to wrap at. */
  isTitleTruncated?: boolean;
  subtitle?: ReactNode;
  /** Secondary text before the chevron. */
  value?: string;
  icon?: IconDefinition;
  isDestructive?: boolean;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** Replaces the chevron. It must not be a control when the row has `onPress`. */
  trailing?: ReactNode;
  onPress?(): void;
}

export function ListRow({
  title,
  isTitleTruncated,
  subtitle,
  value,
  icon,
  isDestructive,
  leading,
  trailing,
  onPress,
  ...touchableProps
}: ListRowProps) {
  const hasLargeText = useHasLargeText();
  const valueText = value !== undefined && (
    <Text variant="caption" isSecondary style={!hasLargeText && styles.value}>
      {value}
    </Text>
  );
  const chevron = onPress && (
    <Icon icon={faChevronRight} color="textSecondary" size={13} />
  );
  const content = (
    <>
      {leading ??
        (icon && (
          <IconTile icon={icon} tone={isDestructive ? 'red' : 'info'} />
        ))}
      <Column isFlexible>
        <Text
          variant="rowTitle"
          color={isDestructive ? 'redText' : undefined}
          numberOfLines={isTitleTruncated ? 1 : undefined}
          ellipsizeMode="middle">
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" isSecondary>
            {subtitle}
          </Text>
        ) : null}
        {hasLargeText && valueText}
      </Column>
      {!hasLargeText && valueText}
      {trailing === undefined ? chevron : trailing}
    </>
  );

  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.row} {...touchableProps}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.row,
    paddingVertical: spacing.sm + 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  value: {maxWidth: '45%', textAlign: 'right'},
});
