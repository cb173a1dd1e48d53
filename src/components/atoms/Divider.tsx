import {useLayerColorNames} from '@theme/layer';
import {useColors} from '@theme/theme';
import {StyleSheet, View} from 'react-native';

export function Divider() {
  const backgroundColor = useColors()[useLayerColorNames().divider];
  return <View style={[styles.divider, {backgroundColor}]} />;
}

const styles = StyleSheet.create({divider: {height: 1}});
