import {Row} from '@components/atoms/Stack';
import {spacing} from '@theme/tokens';
import {StyleSheet, type ViewProps} from 'react-native';

/** Wraps chips onto as many lines as they need. */
export function ChipGroup({style, ...viewProps}: ViewProps) {
  return <Row isWrapping style={[styles.group, style]} {...viewProps} />;
}

// A chip's touch target already spaces the lines.
const styles = StyleSheet.create({group: {columnGap: spacing.sm}});
