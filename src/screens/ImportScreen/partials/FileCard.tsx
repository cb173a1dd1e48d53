import {IMPORT_SOURCE_TYPES} from '@bladetime/core';
import {Button} from '@components/atoms/Button';
import {ListCard} from '@components/molecules/ListCard';
import {ListRow} from '@components/molecules/ListRow';
import {OptionSheet} from '@components/organisms/OptionSheet';
import {faFileCsv} from '@fortawesome/free-solid-svg-icons/faFileCsv';
import type {ImportReview} from '@hooks/import/useImportReview';
import {useIsCompact} from '@theme/useIsCompact';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

interface FileCardProps {
  review: ImportReview;
  onOpenMapping(): void;
}

export function FileCard({review, onOpenMapping}: FileCardProps) {
  const {t} = useTranslation();
  const isCompact = useIsCompact();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const {file, options, updateOptions} = review;

  return (
    <>
      <ListCard>
        <ListRow
          icon={isCompact ? undefined : faFileCsv}
          title={file.name}
          isTitleTruncated
          subtitle={t('import.rowCount', {count: file.table.rows.length})}
          trailing={
            <Button
              variant="link"
              label={t('import.columns.title')}
              onPress={onOpenMapping}
            />
          }
        />
        <ListRow
          title={t('import.sourceType.title')}
          value={t(`import.sourceType.${options.sourceType}`)}
          onPress={() => setIsSheetVisible(true)}
        />
      </ListCard>
      <OptionSheet
        isVisible={isSheetVisible}
        title={t('import.sourceType.title')}
        options={IMPORT_SOURCE_TYPES.map(value => ({
          value,
          label: t(`import.sourceType.${value}`),
          description: t(`import.sourceDescription.${value}`),
        }))}
        value={options.sourceType}
        onSelect={sourceType => updateOptions({sourceType})}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
