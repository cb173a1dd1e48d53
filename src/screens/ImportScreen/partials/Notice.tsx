import {Icon} from '@components/atoms/Icon';
import {Column, Row} from '@components/atoms/Stack';
import {Text} from '@components/atoms/Text';
import {faCircleInfo} from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import {spacing, typography} from '@theme/tokens';
import {StyleSheet} from 'react-native';

export function Notice({message}: {message: string}) {
  return (
    <Row gap="sm" align="flex-start" style={styles.notice}>
      <Column justify="center" style={styles.icon}>
        <Icon icon={faCircleInfo} color="textSecondary" size={13} />
      </Column>
      <Column isFlexible>
        <Text variant="caption" isSecondary>
          {message}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {paddingHorizontal: spacing.xs},
  icon: {height: typography.caption.lineHeight},
});
