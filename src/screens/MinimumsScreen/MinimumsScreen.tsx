import {Button} from '@components/atoms/Button';
import {Text} from '@components/atoms/Text';
import {RadioChips} from '@components/molecules/RadioChips';
import {ScreenHeader} from '@components/molecules/ScreenHeader';
import {ScrollScreen} from '@components/templates/ScrollScreen';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {useMinimums} from '@hooks/minimums/useMinimums';
import {useRouteParams, useStackNavigation} from '@navigation/navigationHooks';
import {DeleteButton} from '@screens/shared/DeleteButton';
import {NoAirframesState} from '@screens/shared/NoAirframesState';
import {RuleEditorSheet} from '@screens/shared/ruleEditor/RuleEditorSheet';
import {useTranslation} from 'react-i18next';
import {RuleList} from './partials/RuleList';

export function MinimumsScreen() {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const minimums = useMinimums(useRouteParams<'Minimums'>()?.airframeId);
  const {selectedOption, rules, editor} = minimums;
  const editedRule = editor.record;
  const isEditingSavedRule = editedRule?.editIds !== undefined;

  return (
    <ScrollScreen
      header={
        <ScreenHeader title={t('minimums.title')} onBack={navigation.goBack} />
      }
      footer={
        selectedOption && (
          <Button
            variant={rules.length > 0 ? 'primary' : 'secondary'}
            icon={faPlus}
            label={t('minimums.add')}
            onPress={() => minimums.openNewRule(selectedOption.value)}
          />
        )
      }>
      {selectedOption ? (
        <>
          <RadioChips
            label={t('common.airframe')}
            options={minimums.airframeOptions}
            value={selectedOption.value}
            onChange={minimums.selectAirframe}
          />
          <RuleList
            airframeId={selectedOption.value}
            rules={rules}
            onEdit={editor.open}
          />
          {rules.length > 0 && (
            <Text variant="caption" isSecondary isCentered>
              {t('minimums.hint')}
            </Text>
          )}
        </>
      ) : (
        <NoAirframesState />
      )}
      {editedRule && (
        <RuleEditorSheet
          key={editor.key}
          isVisible={editor.isVisible}
          title={t(
            isEditingSavedRule
              ? 'minimums.editor.editTitle'
              : 'minimums.editor.newTitle',
          )}
          saveLabel={t('minimums.editor.save')}
          rule={editedRule}
          onSave={minimums.saveRule}
          onClose={editor.close}
          headerAction={
            isEditingSavedRule && (
              <DeleteButton
                title={t('minimums.editor.deleteTitle', {
                  name: editedRule.name,
                })}
                message={t('minimums.editor.deleteMessage')}
                confirmLabel={t('minimums.editor.delete')}
                onDelete={() => minimums.deleteRule(editedRule)}
              />
            )
          }
        />
      )}
    </ScrollScreen>
  );
}
