import type {FormScrollHandle} from '@components/organisms/FormScrollView';
import type {ProfileControl} from '@hooks/settings/useProfileForm';
import {ProfileFields} from '@screens/shared/profile/ProfileFields';
import {StepScreen, type StepProgress} from '@screens/shared/setup/StepScreen';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';

interface ProfileStepProps {
  progress: StepProgress;
  control: ProfileControl;
  onContinue(): void;
}

export function ProfileStep({progress, control, onContinue}: ProfileStepProps) {
  const {t} = useTranslation();
  const scrollRef = useRef<FormScrollHandle>(null);
  return (
    <StepScreen
      progress={progress}
      title={t('onboarding.profile.title')}
      description={t('onboarding.profile.description')}
      action={{label: t('common.continue'), onPress: onContinue}}
      scrollRef={scrollRef}>
      <ProfileFields control={control} scrollRef={scrollRef} />
    </StepScreen>
  );
}
