import {ListRow} from '@components/molecules/ListRow';
import {faUsers} from '@fortawesome/free-solid-svg-icons/faUsers';
import {useMembership} from '@hooks/unit/useMembership';
import {useStackNavigation} from '@navigation/navigationHooks';
import {useTranslation} from 'react-i18next';

export function UnitRow() {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const membership = useMembership();
  return (
    <ListRow
      icon={faUsers}
      title={t('unit.title')}
      value={membership?.unit.name}
      onPress={() => navigation.navigate('Unit')}
    />
  );
}
