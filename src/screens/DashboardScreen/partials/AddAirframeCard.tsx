import {ListCard} from '@components/molecules/ListCard';
import {ListRow} from '@components/molecules/ListRow';
import {faHelicopter} from '@fortawesome/free-solid-svg-icons/faHelicopter';
import {useStackNavigation} from '@navigation/navigationHooks';
import {useTranslation} from 'react-i18next';

/** Replaces the empty state when the Dashboard has other cards. */
export function AddAirframeCard({isCommander}: {isCommander: boolean}) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  return (
    <ListCard>
      <ListRow
        icon={faHelicopter}
        title={t('currency.empty.addAirframe')}
        subtitle={t(
          isCommander ? 'unit.dashboard.ownLogbook' : 'currency.empty.hint',
        )}
        onPress={() => navigation.navigate('AddAirframe')}
      />
    </ListCard>
  );
}
