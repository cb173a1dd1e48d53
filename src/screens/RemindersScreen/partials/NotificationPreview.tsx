import type {Reminder} from '@bladetime/core';
import {Logo} from '@components/atoms/Logo';
import {Column, Row} from '@components/atoms/Stack';
import {Text} from '@components/atoms/Text';
import {SummaryCard} from '@components/molecules/SummaryCard';
import {toNotification} from '@reminders/reminderNotifications';
import {createThemedStyles} from '@theme/theme';
import {radius, size, spacing} from '@theme/tokens';
import {useTranslation} from 'react-i18next';

export function NotificationPreview({reminder}: {reminder: Reminder}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {title, body} = toNotification(reminder);
  return (
    <SummaryCard hasWatermark={false}>
      <Text variant="overline" color="accent">
        {t('planning.reminders.preview')}
      </Text>
      <Row accessible gap="md" style={styles.notification}>
        <Logo size={size.tile} color="accent" />
        <Column isFlexible>
          <Text variant="labelBold">{title}</Text>
          <Text variant="caption">{body}</Text>
        </Column>
      </Row>
      <Text variant="caption" isSecondary>
        {t('planning.reminders.previewHint')}
      </Text>
    </SummaryCard>
  );
}

const useStyles = createThemedStyles(colors => ({
  notification: {
    padding: spacing.md,
    borderRadius: radius.button,
    backgroundColor: colors.primaryContainerInset,
  },
}));
