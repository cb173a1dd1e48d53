import type {BoardMember} from '@bladetime/core';
import {Text} from '@components/atoms/Text';
import {ListCardSlice} from '@components/molecules/ListCardSlice';
import {getSlicePosition} from '@components/molecules/slicePosition';
import {ScreenList} from '@components/templates/ScreenList';
import type {BoardView} from '@hooks/unit/useBoardView';
import {useRefreshControl} from '@hooks/useRefreshControl';
import {listOmissions} from '@screens/shared/unit/unitMappers';
import type {ListRenderItemInfo} from '@shopify/flash-list';
import {spacing} from '@theme/tokens';
import {useCallback, useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {MemberRow} from './MemberRow';

interface MemberListProps {
  view: BoardView;
  header: ReactElement;
  emptyState: ReactElement;
}

export function MemberList({view, header, emptyState}: MemberListProps) {
  const {members, date, today} = view;
  const refreshControl = useRefreshControl();
  const [expandedById, setExpandedById] = useState<Record<string, boolean>>({});
  const toggleMember = useCallback(
    (userId: string) =>
      setExpandedById(current => ({...current, [userId]: !current[userId]})),
    [],
  );

  const renderItem = ({item, index}: ListRenderItemInfo<BoardMember>) => (
    <ListCardSlice {...getSlicePosition(index, members.length)}>
      <MemberRow
        member={item}
        date={date}
        today={today}
        isExpanded={expandedById[item.userId] ?? false}
        onToggle={toggleMember}
      />
    </ListCardSlice>
  );

  return (
    <ScreenList
      data={members}
      renderItem={renderItem}
      keyExtractor={member => member.userId}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      ListFooterComponent={
        view.board.snapshots.length > 0 ? (
          <Text variant="caption" isSecondary isCentered style={styles.footer}>
            {listOmissions(view).join('\n')}
          </Text>
        ) : null
      }
      refreshControl={refreshControl}
    />
  );
}

const styles = StyleSheet.create({footer: {paddingTop: spacing.md}});
