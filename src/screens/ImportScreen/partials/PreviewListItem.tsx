import {Button} from '@components/atoms/Button';
import {ListCardSlice} from '@components/molecules/ListCardSlice';
import type {ImportReview} from '@hooks/import/useImportReview';
import {spacing} from '@theme/tokens';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ListSection, PreviewItem} from '../mappers/listMappers';
import {CandidateRow} from './CandidateRow';
import {ConflictCard} from './ConflictCard';
import {ConflictHeader} from './ConflictHeader';
import {DuplicateRow} from './DuplicateRow';
import {ErrorRow} from './ErrorRow';
import {Notice} from './Notice';

interface PreviewListItemProps {
  item: PreviewItem;
  review: ImportReview;
  onExpand(section: ListSection): void;
}

export function PreviewListItem({
  item,
  review,
  onExpand,
}: PreviewListItemProps) {
  const {t} = useTranslation();
  switch (item.type) {
    case 'ready':
      return (
        <ListCardSlice {...item.position}>
          <CandidateRow candidate={item.candidate} />
        </ListCardSlice>
      );
    case 'duplicate':
      return (
        <ListCardSlice {...item.position}>
          <DuplicateRow
            candidate={item.candidate}
            reason={item.reason}
            review={review}
          />
        </ListCardSlice>
      );
    case 'error':
      return (
        <ListCardSlice {...item.position}>
          <ErrorRow row={item.row} />
        </ListCardSlice>
      );
    case 'conflictHeader':
      return (
        <View style={styles.spaced}>
          <ConflictHeader conflicts={item.conflicts} review={review} />
        </View>
      );
    case 'conflict':
      return (
        <View style={styles.spaced}>
          <ConflictCard conflict={item.conflict} review={review} />
        </View>
      );
    case 'duplicateHint':
      return (
        <View style={styles.spaced}>
          <Notice message={t('import.duplicate.hint')} />
        </View>
      );
    case 'showAll':
      return (
        <Button
          variant="link"
          label={t('import.preview.showAll', {count: item.count})}
          onPress={() => onExpand(item.section)}
        />
      );
  }
}

const styles = StyleSheet.create({spaced: {paddingBottom: spacing.cardGap}});
