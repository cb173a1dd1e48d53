import {deriveAirframeId, type Airframe} from '@bladetime/core';
import {useShowToast} from '@components/organisms/Toast';
import {useAirframeNameForm} from '@hooks/useAirframeNameForm';
import {useAsyncAction} from '@hooks/useAsyncAction';
import {useRuntime} from '@hooks/useRuntime';
import {useSheetDiscardGuard} from '@hooks/useSheetDiscardGuard';
import {t} from '@i18n/i18n';
import {deleteAirframe, renameAirframe} from '@store/airframeActions';
import type {LiveRecords} from '@store/logbookState';
import {useState} from 'react';

/** A deleted airframe is in use while it has flights or an opening total. */
function isAirframeInUse(
  {airframes, flights, openingTotals}: LiveRecords,
  id: string,
): boolean {
  return (
    airframes.some(airframe => airframe.id === id) ||
    [...openingTotals, ...flights].some(record => record.airframeId === id)
  );
}

export function useAirframeEditor(airframe: Airframe, onClose: () => void) {
  const {logbook} = useRuntime();
  const showToast = useShowToast();
  const {control, formState, handleSubmit} = useAirframeNameForm(airframe.name);
  const discardGuard = useSheetDiscardGuard(formState.isDirty, onClose);
  const [mergeTargetName, setMergeTargetName] = useState<string | null>(null);

  const rename = useAsyncAction(async (name: string) => {
    await renameAirframe(logbook, airframe, name);
    showToast(
      t('settings.airframes.renamed', {source: airframe.name, target: name}),
    );
    onClose();
  });

  const submitName = handleSubmit(async ({name}) => {
    const targetId = deriveAirframeId(name);
    if (name === airframe.name) {
      onClose();
    } else if (
      targetId !== airframe.id &&
      isAirframeInUse(logbook.getState(), targetId)
    ) {
      setMergeTargetName(name);
    } else {
      await rename.run(name);
    }
  });

  return {
    control,
    discardGuard,
    rename,
    submitName: () => submitName(),
    /** Set while a rename that would merge two airframes awaits confirmation. */
    mergeTargetName,
    cancelMerge: () => setMergeTargetName(null),
    deleteAirframe: async () => {
      await deleteAirframe(logbook, airframe);
      showToast(t('settings.airframes.deleted', {name: airframe.name}));
      onClose();
    },
  };
}
