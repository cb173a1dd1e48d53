import {Card} from '@components/atoms/Card';
import {Divider} from '@components/atoms/Divider';
import {spacing} from '@theme/tokens';
import {Children, Fragment, isValidElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

/** Rows with a divider between each pair. */
export function DividedList({children}: {children: ReactNode}) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

/** A card of a few rows. A long list uses `ListCardSlice` in a virtualized list. */
export function ListCard({children}: {children: ReactNode}) {
  return (
    <Card style={styles.card}>
      <DividedList>{children}</DividedList>
    </Card>
  );
}

const styles = StyleSheet.create({card: {paddingVertical: spacing.xs}});
