import type {BoardMember} from '@bladetime/core';
import {Text} from '@components/atoms/Text';
import {ListCardSlice} from '@components/molecules/ListCardSlice';
import {useContentPadding} from '@components/templates/ScreenFrame';
import type {BoardView} from '@hooks/unit/useBoardView';
import {useRefreshControl} from '@hooks/useRefreshControl';
import {listOmissions} from '@screens/shared/unit/unitMappers';
import {FlashList, type ListRenderItemInfo} from '@shopify/flash-list';
import {spacing} from '@theme/tokens';
import {useCallback, useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {MemberRow} from './MemberRow';

// The default anchors the first visible row, which would hide members that a filter adds above it.
const NO_SCROLL_ANCHOR = {disabled: true};

interface MemberListProps {
  view: BoardView;
  header: ReactElement;
  emptyState: ReactElement;
}

export function MemberList({view, header, emptyState}: MemberListProps) {
  const {members, date, today} = view;
  const contentPadding = useContentPadding({hasFooter: false});
  const refreshControl = useRefreshControl();
  const [expandedById, setExpandedById] = useState<Record<string, boolean>>({});
  const toggleMember = useCallback(
    (userId: string) =>
      setExpandedById(current => ({...current, [userId]: !current[userId]})),
    [],
  );

  const renderItem = ({item, index}: ListRenderItemInfo<BoardMember>) => (
    <ListCardSlice isFirst={index === 0} isLast={index === members.length - 1}>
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
    <FlashList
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
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      refreshControl={refreshControl}
      contentContainerStyle={contentPadding}
    />
  );
}

const styles = StyleSheet.create({footer: {paddingTop: spacing.md}});
