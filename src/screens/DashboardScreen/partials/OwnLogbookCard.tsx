import {ListCard} from '@components/molecules/ListCard';
import {ListRow} from '@components/molecules/ListRow';
import {faHelicopter} from '@fortawesome/free-solid-svg-icons/faHelicopter';
import {useStackNavigation} from '@navigation/navigationHooks';
import {useTranslation} from 'react-i18next';

/** Replaces the empty state for a commander, who may never log a flight. */
export function OwnLogbookCard() {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  return (
    <ListCard>
      <ListRow
        icon={faHelicopter}
        title={t('currency.empty.addAirframe')}
        subtitle={t('unit.dashboard.ownLogbook')}
        onPress={() => navigation.navigate('AddAirframe')}
      />
    </ListCard>
  );
}
