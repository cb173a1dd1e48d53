import {EmptyState} from '@components/molecules/EmptyState';
import {ScreenHeader} from '@components/molecules/ScreenHeader';
import {ScrollScreen} from '@components/templates/ScrollScreen';
import {faMobileScreen} from '@fortawesome/free-solid-svg-icons/faMobileScreen';
import {useOpenSignIn} from '@hooks/account/useOpenSignIn';
import {useIsSignedIn} from '@hooks/sync/useSyncStore';
import {useStackNavigation} from '@navigation/navigationHooks';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

interface SignedInScreenProps {
  title: string;
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of a screen that needs a session, which can end while the screen is open. */
export function SignedInScreen({title, footer, children}: SignedInScreenProps) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const isSignedIn = useIsSignedIn();
  const openSignIn = useOpenSignIn();
  return (
    <ScrollScreen
      header={<ScreenHeader title={title} onBack={navigation.goBack} />}
      footer={isSignedIn && footer}>
      {isSignedIn ? (
        children
      ) : (
        <EmptyState
          icon={faMobileScreen}
          title={t('account.signedOut.title')}
          message={t('account.signedOut.message')}
          actions={[{label: t('account.signIn'), onPress: openSignIn}]}
        />
      )}
    </ScrollScreen>
  );
}
