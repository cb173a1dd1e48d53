import {Hours} from '@components/atoms/Hours';
import {Column, Row} from '@components/atoms/Stack';
import {Text} from '@components/atoms/Text';
import {StyleSheet} from 'react-native';

export type Stat = {label: string} & ({tenths: number} | {text: string});

/** Small labelled figures side by side. */
export function StatRow({stats}: {stats: readonly Stat[]}) {
  return (
    <Row align="flex-start" gap="sm" isWrapping>
      {stats.map(stat => (
        <Column key={stat.label} accessible style={styles.stat}>
          <Text variant="caption" isSecondary>
            {stat.label}
          </Text>
          {'tenths' in stat ? (
            <Hours tenths={stat.tenths} />
          ) : (
            <Text variant="subheading">{stat.text}</Text>
          )}
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({stat: {flexGrow: 1, maxWidth: '100%'}});
