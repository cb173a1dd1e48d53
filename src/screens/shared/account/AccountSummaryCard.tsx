import {formatDisplayName} from '@bladetime/core';
import {Avatar} from '@components/atoms/Avatar';
import {Chip} from '@components/atoms/Chip';
import {Divider} from '@components/atoms/Divider';
import {Icon} from '@components/atoms/Icon';
import {Column, Row} from '@components/atoms/Stack';
import {Text} from '@components/atoms/Text';
import {Touchable} from '@components/atoms/Touchable';
import {SummaryCard} from '@components/molecules/SummaryCard';
import {faChevronRight} from '@fortawesome/free-solid-svg-icons/faChevronRight';
import {useOpenSignIn} from '@hooks/account/useOpenSignIn';
import {useIsSignedIn} from '@hooks/sync/useSyncStore';
import {useSyncSummary} from '@hooks/sync/useSyncSummary';
import {useLogbook} from '@hooks/useLogbook';
import {useProfile} from '@hooks/useProfile';
import {useToday} from '@hooks/useToday';
import {mapSyncSummary} from '@screens/shared/sync/syncMappers';
import {SyncProgressView} from '@screens/shared/sync/SyncProgressView';
import {SyncSheet} from '@screens/shared/sync/SyncSheet';
import {size, spacing} from '@theme/tokens';
import {useHasLargeText} from '@theme/useHasLargeText';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

/** The account and its sync status. With `onPress`, the upper half is a button. */
export function AccountSummaryCard({onPress}: {onPress?(): void}) {
  const {t} = useTranslation();
  const profile = useProfile();
  const isSignedIn = useIsSignedIn();
  const email = useLogbook(state => state.account?.email);
  const name = formatDisplayName(profile) || t('account.card.defaultName');
  const detail = isSignedIn ? email : t('account.card.signedOut');

  const identity = (
    <Row gap="md">
      <Avatar initials={profile.initials} size={size.button} />
      <Column isFlexible>
        <Text variant="heading">{name}</Text>
        <Text
          variant="caption"
          isSecondary
          numberOfLines={onPress ? 1 : undefined}
          ellipsizeMode="middle">
          {detail}
        </Text>
      </Column>
      {onPress && <Icon icon={faChevronRight} size={14} />}
    </Row>
  );

  return (
    <SummaryCard>
      {onPress ? (
        <Touchable
          aria-label={t('account.card.label', {name, detail})}
          onPress={() => onPress()}>
          {identity}
        </Touchable>
      ) : (
        identity
      )}
      <Divider />
      <SyncStatusRow />
    </SummaryCard>
  );
}

function SyncStatusRow() {
  const {t} = useTranslation();
  const summary = useSyncSummary();
  const openSignIn = useOpenSignIn();
  const Stack = useHasLargeText() ? Column : Row;
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const {icon, title, lastSync, accessibilityLabel} = mapSyncSummary(
    summary,
    useToday(),
  );
  const canSync = summary.isOnline && !summary.isSyncing;
  return (
    <>
      <Stack gap="sm">
        <Touchable
          aria-label={accessibilityLabel}
          onPress={() => setIsSheetVisible(true)}
          style={styles.status}>
          <Icon icon={icon} color="onPrimaryContainerVariant" />
          <Column isFlexible>
            <Text variant="label">{title}</Text>
            {lastSync && (
              <Text variant="caption" isSecondary>
                {lastSync}
              </Text>
            )}
          </Column>
        </Touchable>
        {summary.isSignedIn ? (
          <Chip
            isSelected={canSync}
            label={t('account.sync.syncNow')}
            isDisabled={!canSync}
            onPress={summary.syncNow}
          />
        ) : (
          <Chip isSelected label={t('account.signIn')} onPress={openSignIn} />
        )}
      </Stack>
      {summary.problem && (
        <Text variant="caption" isSecondary>
          {summary.problem}
        </Text>
      )}
      <SyncProgressView />
      <SyncSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  status: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
});
