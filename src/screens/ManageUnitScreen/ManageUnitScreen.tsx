import {ScreenHeader} from '@components/molecules/ScreenHeader';
import {ScreenFrame} from '@components/templates/ScreenFrame';
import {useMembership} from '@hooks/unit/useMembership';
import {useUnitChange} from '@hooks/unit/useUnitChange';
import {useStackNavigation} from '@navigation/navigationHooks';
import {NoAccessScreen} from '@screens/shared/unit/NoAccessScreen';
import {UnitChangeDialog} from '@screens/shared/unit/UnitChangeDialog';
import {useTranslation} from 'react-i18next';
import {Roster} from './partials/Roster';

export function ManageUnitScreen() {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const membership = useMembership();
  const unitChange = useUnitChange();
  const title = t('unit.manage.title');

  return (
    <>
      {membership?.role === 'commander' ? (
        <ScreenFrame
          header={<ScreenHeader title={title} onBack={navigation.goBack} />}>
          <Roster
            membership={membership}
            onSelectChange={unitChange.setChange}
          />
        </ScreenFrame>
      ) : (
        <NoAccessScreen title={title} />
      )}
      <UnitChangeDialog {...unitChange} />
    </>
  );
}
