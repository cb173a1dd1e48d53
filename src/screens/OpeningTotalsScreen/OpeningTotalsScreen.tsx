import {Divider} from '@components/atoms/Divider';
import {Callout} from '@components/molecules/Callout';
import {HoursHeadline} from '@components/molecules/HoursHeadline';
import {ListCard} from '@components/molecules/ListCard';
import {ListRow} from '@components/molecules/ListRow';
import {ScreenHeader} from '@components/molecules/ScreenHeader';
import {SectionHeader} from '@components/molecules/SectionHeader';
import {StatRow} from '@components/molecules/StatRow';
import {SummaryCard} from '@components/molecules/SummaryCard';
import {ScrollScreen} from '@components/templates/ScrollScreen';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {
  useOpeningTotals,
  type AirframeTotal,
} from '@hooks/planning/useOpeningTotals';
import {useRecordModal} from '@hooks/useRecordModal';
import {useStackNavigation} from '@navigation/navigationHooks';
import {NoAirframesState} from '@screens/shared/NoAirframesState';
import {useTranslation} from 'react-i18next';
import {AirframeTotalRow} from './partials/AirframeTotalRow';
import {OpeningTotalSheet} from './partials/OpeningTotalSheet';

export function OpeningTotalsScreen() {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const {airframeTotals, careerTenths, openingTenths} = useOpeningTotals();
  const editor = useRecordModal<AirframeTotal>();
  const title = t('planning.totals.title');
  const header = <ScreenHeader title={title} onBack={navigation.goBack} />;

  if (airframeTotals.length === 0) {
    return (
      <ScrollScreen header={header}>
        <NoAirframesState />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen header={header}>
      <SummaryCard>
        <HoursHeadline
          title={t('planning.totals.career')}
          tenths={careerTenths}
        />
        <Divider />
        <StatRow
          stats={[
            {label: title, tenths: openingTenths},
            {
              label: t('planning.totals.logged'),
              tenths: careerTenths - openingTenths,
            },
          ]}
        />
      </SummaryCard>
      <SectionHeader title={t('planning.totals.byAirframe')} />
      <ListCard>
        {airframeTotals.map(airframeTotal => (
          <AirframeTotalRow
            key={airframeTotal.openingTotal.airframeId}
            airframeTotal={airframeTotal}
            onPress={() => editor.open(airframeTotal)}
          />
        ))}
        <ListRow
          icon={faPlus}
          title={t('settings.airframes.add')}
          onPress={() => navigation.navigate('AddAirframe')}
        />
      </ListCard>
      <Callout message={t('planning.totals.hint')} />
      {editor.record && (
        <OpeningTotalSheet
          key={editor.key}
          isVisible={editor.isVisible}
          airframeTotal={editor.record}
          onClose={editor.close}
        />
      )}
    </ScrollScreen>
  );
}
