import {Card} from '@components/atoms/Card';
import {Column} from '@components/atoms/Stack';
import {Text} from '@components/atoms/Text';
import {Callout} from '@components/molecules/Callout';
import {ScreenList} from '@components/templates/ScreenList';
import {faScaleUnbalanced} from '@fortawesome/free-solid-svg-icons/faScaleUnbalanced';
import type {ImportReview, PlannedImport} from '@hooks/import/useImportReview';
import {spacing} from '@theme/tokens';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  buildPreviewItems,
  getInitialFilter,
  type ListSection,
  type RowFilter,
} from '../mappers/listMappers';
import {FileCard} from './FileCard';
import {PreviewListItem} from './PreviewListItem';
import {PreviewTotals} from './PreviewTotals';
import {QuestionsCard} from './QuestionsCard';
import {RowFilterTiles} from './RowFilterTiles';

interface PreviewListProps {
  review: ImportReview;
  plannedImport: PlannedImport;
  onOpenMapping(): void;
}

export function PreviewList({
  review,
  plannedImport,
  onOpenMapping,
}: PreviewListProps) {
  const {t} = useTranslation();
  const [selectedFilter, setSelectedFilter] = useState<RowFilter>();
  const [expandedSections, setExpandedSections] = useState<ListSection[]>([]);
  const filter = selectedFilter ?? getInitialFilter(plannedImport.preview);
  const conflictCount = plannedImport.preview.conflicts.length;
  const items = useMemo(
    () => buildPreviewItems(plannedImport, filter, expandedSections),
    [plannedImport, filter, expandedSections],
  );

  function selectFilter(nextFilter: RowFilter) {
    setSelectedFilter(nextFilter);
    setExpandedSections([]);
  }

  return (
    <ScreenList
      hasScreenFooter
      data={items}
      getItemType={item => item.type}
      renderItem={({item}) => (
        <PreviewListItem
          item={item}
          review={review}
          onExpand={section =>
            setExpandedSections([...expandedSections, section])
          }
        />
      )}
      ListHeaderComponent={
        <Column gap="cardGap" style={styles.header}>
          <FileCard review={review} onOpenMapping={onOpenMapping} />
          <QuestionsCard
            onOpenMapping={onOpenMapping}
            review={review}
            plannedImport={plannedImport}
          />
          <RowFilterTiles
            plannedImport={plannedImport}
            value={filter}
            onChange={selectFilter}
          />
          {conflictCount > 0 && filter !== 'duplicates' && (
            <Callout
              tone="amber"
              icon={faScaleUnbalanced}
              message={t('import.conflict.title', {count: conflictCount})}
              action={{
                label: t('import.conflict.compare'),
                onPress: () => selectFilter('duplicates'),
              }}
            />
          )}
        </Column>
      }
      ListEmptyComponent={
        <Card>
          <Text isSecondary isCentered>
            {t(`import.preview.empty.${filter}`)}
          </Text>
        </Card>
      }
      ListFooterComponent={
        <PreviewTotals review={review} plannedImport={plannedImport} />
      }
    />
  );
}

const styles = StyleSheet.create({header: {paddingBottom: spacing.cardGap}});
