import {ListCard} from '@components/molecules/ListCard';
import {ListRow} from '@components/molecules/ListRow';
import {ScreenHeader} from '@components/molecules/ScreenHeader';
import {SectionHeader} from '@components/molecules/SectionHeader';
import {ScrollScreen} from '@components/templates/ScrollScreen';
import {faCircleInfo} from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import {faClockRotateLeft} from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import {faFileExport} from '@fortawesome/free-solid-svg-icons/faFileExport';
import {faFileImport} from '@fortawesome/free-solid-svg-icons/faFileImport';
import {faHelicopter} from '@fortawesome/free-solid-svg-icons/faHelicopter';
import {faListCheck} from '@fortawesome/free-solid-svg-icons/faListCheck';
import {faUser} from '@fortawesome/free-solid-svg-icons/faUser';
import {useOpenImport} from '@hooks/import/useOpenImport';
import {useLogbook} from '@hooks/useLogbook';
import {useRefreshControl} from '@hooks/useRefreshControl';
import {useStackNavigation} from '@navigation/navigationHooks';
import {useTranslation} from 'react-i18next';
import {AccountCard} from './partials/AccountCard';
import {AppearanceRow} from './partials/AppearanceRow';
import {DeleteAllDataRow} from './partials/DeleteAllDataRow';
import {PlanningSection} from './partials/PlanningSection';
import {UnitRow} from './partials/UnitRow';

export function SettingsScreen() {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const openImport = useOpenImport();
  const refreshControl = useRefreshControl();
  const airframeCount = useLogbook(state => state.airframes.length);
  const ruleCount = useLogbook(state => state.rules.length);

  return (
    <ScrollScreen
      header={<ScreenHeader title={t('common.tabs.Settings')} />}
      refreshControl={refreshControl}>
      <AccountCard />
      <SectionHeader title={t('settings.sections.logbook')} />
      <ListCard>
        <ListRow
          icon={faUser}
          title={t('settings.profile.title')}
          onPress={() => navigation.navigate('Profile')}
        />
        <ListRow
          icon={faHelicopter}
          title={t('settings.airframes.title')}
          value={String(airframeCount)}
          onPress={() => navigation.navigate('Airframes')}
        />
        <ListRow
          icon={faListCheck}
          title={t('minimums.title')}
          value={String(ruleCount)}
          onPress={() => navigation.navigate('Minimums')}
        />
        <ListRow
          icon={faClockRotateLeft}
          title={t('planning.totals.title')}
          onPress={() => navigation.navigate('OpeningTotals')}
        />
        <UnitRow />
        <AppearanceRow />
      </ListCard>
      <PlanningSection />
      <SectionHeader title={t('settings.sections.data')} />
      <ListCard>
        <ListRow
          icon={faFileImport}
          title={t('settings.import')}
          onPress={openImport}
        />
        <ListRow
          icon={faFileExport}
          title={t('settings.exportAll')}
          onPress={() => navigation.navigate('ExportAll')}
        />
        <DeleteAllDataRow />
      </ListCard>
      <SectionHeader title={t('settings.sections.app')} />
      <ListCard>
        <ListRow
          icon={faCircleInfo}
          title={t('settings.about.title')}
          onPress={() => navigation.navigate('About')}
        />
      </ListCard>
    </ScrollScreen>
  );
}
