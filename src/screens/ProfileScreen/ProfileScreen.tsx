import {Button} from '@components/atoms/Button';
import {Callout} from '@components/molecules/Callout';
import {ScreenHeader} from '@components/molecules/ScreenHeader';
import {Dialog} from '@components/organisms/Dialog';
import {DiscardDialog} from '@components/organisms/DiscardDialog';
import {ScrollScreen} from '@components/templates/ScrollScreen';
import {faCalendar} from '@fortawesome/free-solid-svg-icons/faCalendar';
import {useProfileEditor} from '@hooks/settings/useProfileEditor';
import {useStackNavigation} from '@navigation/navigationHooks';
import {ProfileFields} from '@screens/shared/profile/ProfileFields';
import {useTranslation} from 'react-i18next';

export function ProfileScreen() {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const editor = useProfileEditor();
  const {control, save, isPeriodChanged, affectedRuleNames} = editor;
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
          onPress={editor.requestSave}
        />
      }>
      <ProfileFields control={control} />
      {isPeriodChanged && (
        <Callout
          tone="amber"
          icon={faCalendar}
          message={t('settings.profile.periodChanged')}
        />
      )}
      <Dialog
        isVisible={affectedRuleNames.length > 0}
        tone="amber"
        icon={faCalendar}
        title={t('settings.profile.periodDialog.title')}
        message={t('settings.profile.periodDialog.message', {
          names: affectedRuleNames.join(', '),
        })}
        actions={[
          {
            label: t('settings.profile.periodDialog.confirm'),
            isBusy: save.isBusy,
            onPress: save.run,
          },
        ]}
        onCancel={editor.cancelPeriodChange}
      />
      <DiscardDialog {...editor.discardDialogProps} />
    </ScrollScreen>
  );
}
