import {Card} from '@components/atoms/Card';
import {Text} from '@components/atoms/Text';
import {spacing} from '@theme/tokens';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

interface ReportCardProps {
  title: string;
  note?: string;
  children: ReactNode;
}

export function ReportCard({title, note, children}: ReportCardProps) {
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="button">
        {title}
      </Text>
      {children}
      {note !== undefined && (
        <Text variant="caption" isSecondary>
          {note}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({card: {gap: spacing.xs}});
