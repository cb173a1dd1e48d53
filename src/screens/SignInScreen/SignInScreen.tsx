import {SegmentedControl} from '@components/molecules/SegmentedControl';
import type {SignInMode} from '@hooks/account/useSignInForm';
import {useIsSignedIn} from '@hooks/sync/useSyncStore';
import {useLogbook} from '@hooks/useLogbook';
import {SignInForm} from '@screens/shared/account/SignInForm';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FirstSync} from './partials/FirstSync';

const MODES: readonly SignInMode[] = ['login', 'register'];

export function SignInScreen() {
  const {t} = useTranslation();
  const isSignedIn = useIsSignedIn();
  const hasProfile = useLogbook(state => state.profile !== null);
  const [mode, setMode] = useState<SignInMode>('login');

  if (isSignedIn && !hasProfile) {
    return <FirstSync />;
  }
  return (
    <SignInForm
      mode={mode}
      modeControl={
        <SegmentedControl
          label={t('account.form.modeLabel')}
          options={MODES.map(value => ({
            value,
            label: t(`account.form.${value}.title`),
          }))}
          value={mode}
          onChange={setMode}
        />
      }
    />
  );
}
