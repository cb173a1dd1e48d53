import type {Membership} from '@bladetime/core';
import {Avatar} from '@components/atoms/Avatar';
import {Button} from '@components/atoms/Button';
import {Card} from '@components/atoms/Card';
import {Column, Row} from '@components/atoms/Stack';
import {Text} from '@components/atoms/Text';
import {Callout} from '@components/molecules/Callout';
import {ListCard} from '@components/molecules/ListCard';
import {ListRow} from '@components/molecules/ListRow';
import {SectionHeader} from '@components/molecules/SectionHeader';
import {SummaryCard} from '@components/molecules/SummaryCard';
import {SwitchRow} from '@components/molecules/SwitchRow';
import {faEye} from '@fortawesome/free-solid-svg-icons/faEye';
import {faLock} from '@fortawesome/free-solid-svg-icons/faLock';
import {faUsers} from '@fortawesome/free-solid-svg-icons/faUsers';
import {faUsersGear} from '@fortawesome/free-solid-svg-icons/faUsersGear';
import {useSharing} from '@hooks/unit/useSharing';
import type {UnitChange} from '@hooks/unit/useUnitChange';
import {useToday} from '@hooks/useToday';
import {useStackNavigation} from '@navigation/navigationHooks';
import {SnapshotItemList} from '@screens/shared/unit/SnapshotItemList';
import {UnitChangeRow} from '@screens/shared/unit/UnitChangeRow';
import {UnitHeadline} from '@screens/shared/unit/UnitHeadline';
import {formatMemberName, getRoleKey} from '@screens/shared/unit/unitMappers';
import {UnitScrollScreen} from '@screens/shared/unit/UnitScrollScreen';
import {useTranslation} from 'react-i18next';
import {OwnerLeaveRow} from './OwnerLeaveRow';

interface MembershipViewProps {
  membership: Membership;
  onSelectChange(change: UnitChange): void;
}

export function MembershipView({
  membership,
  onSelectChange,
}: MembershipViewProps) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const today = useToday();
  const {sharingState, snapshot, setSharing} = useSharing(membership);
  const isSharing = sharingState === 'on';
  const isCommander = membership.role === 'commander';

  return (
    <UnitScrollScreen title={t('unit.title')}>
      <SummaryCard>
        <UnitHeadline
          label={t('unit.yourUnit')}
          title={membership.unit.name}
          message={t(`unit.roleSummaries.${getRoleKey(membership)}`)}
        />
        {isCommander && (
          <Button
            label={t('unit.board.open')}
            icon={faUsers}
            onPress={() => navigation.navigate('UnitBoard')}
          />
        )}
      </SummaryCard>
      <ListCard>
        <SwitchRow
          icon={faEye}
          title={t('unit.sharing.title')}
          subtitle={t(`unit.sharing.${sharingState}`)}
          isOn={isSharing}
          isDisabled={setSharing.isBusy}
          onChange={setSharing.run}
        />
        {isCommander && (
          <ListRow
            icon={faUsersGear}
            title={t('unit.manage.title')}
            onPress={() => navigation.navigate('ManageUnit')}
          />
        )}
        {membership.isOwner ? (
          <OwnerLeaveRow />
        ) : (
          <UnitChangeRow change={{kind: 'leave'}} onSelect={onSelectChange} />
        )}
      </ListCard>
      <Callout icon={faLock} message={t('unit.preview.inference')} />
      <SectionHeader
        title={t(isSharing ? 'unit.preview.titleOn' : 'unit.preview.titleOff')}
      />
      <Card>
        <Row gap="md">
          <Avatar initials={snapshot.initials} />
          <Column isFlexible>
            <Text variant="rowTitle">{formatMemberName(snapshot)}</Text>
          </Column>
        </Row>
        <SnapshotItemList
          items={snapshot.items}
          date={today}
          showsWindowAmounts
        />
      </Card>
    </UnitScrollScreen>
  );
}
