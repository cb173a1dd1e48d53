import {Row} from '@components/atoms/Stack';
import {Text} from '@components/atoms/Text';
import {spacing} from '@theme/tokens';
import {StyleSheet} from 'react-native';

interface SectionHeaderProps {
  title: string;
  detail?: string;
}

export function SectionHeader({title, detail}: SectionHeaderProps) {
  return (
    <Row justify="space-between" isWrapping style={styles.header}>
      <Text role="heading" variant="overline" isSecondary>
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="caption" isSecondary>
          {detail}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    columnGap: spacing.md,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.xs,
  },
});
