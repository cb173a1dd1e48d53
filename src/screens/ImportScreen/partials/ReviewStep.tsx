import {Button} from '@components/atoms/Button';
import {Chip} from '@components/atoms/Chip';
import {Skeleton} from '@components/atoms/Skeleton';
import {Column} from '@components/atoms/Stack';
import {EmptyState} from '@components/molecules/EmptyState';
import {ScreenHeader} from '@components/molecules/ScreenHeader';
import {DiscardDialog} from '@components/organisms/DiscardDialog';
import {
  ScreenFrame,
  useContentPadding,
} from '@components/templates/ScreenFrame';
import {faTableColumns} from '@fortawesome/free-solid-svg-icons/faTableColumns';
import type {ImportFile} from '@hooks/import/useImportFile';
import {useImportReview} from '@hooks/import/useImportReview';
import {useStackNavigation} from '@navigation/navigationHooks';
import type {ImportResult} from '@store/importActions';
import {spacing} from '@theme/tokens';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {ColumnMappingSheet} from './ColumnMappingSheet';
import {FileCard} from './FileCard';
import {PreviewList} from './PreviewList';
import {ReviewFooter} from './ReviewFooter';

const SKELETON_HEIGHTS = [76, 220, 170];

interface ReviewStepProps {
  file: ImportFile;
  /** The progress of reading another file. */
  readFraction: number | null;
  onChooseFile(): void;
  onImported(result: ImportResult): void;
}

export function ReviewStep({
  file,
  readFraction,
  onChooseFile,
  onImported,
}: ReviewStepProps) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const contentPadding = useContentPadding({hasFooter: true});
  const review = useImportReview(file, onImported);
  const {plannedImport, mappingError, isSaving} = review;
  const [isMappingVisible, setIsMappingVisible] = useState(false);
  const openMapping = () => setIsMappingVisible(true);

  return (
    <ScreenFrame
      header={
        <ScreenHeader title={t('import.title')} onBack={navigation.goBack}>
          <Chip
            label={t('import.changeFile')}
            isAction
            isDisabled={isSaving}
            onPress={onChooseFile}
          />
        </ScreenHeader>
      }
      footer={
        mappingError ? (
          <Button label={t('import.columns.open')} onPress={openMapping} />
        ) : (
          <ReviewFooter review={review} readFraction={readFraction} />
        )
      }>
      <Column isFlexible style={isSaving && styles.inert}>
        {plannedImport ? (
          <PreviewList
            review={review}
            plannedImport={plannedImport}
            onOpenMapping={openMapping}
          />
        ) : (
          <ScrollView
            contentContainerStyle={[styles.placeholder, contentPadding]}>
            <FileCard review={review} onOpenMapping={openMapping} />
            {mappingError ? (
              <EmptyState
                icon={faTableColumns}
                title={t('import.columns.neededTitle')}
                message={t(`import.mappingError.${mappingError}`)}
              />
            ) : (
              SKELETON_HEIGHTS.map(height => (
                <Skeleton key={height} height={height} />
              ))
            )}
          </ScrollView>
        )}
      </Column>
      <ColumnMappingSheet
        isVisible={isMappingVisible}
        review={review}
        onClose={() => setIsMappingVisible(false)}
      />
      <DiscardDialog
        {...review.discardDialogProps}
        kind={isSaving ? 'stopImport' : 'discard'}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  placeholder: {flexGrow: 1, gap: spacing.cardGap},
  inert: {pointerEvents: 'none'},
});
