import {remapColumn} from '@bladetime/core';
import {Button} from '@components/atoms/Button';
import {IconTile} from '@components/atoms/IconTile';
import {Callout} from '@components/molecules/Callout';
import {DividedList} from '@components/molecules/ListCard';
import {ListRow} from '@components/molecules/ListRow';
import {OptionSheet} from '@components/organisms/OptionSheet';
import {Sheet} from '@components/organisms/Sheet';
import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import {faMinus} from '@fortawesome/free-solid-svg-icons/faMinus';
import {faTableColumns} from '@fortawesome/free-solid-svg-icons/faTableColumns';
import type {ImportReview} from '@hooks/import/useImportReview';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  buildFieldOptions,
  describeColumns,
  getFieldLabel,
} from '../mappers/columnMappers';

interface ColumnMappingSheetProps {
  isVisible: boolean;
  review: ImportReview;
  onClose(): void;
}

export function ColumnMappingSheet({
  isVisible,
  review,
  onClose,
}: ColumnMappingSheetProps) {
  const {t} = useTranslation();
  const {file, mappingError, updateOptions} = review;
  const {mapping} = review.options;
  const columns = useMemo(() => describeColumns(file.table), [file.table]);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [isFieldSheetVisible, setIsFieldSheetVisible] = useState(false);

  return (
    <Sheet
      isVisible={isVisible}
      title={t('import.columns.title')}
      subtitle={t('import.columns.subtitle')}
      footer={<Button label={t('common.done')} onPress={onClose} />}
      onClose={onClose}>
      {mappingError && (
        <Callout
          tone="amber"
          icon={faTableColumns}
          message={t(`import.mappingError.${mappingError}`)}
        />
      )}
      <DividedList>
        {columns.map(({title, sample}, columnIndex) => (
          <ListRow
            key={columnIndex}
            leading={
              <IconTile
                icon={mapping[columnIndex] ? faCheck : faMinus}
                tone={mapping[columnIndex] ? 'info' : 'neutral'}
                size={28}
              />
            }
            title={title}
            subtitle={sample}
            value={getFieldLabel(mapping[columnIndex])}
            onPress={() => {
              setSelectedIndex(columnIndex);
              setIsFieldSheetVisible(true);
            }}
          />
        ))}
      </DividedList>
      <OptionSheet
        isVisible={isFieldSheetVisible}
        title={columns[selectedIndex]?.title ?? ''}
        subtitle={columns[selectedIndex]?.sample}
        options={buildFieldOptions()}
        value={mapping[selectedIndex]}
        onSelect={field =>
          updateOptions({mapping: remapColumn(mapping, selectedIndex, field)})
        }
        onClose={() => setIsFieldSheetVisible(false)}
      />
    </Sheet>
  );
}
