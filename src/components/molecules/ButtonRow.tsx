import {Button, type ButtonProps} from '@components/atoms/Button';
import {Row} from '@components/atoms/Stack';
import {StyleSheet, View} from 'react-native';

/** Buttons side by side; they stack when their labels do not fit. */
export function ButtonRow({buttons}: {buttons: readonly ButtonProps[]}) {
  return (
    <Row gap="sm" isWrapping>
      {buttons.map(button => (
        <View key={button.label} style={styles.cell}>
          <Button {...button} />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: {flexGrow: 1, minWidth: '44%', maxWidth: '100%'},
});
