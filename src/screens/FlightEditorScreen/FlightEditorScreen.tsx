import {EmptyState} from '@components/molecules/EmptyState';
import {ScreenHeader} from '@components/molecules/ScreenHeader';
import {ScrollScreen} from '@components/templates/ScrollScreen';
import {faHelicopter} from '@fortawesome/free-solid-svg-icons/faHelicopter';
import {useFlightEntry} from '@hooks/flights/useFlightEntry';
import {useStackNavigation} from '@navigation/navigationHooks';
import {useTranslation} from 'react-i18next';
import {FlightForm} from './partials/FlightForm';

export function FlightEditorScreen() {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const {entry, startFollowUp} = useFlightEntry();

  if (entry) {
    return (
      <FlightForm
        key={entry.openedFlight.id}
        entry={entry}
        onAddAnother={startFollowUp}
      />
    );
  }
  return (
    <ScrollScreen
      header={
        <ScreenHeader
          title={t('flights.editor.editTitle')}
          backKind="close"
          onBack={navigation.goBack}
        />
      }>
      <EmptyState
        icon={faHelicopter}
        title={t('flights.editor.missing.title')}
        message={t('flights.editor.missing.message')}
        actions={[{label: t('common.back'), onPress: navigation.goBack}]}
      />
    </ScrollScreen>
  );
}
