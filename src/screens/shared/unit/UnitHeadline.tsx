import {Column} from '@components/atoms/Stack';
import {Text} from '@components/atoms/Text';
import {spacing} from '@theme/tokens';
import {StyleSheet} from 'react-native';

interface UnitHeadlineProps {
  label: string;
  title: string;
  message: string;
  /** Enlarges and spaces `title`, so that it can be read character by character. */
  isCode?: boolean;
}

/** The text at the top of a summary card. */
export function UnitHeadline({
  label,
  title,
  message,
  isCode,
}: UnitHeadlineProps) {
  return (
    <Column accessible gap="xs">
      <Text variant="overline" color="accent">
        {label}
      </Text>
      <Text
        variant={isCode ? 'display' : 'figure'}
        style={isCode && styles.code}>
        {title}
      </Text>
      <Text variant="caption" isSecondary>
        {message}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({code: {letterSpacing: spacing.xs}});
