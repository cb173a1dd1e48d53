import {Callout} from '@components/molecules/Callout';
import {EmptyState} from '@components/molecules/EmptyState';
import {faUsers} from '@fortawesome/free-solid-svg-icons/faUsers';
import {useOpenSignIn} from '@hooks/account/useOpenSignIn';
import {useLogbook} from '@hooks/useLogbook';
import {useTranslation} from 'react-i18next';

export function SignedOutState() {
  const {t} = useTranslation();
  const openSignIn = useOpenSignIn();
  const isStopPending = useLogbook(state => state.isStopSharingPending);
  const hasAccount = useLogbook(state => state.account !== null);
  const messageKey = hasAccount ? 'hasAccount' : 'noAccount';
  return (
    <>
      {isStopPending && (
        <Callout tone="amber" message={t('unit.signedOut.stopPending')} />
      )}
      <EmptyState
        icon={faUsers}
        title={t(`unit.signedOut.${messageKey}.title`)}
        message={t(`unit.signedOut.${messageKey}.message`)}
        actions={[{label: t('account.signIn'), onPress: openSignIn}]}
      />
    </>
  );
}
