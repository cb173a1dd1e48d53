import type {Membership} from '@bladetime/core';
import {Column} from '@components/atoms/Stack';
import {Callout} from '@components/molecules/Callout';
import {ListCard} from '@components/molecules/ListCard';
import {SectionHeader} from '@components/molecules/SectionHeader';
import type {LoadStatus} from '@hooks/unit/loadStatus';
import type {UnitChange} from '@hooks/unit/useUnitChange';
import {JoinCodeCard} from '@screens/shared/unit/JoinCodeCard';
import {UnitChangeRow} from '@screens/shared/unit/UnitChangeRow';
import {spacing} from '@theme/tokens';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

interface RosterHeaderProps {
  membership: Membership;
  /** undefined until the roster has loaded. */
  memberCount: number | undefined;
  loadStatus: LoadStatus;
  onSelectChange(change: UnitChange): void;
}

export function RosterHeader({
  membership: {unit, isOwner},
  memberCount,
  loadStatus: {errorMessage, isLoading, retry},
  onSelectChange,
}: RosterHeaderProps) {
  const {t} = useTranslation();
  return (
    <Column gap="md" style={styles.header}>
      <JoinCodeCard unit={unit} />
      {isOwner ? (
        <ListCard>
          <UnitChangeRow
            change={{kind: 'replaceCode'}}
            onSelect={onSelectChange}
          />
          <UnitChangeRow change={{kind: 'disband'}} onSelect={onSelectChange} />
        </ListCard>
      ) : (
        <Callout message={t('unit.manage.ownerOnly')} />
      )}
      {memberCount !== undefined && (
        <>
          {errorMessage !== null && (
            <Callout
              message={errorMessage}
              action={{
                label: t('common.retry'),
                isBusy: isLoading,
                onPress: retry,
              }}
            />
          )}
          <SectionHeader
            title={t('unit.manage.members', {count: memberCount})}
            detail={
              isOwner && memberCount > 1 ? t('unit.manage.hint') : undefined
            }
          />
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({header: {paddingBottom: spacing.md}});
