import {EmptyState} from '@components/molecules/EmptyState';
import {faLock} from '@fortawesome/free-solid-svg-icons/faLock';
import {faUsersSlash} from '@fortawesome/free-solid-svg-icons/faUsersSlash';
import {useIsSignedIn} from '@hooks/sync/useSyncStore';
import {useMembership} from '@hooks/unit/useMembership';
import {useLogbook} from '@hooks/useLogbook';
import {useStackNavigation} from '@navigation/navigationHooks';
import {useTranslation} from 'react-i18next';
import {SignedOutState} from './SignedOutState';
import {UnitScrollScreen} from './UnitScrollScreen';

/** Replaces a commander's screen when the session, the membership or the role ends. */
export function NoAccessScreen({title}: {title: string}) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const isSignedIn = useIsSignedIn();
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
    label: t('unit.noAccess.openUnit'),
    onPress: () => navigation.popTo('Unit'),
  };

  return (
    <UnitScrollScreen title={title}>
      {isSignedIn ? (
        <EmptyState {...explanation} actions={[action]} />
      ) : (
        <SignedOutState />
      )}
    </UnitScrollScreen>
  );
}
