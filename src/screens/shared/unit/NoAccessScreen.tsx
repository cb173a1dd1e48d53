import {EmptyState} from '@components/molecules/EmptyState';
import {faLock} from '@fortawesome/free-solid-svg-icons/faLock';
import {faUsersSlash} from '@fortawesome/free-solid-svg-icons/faUsersSlash';
import {useMembership} from '@hooks/unit/useMembership';
import {useLogbook} from '@hooks/useLogbook';
import {useStackNavigation} from '@navigation/navigationHooks';
import {useTranslation} from 'react-i18next';
import {MembershipGate} from './MembershipGate';
import {UnitScrollScreen} from './UnitScrollScreen';

/** Replaces a commander's screen when the session, the membership or the role ends. */
export function NoAccessScreen({title}: {title: string}) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const membership = useMembership();
  const formerUnitName = useLogbook(state => state.formerUnitName);

  const explanation = membership
    ? {
        icon: faLock,
        title: t('unit.noAccess.memberTitle'),
        message: t('unit.noAccess.memberMessage', {
          unitName: membership.unit.name,
        }),
      }
    : {
        icon: faUsersSlash,
        title: t('unit.noAccess.noUnitTitle'),
        message: formerUnitName
          ? t('unit.membershipEnded', {unitName: formerUnitName})
          : t('unit.noAccess.noUnitMessage'),
      };
  const action = {
    label: t(membership ? 'unit.noAccess.memberAction' : 'unit.entryMode'),
    onPress: () => navigation.popTo('Unit'),
  };

  return (
    <MembershipGate title={title}>
      <UnitScrollScreen title={title}>
        <EmptyState {...explanation} actions={[action]} />
      </UnitScrollScreen>
    </MembershipGate>
  );
}
