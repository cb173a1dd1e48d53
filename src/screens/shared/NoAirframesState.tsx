import {EmptyState} from '@components/molecules/EmptyState';
import {faHelicopter} from '@fortawesome/free-solid-svg-icons/faHelicopter';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {useStackNavigation} from '@navigation/navigationHooks';
import {useTranslation} from 'react-i18next';

export function NoAirframesState() {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  return (
    <EmptyState
      icon={faHelicopter}
      title={t('settings.airframes.emptyTitle')}
      message={t('settings.airframes.emptyMessage')}
      actions={[
        {
          label: t('settings.airframes.add'),
          icon: faPlus,
          onPress: () => navigation.navigate('AddAirframe'),
        },
      ]}
    />
  );
}
