import {ProgressBar} from '@components/atoms/ProgressBar';
import {Column, Row} from '@components/atoms/Stack';
import {Text} from '@components/atoms/Text';
import {spacing} from '@theme/tokens';
import {StyleSheet} from 'react-native';

interface ProgressStatusProps {
  label: string;
  /** From 0 to 1; null shows nothing. */
  fraction: number | null;
}

export function ProgressStatus({label, fraction}: ProgressStatusProps) {
  if (fraction === null) {
    return null;
  }
  return (
    <Column gap="xs" style={styles.status}>
      <Row justify="space-between" gap="md">
        <Column isFlexible>
          <Text variant="label">{label}</Text>
        </Column>
        <Text variant="caption" isSecondary>
          {Math.round(fraction * 100)}%
        </Text>
      </Row>
      <ProgressBar label={label} fraction={fraction} />
    </Column>
  );
}

const styles = StyleSheet.create({status: {paddingBottom: spacing.xs}});
