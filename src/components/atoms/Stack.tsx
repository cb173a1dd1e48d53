import {spacing} from '@theme/tokens';
import {StyleSheet, View, type ViewProps, type ViewStyle} from 'react-native';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of the enclosing row or column. */
  isFlexible?: boolean;
}

export function Column({
  gap,
  align,
  justify,
  isFlexible,
  style,
  ...viewProps
}: StackProps) {
  return (
    <View
      style={[
        {gap: gap && spacing[gap], alignItems: align, justifyContent: justify},
        isFlexible && styles.flexible,
        style,
      ]}
      {...viewProps}
    />
  );
}

export function Row({
  align = 'center',
  isWrapping,
  style,
  ...stackProps
}: StackProps & {isWrapping?: boolean}) {
  return (
    <Column
      align={align}
      style={[styles.row, isWrapping && styles.wrapping, style]}
      {...stackProps}
    />
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  wrapping: {flexWrap: 'wrap'},
  flexible: {flex: 1},
});
