import type {RejectedRow} from '@bladetime/core';
import {Column} from '@components/atoms/Stack';
import {Text} from '@components/atoms/Text';
import {spacing} from '@theme/tokens';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {describeRowError, formatRowText} from '../mappers/rowErrorMappers';

export function ErrorRow({row}: {row: RejectedRow}) {
  const {t} = useTranslation();
  return (
    <Column accessible gap="xs" style={styles.row}>
      <Text variant="overline" color="redText">
        {t('import.line', {line: row.line})}
      </Text>
      <Text variant="rowTitle">{describeRowError(row.reason)}</Text>
      <Text variant="caption" isSecondary>
        {formatRowText(row)}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({row: {paddingVertical: spacing.md}});
