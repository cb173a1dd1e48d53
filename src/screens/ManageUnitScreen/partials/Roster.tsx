import type {Membership, RosterMember} from '@bladetime/core';
import {Avatar} from '@components/atoms/Avatar';
import {ListCardSlice} from '@components/molecules/ListCardSlice';
import {ListRow} from '@components/molecules/ListRow';
import {getSlicePosition} from '@components/molecules/slicePosition';
import {ScreenList} from '@components/templates/ScreenList';
import {useRoster} from '@hooks/unit/useRoster';
import type {UnitChange} from '@hooks/unit/useUnitChange';
import {useLogbook} from '@hooks/useLogbook';
import {useRefreshControl} from '@hooks/useRefreshControl';
import {joinTextParts} from '@screens/shared/textMappers';
import {LoadingState} from '@screens/shared/unit/LoadingState';
import {formatMemberName, getRoleKey} from '@screens/shared/unit/unitMappers';
import type {ListRenderItemInfo} from '@shopify/flash-list';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {MemberSheet} from './MemberSheet';
import {RosterHeader} from './RosterHeader';

interface RosterProps {
  membership: Membership;
  onSelectChange(change: UnitChange): void;
}

export function Roster({membership, onSelectChange}: RosterProps) {
  const {t} = useTranslation();
  const refreshControl = useRefreshControl();
  const ownUserId = useLogbook(state => state.account?.userId);
  const {members, loadStatus} = useRoster(membership.unit.id);
  const [selectedMember, setSelectedMember] = useState<RosterMember | null>(
    null,
  );

  function renderItem({item, index}: ListRenderItemInfo<RosterMember>) {
    const isOwnRow = item.userId === ownUserId;
    const isEditable = membership.isOwner && !isOwnRow;
    return (
      <ListCardSlice {...getSlicePosition(index, members?.length ?? 0)}>
        <ListRow
          leading={<Avatar initials={item.initials} size={40} />}
          title={formatMemberName(item)}
          subtitle={joinTextParts([
            t(`unit.roles.${getRoleKey(item)}`),
            t(`unit.manage.${item.shareStatus ? 'sharing' : 'notSharing'}`),
          ])}
          value={isOwnRow ? t('unit.manage.you') : undefined}
          onPress={isEditable ? () => setSelectedMember(item) : undefined}
        />
      </ListCardSlice>
    );
  }

  return (
    <>
      <ScreenList
        data={members}
        renderItem={renderItem}
        keyExtractor={member => member.userId}
        ListHeaderComponent={
          <RosterHeader
            membership={membership}
            memberCount={members?.length}
            loadStatus={loadStatus}
            onSelectChange={onSelectChange}
          />
        }
        ListEmptyComponent={
          <LoadingState
            loadStatus={loadStatus}
            errorTitle={t('unit.manage.loadFailed')}
            isListOnly
          />
        }
        refreshControl={refreshControl}
      />
      <MemberSheet
        member={selectedMember}
        onSelectChange={change => {
          setSelectedMember(null);
          onSelectChange(change);
        }}
        onClose={() => setSelectedMember(null)}
      />
    </>
  );
}
