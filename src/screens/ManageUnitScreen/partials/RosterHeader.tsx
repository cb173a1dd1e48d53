import type {Membership} from '@bladetime/core';
import {Button} from '@components/atoms/Button';
import {Column} from '@components/atoms/Stack';
import {Callout} from '@components/molecules/Callout';
import {ListCard} from '@components/molecules/ListCard';
import {SectionHeader} from '@components/molecules/SectionHeader';
import {SummaryCard} from '@components/molecules/SummaryCard';
import {faArrowUpFromBracket} from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import type {LoadStatus} from '@hooks/unit/loadStatus';
import {useShareJoinCode} from '@hooks/unit/useShareJoinCode';
import type {UnitChange} from '@hooks/unit/useUnitChange';
import {UnitChangeRow} from '@screens/shared/unit/UnitChangeRow';
import {UnitHeadline} from '@screens/shared/unit/UnitHeadline';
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
  const shareJoinCode = useShareJoinCode(unit);
  return (
    <Column gap="md" style={styles.header}>
      <SummaryCard>
        <UnitHeadline
          label={t('unit.code.title')}
          title={unit.joinCode ?? ''}
          message={t('unit.code.hint', {unitName: unit.name})}
        />
        <Button
          label={t('unit.code.share')}
          icon={faArrowUpFromBracket}
          onPress={shareJoinCode.run}
        />
      </SummaryCard>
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
