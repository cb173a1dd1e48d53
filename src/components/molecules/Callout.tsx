import {Button, type ButtonProps} from '@components/atoms/Button';
import {Icon, type IconDefinition} from '@components/atoms/Icon';
import {Column, Row} from '@components/atoms/Stack';
import {Text} from '@components/atoms/Text';
import {TONE_ICONS} from '@components/atoms/toneIcons';
import type {Tone} from '@theme/colors';
import {useColors} from '@theme/theme';
import {radius, spacing} from '@theme/tokens';
import {StyleSheet} from 'react-native';

export interface CalloutProps {
  message: string;
  tone?: Tone;
  icon?: IconDefinition;
  action?: Omit<ButtonProps, 'variant'>;
}

export function Callout({
  message,
  tone = 'info',
  icon = TONE_ICONS[tone],
  action,
}: CalloutProps) {
  const backgroundColor = useColors()[`${tone}Background`];
  return (
    <Row gap="md" style={[styles.callout, {backgroundColor}]}>
      <Icon icon={icon} color={`${tone}Text`} />
      <Column isFlexible>
        <Text variant="label" color={tone === 'info' ? 'text' : `${tone}Text`}>
          {message}
        </Text>
        {action && (
          <Column align="flex-start" style={styles.action}>
            <Button variant="link" {...action} />
          </Column>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  callout: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md + 2,
    borderRadius: radius.card,
  },
  // Absorbs the empty part of the link's touch target.
  action: {marginBottom: -spacing.md, marginTop: -spacing.xs},
});
