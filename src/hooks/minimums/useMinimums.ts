import {createDefaultRule, type RuleDraft} from '@bladetime/core';
import {useShowToast} from '@components/organisms/Toast';
import {useAirframeOptions} from '@hooks/useAirframeOptions';
import {useLogbook} from '@hooks/useLogbook';
import {useRecordModal} from '@hooks/useRecordModal';
import {useRuntime} from '@hooks/useRuntime';
import {t} from '@i18n/i18n';
import {deleteRule, saveRule} from '@store/ruleActions';
import {useState} from 'react';
import {v4 as generateUuid} from 'uuid';

export function useMinimums(initialAirframeId: string | undefined) {
  const {logbook} = useRuntime();
  const showToast = useShowToast();
  const rules = useLogbook(state => state.rules);
  const [selectedId, selectAirframe] = useState(initialAirframeId);
  const editor = useRecordModal<RuleDraft>();

  // A sync can leave a live rule on a deleted airframe.
  const airframeOptions = useAirframeOptions(
    rules.map(rule => rule.airframeId),
  );
  const selectedOption =
    airframeOptions.find(({value}) => value === selectedId) ??
    airframeOptions[0];

  return {
    airframeOptions,
    selectedOption,
    selectAirframe,
    rules: rules.filter(rule => rule.airframeId === selectedOption?.value),
    editor,
    openNewRule: (airframeId: string) =>
      editor.open(createDefaultRule(generateUuid(), airframeId)),
    saveRule: async (rule: RuleDraft) => {
      await saveRule(logbook, rule);
      showToast(t('minimums.saved'));
    },
    deleteRule: async (rule: RuleDraft) => {
      await deleteRule(logbook, rule);
      showToast(t('minimums.deleted'));
      editor.close();
    },
  };
}
