import {useShowToast} from '@components/organisms/Toast';
import {useAsyncAction} from '@hooks/useAsyncAction';
import {useDiscardGuard} from '@hooks/useDiscardGuard';
import {useProfile} from '@hooks/useProfile';
import {useRuntime} from '@hooks/useRuntime';
import {t} from '@i18n/i18n';
import {useStackNavigation} from '@navigation/navigationHooks';
import {saveProfile} from '@store/profileActions';
import {useState} from 'react';
import {useProfileForm} from './useProfileForm';

export function useProfileEditor() {
  const {logbook} = useRuntime();
  const navigation = useStackNavigation();
  const showToast = useShowToast();
  // The save extends the version that was opened, even if a pull replaces it meanwhile.
  const [openedProfile] = useState(useProfile());
  const {control, formState, handleSubmit} = useProfileForm(openedProfile);
  const discardGuard = useDiscardGuard(formState.isDirty);

  const save = useAsyncAction(
    handleSubmit(async values => {
      await saveProfile(logbook, {...openedProfile, ...values});
      showToast(t('settings.profile.saved'));
      discardGuard.allowLeaving();
      navigation.goBack();
    }),
  );

  return {
    control,
    save,
    isPeriodChanged: Boolean(formState.dirtyFields.periodStartMonth),
    discardDialogProps: discardGuard.dialogProps,
  };
}
