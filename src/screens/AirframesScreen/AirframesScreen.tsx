import {Button} from '@components/atoms/Button';
import {Hours} from '@components/atoms/Hours';
import {Column} from '@components/atoms/Stack';
import {Text} from '@components/atoms/Text';
import {ListCard} from '@components/molecules/ListCard';
import {ListRow} from '@components/molecules/ListRow';
import {ScreenHeader} from '@components/molecules/ScreenHeader';
import {ScrollScreen} from '@components/templates/ScrollScreen';
import {faHelicopter} from '@fortawesome/free-solid-svg-icons/faHelicopter';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {
  useAirframeSummaries,
  type AirframeSummary,
} from '@hooks/settings/useAirframeSummaries';
import {useRecordModal} from '@hooks/useRecordModal';
import {useStackNavigation} from '@navigation/navigationHooks';
import {NoAirframesState} from '@screens/shared/NoAirframesState';
import {useHasLargeText} from '@theme/useHasLargeText';
import {useTranslation} from 'react-i18next';
import {formatRecordCounts} from './mappers';
import {AirframeSheet} from './partials/AirframeSheet';

export function AirframesScreen() {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const summaries = useAirframeSummaries();
  const editor = useRecordModal<AirframeSummary>();
  const hasLargeText = useHasLargeText();
  const hasAirframes = summaries.length > 0;

  return (
    <ScrollScreen
      header={
        <ScreenHeader
          title={t('settings.airframes.title')}
          onBack={navigation.goBack}
        />
      }
      footer={
        hasAirframes && (
          <Button
            icon={faPlus}
            label={t('settings.airframes.add')}
            onPress={() => navigation.navigate('AddAirframe')}
          />
        )
      }>
      {hasAirframes ? (
        <>
          <ListCard>
            {summaries.map(summary => (
              <ListRow
                key={summary.airframe.id}
                icon={hasLargeText ? undefined : faHelicopter}
                title={summary.airframe.name}
                subtitle={formatRecordCounts(summary)}
                trailing={
                  <Column align="flex-end">
                    <Hours tenths={summary.careerTenths} />
                    <Text variant="caption" isSecondary>
                      {t('settings.airframes.career')}
                    </Text>
                  </Column>
                }
                onPress={() => editor.open(summary)}
              />
            ))}
          </ListCard>
          <Text variant="caption" isSecondary isCentered>
            {t('settings.airframes.hint')}
          </Text>
        </>
      ) : (
        <NoAirframesState />
      )}
      {editor.record && (
        <AirframeSheet
          key={editor.key}
          isVisible={editor.isVisible}
          summary={editor.record}
          onClose={editor.close}
        />
      )}
    </ScrollScreen>
  );
}
