import {Button} from '@components/atoms/Button';
import {Callout} from '@components/molecules/Callout';
import {ScreenHeader} from '@components/molecules/ScreenHeader';
import {DiscardDialog} from '@components/organisms/DiscardDialog';
import {ScrollScreen} from '@components/templates/ScrollScreen';
import {useProfileEditor} from '@hooks/settings/useProfileEditor';
import {useStackNavigation} from '@navigation/navigationHooks';
import {ProfileFields} from '@screens/shared/profile/ProfileFields';
import {useTranslation} from 'react-i18next';

export function ProfileScreen() {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const {control, save, isPeriodChanged, discardDialogProps} =
    useProfileEditor();
  return (
    <ScrollScreen
      header={
        <ScreenHeader
          title={t('settings.profile.title')}
          onBack={navigation.goBack}
        />
      }
      footer={
        <Button
          label={t('settings.profile.save')}
          isBusy={save.isBusy}
          onPress={save.run}
        />
      }>
      <ProfileFields control={control} />
      {isPeriodChanged && (
        <Callout tone="amber" message={t('settings.profile.periodChanged')} />
      )}
      <DiscardDialog {...discardDialogProps} />
    </ScrollScreen>
  );
}
