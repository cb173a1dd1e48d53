import {MAX_AIRFRAME_NAME_LENGTH} from '@bladetime/core';
import {Chip} from '@components/atoms/Chip';
import {IconButton} from '@components/atoms/IconButton';
import {ChipGroup} from '@components/molecules/ChipGroup';
import {ListCard} from '@components/molecules/ListCard';
import {ListRow} from '@components/molecules/ListRow';
import {SectionHeader} from '@components/molecules/SectionHeader';
import {faHelicopter} from '@fortawesome/free-solid-svg-icons/faHelicopter';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import type {AirframeSelection} from '@hooks/setup/useAirframeSelection';
import {useTranslation} from 'react-i18next';
import {ControlledTextField} from '../ControlledTextField';
import {StepScreen, type StepProgress} from './StepScreen';

interface AirframesStepProps {
  progress: StepProgress;
  selection: AirframeSelection;
  onContinue(): void;
  onSkip?(): void;
}

export function AirframesStep({
  progress,
  selection,
  onContinue,
  onSkip,
}: AirframesStepProps) {
  const {t} = useTranslation();
  const {names, commonNames, toggleName, addTypedName} = selection;
  return (
    <StepScreen
      progress={progress}
      title={t('onboarding.airframes.title')}
      description={t('onboarding.airframes.description')}
      action={{
        label: t('common.continue'),
        onPress: () => selection.submitSelection(onContinue),
      }}
      onSkip={onSkip}>
      <ControlledTextField
        control={selection.control}
        name="name"
        label={t('onboarding.airframes.name')}
        placeholder={t('onboarding.airframes.placeholder')}
        invalidMessage={selection.invalidMessage}
        maxLength={MAX_AIRFRAME_NAME_LENGTH}
        autoCapitalize="characters"
        onSubmitEditing={() => addTypedName()}
        trailing={
          <IconButton
            icon={faPlus}
            color="link"
            label={t('onboarding.airframes.add')}
            onPress={addTypedName}
          />
        }
      />
      <ChipGroup role="group" aria-label={t('onboarding.airframes.common')}>
        {commonNames.map(name => (
          <Chip
            key={name}
            role="checkbox"
            label={name}
            isSelected={names.includes(name)}
            onPress={() => toggleName(name)}
          />
        ))}
      </ChipGroup>
      {names.length > 0 && <SelectedAirframes {...selection} />}
    </StepScreen>
  );
}

function SelectedAirframes({
  names,
  primaryName,
  toggleName,
}: AirframeSelection) {
  const {t} = useTranslation();
  return (
    <>
      <SectionHeader title={t('onboarding.airframes.selected')} />
      <ListCard>
        {names.map(name => (
          <ListRow
            key={name}
            icon={faHelicopter}
            title={name}
            subtitle={name === primaryName && t('onboarding.airframes.primary')}
            trailing={
              <IconButton
                icon={faXmark}
                color="textSecondary"
                label={t('onboarding.airframes.remove', {name})}
                onPress={() => toggleName(name)}
              />
            }
          />
        ))}
      </ListCard>
    </>
  );
}
