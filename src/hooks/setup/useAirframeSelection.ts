import {
  deriveAirframeId,
  MAX_AIRFRAME_NAME_LENGTH,
  type Airframe,
} from '@bladetime/core';
import {toggleValue} from '@hooks/toggleValue';
import {useAirframeNameForm} from '@hooks/useAirframeNameForm';
import {t} from '@i18n/i18n';
import {useState} from 'react';

const COMMON_AIRFRAME_NAMES = [
  'UH-60M',
  'UH-60L',
  'UH-60V',
  'HH-60M',
  'AH-64E',
  'AH-64D',
  'CH-47F',
  'UH-72A',
];

export type AirframeSelection = ReturnType<typeof useAirframeSelection>;

function includesAirframe(names: readonly string[], name: string): boolean {
  return names.map(deriveAirframeId).includes(deriveAirframeId(name));
}

/** The airframes to add, in the order chosen. `existingAirframes` cannot be chosen again. */
export function useAirframeSelection(existingAirframes: readonly Airframe[]) {
  const form = useAirframeNameForm();
  const [names, setNames] = useState<readonly string[]>([]);
  const existingNames = existingAirframes.map(airframe => airframe.name);
  const {errors, isDirty} = form.formState;

  function showError(message: string) {
    form.setError('name', {type: 'selection', message});
  }

  function toggleName(name: string) {
    form.clearErrors();
    setNames(toggleValue(names, name));
  }

  function addTypedName(onAdded?: () => void) {
    void form.handleSubmit(({name}) => {
      if (includesAirframe(existingNames, name)) {
        showError(t('onboarding.airframes.duplicate', {name}));
        return;
      }
      setNames(includesAirframe(names, name) ? names : [...names, name]);
      form.resetField('name');
      onAdded?.();
    })();
  }

  /** A name that is typed but not yet added counts as chosen. */
  function submitSelection(onValid: () => void) {
    if (form.getValues('name').trim() !== '') {
      addTypedName(onValid);
    } else if (names.length === 0) {
      showError(t('onboarding.airframes.required'));
    } else {
      form.clearErrors();
      onValid();
    }
  }

  return {
    names,
    commonNames: COMMON_AIRFRAME_NAMES.filter(
      name => !includesAirframe(existingNames, name),
    ),
    /** The logbook's first airframe, if it is one of `names`. */
    primaryName: existingNames.length === 0 ? names[0] : undefined,
    hasInput: isDirty || names.length > 0,
    control: form.control,
    invalidMessage:
      (errors.name?.type === 'selection' && errors.name.message) ||
      t('settings.airframes.nameError', {max: MAX_AIRFRAME_NAME_LENGTH}),
    toggleName,
    addTypedName,
    submitSelection,
  };
}
