import {Button} from '@components/atoms/Button';
import {Divider} from '@components/atoms/Divider';
import {Column} from '@components/atoms/Stack';
import {Text} from '@components/atoms/Text';
import {ProgressStatus} from '@components/molecules/ProgressStatus';
import {ScreenHeader} from '@components/molecules/ScreenHeader';
import {SummaryCard} from '@components/molecules/SummaryCard';
import {ScrollScreen} from '@components/templates/ScrollScreen';
import {faFileImport} from '@fortawesome/free-solid-svg-icons/faFileImport';
import {useStackNavigation} from '@navigation/navigationHooks';
import {useTranslation} from 'react-i18next';
import {ImportHistory} from './ImportHistory';
import {TemplateList} from './TemplateList';

interface StartStepProps {
  readFraction: number | null;
  onChooseFile(): void;
}

export function StartStep({readFraction, onChooseFile}: StartStepProps) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  return (
    <ScrollScreen
      header={
        <ScreenHeader title={t('import.title')} onBack={navigation.goBack} />
      }
      footer={
        <>
          <ProgressStatus
            label={t('import.progress.reading')}
            fraction={readFraction}
          />
          <Button
            label={t('import.chooseFile')}
            icon={faFileImport}
            isBusy={readFraction !== null}
            onPress={onChooseFile}
          />
        </>
      }>
      <SummaryCard>
        <Column gap="xs">
          <Text variant="overline" color="accent">
            {t('import.intro.overline')}
          </Text>
          <Text variant="figure">{t('import.intro.title')}</Text>
          <Text>{t('import.intro.message')}</Text>
        </Column>
        <Divider />
        <Text variant="caption" isSecondary>
          {t('import.intro.privacy')}
        </Text>
      </SummaryCard>
      <ImportHistory />
      <TemplateList />
    </ScrollScreen>
  );
}
