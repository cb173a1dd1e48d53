import {formatImportTemplate, type ImportTemplateType} from '@bladetime/core';
import {Icon} from '@components/atoms/Icon';
import {ListCard} from '@components/molecules/ListCard';
import {ListRow} from '@components/molecules/ListRow';
import {SectionHeader} from '@components/molecules/SectionHeader';
import {faArrowUpFromBracket} from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import {faTableList} from '@fortawesome/free-solid-svg-icons/faTableList';
import {useFileExport} from '@hooks/useFileExport';
import {useTranslation} from 'react-i18next';

const TEMPLATE_TYPES: readonly ImportTemplateType[] = [
  'flightRecords',
  'form2408',
];

export function TemplateList() {
  const {t} = useTranslation();
  const shareAction = useFileExport((type: ImportTemplateType) => ({
    baseName: t('import.templates.fileName', {
      source: t(`import.sourceType.${type}`),
    }),
    format: 'csv',
    content: formatImportTemplate(type),
  }));

  return (
    <>
      <SectionHeader title={t('import.templates.title')} />
      <ListCard>
        {TEMPLATE_TYPES.map(type => (
          <ListRow
            key={type}
            icon={faTableList}
            title={t(`import.sourceType.${type}`)}
            subtitle={t(`import.sourceDescription.${type}`)}
            aria-label={t('import.templates.share', {
              source: t(`import.sourceType.${type}`),
            })}
            trailing={<Icon icon={faArrowUpFromBracket} color="link" />}
            onPress={() => shareAction.run(type)}
          />
        ))}
      </ListCard>
    </>
  );
}
