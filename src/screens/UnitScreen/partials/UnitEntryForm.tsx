import {MAX_UNIT_NAME_LENGTH} from '@bladetime/core';
import {Button} from '@components/atoms/Button';
import {Card} from '@components/atoms/Card';
import {FieldError} from '@components/atoms/FieldError';
import {Callout} from '@components/molecules/Callout';
import {SegmentedControl} from '@components/molecules/SegmentedControl';
import {SummaryCard} from '@components/molecules/SummaryCard';
import {useCreateUnitForm, useJoinUnitForm} from '@hooks/unit/useUnitForms';
import {useLogbook} from '@hooks/useLogbook';
import {useProfile} from '@hooks/useProfile';
import {ControlledTextField} from '@screens/shared/ControlledTextField';
import {UnitHeadline} from '@screens/shared/unit/UnitHeadline';
import {UnitScrollScreen} from '@screens/shared/unit/UnitScrollScreen';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

const MODES = ['join', 'create'] as const;

export function UnitEntryForm() {
  const {t} = useTranslation();
  const {role} = useProfile();
  const formerUnitName = useLogbook(state => state.formerUnitName);
  const [mode, setMode] = useState<(typeof MODES)[number]>(
    role === 'commander' ? 'create' : 'join',
  );
  const forms = {join: useJoinUnitForm(), create: useCreateUnitForm()};
  const {submit, requestError} = forms[mode];
  const submitForm = () => submit.run();

  return (
    <UnitScrollScreen
      title={t('unit.title')}
      footer={
        <Button
          label={t(`unit.${mode}.submit`)}
          isBusy={submit.isBusy}
          onPress={submitForm}
        />
      }>
      {formerUnitName !== null && (
        <Callout
          message={t('unit.membershipEnded', {unitName: formerUnitName})}
        />
      )}
      <SegmentedControl
        label={t('unit.entryMode')}
        options={MODES.map(value => ({value, label: t(`unit.${value}.mode`)}))}
        value={mode}
        onChange={setMode}
      />
      <Card key={mode}>
        {mode === 'join' ? (
          <ControlledTextField
            control={forms.join.form.control}
            name="code"
            label={t('unit.code.title')}
            hint={t('unit.join.hint')}
            invalidMessage={forms.join.invalidMessage}
            autoCapitalize="characters"
            onSubmitEditing={submitForm}
          />
        ) : (
          <ControlledTextField
            control={forms.create.form.control}
            name="name"
            label={t('unit.create.name')}
            placeholder={t('unit.create.namePlaceholder')}
            hint={t('common.sensitiveTextReminder')}
            invalidMessage={t('unit.create.invalid')}
            autoCapitalize="words"
            maxLength={MAX_UNIT_NAME_LENGTH}
            onSubmitEditing={submitForm}
          />
        )}
        <FieldError message={requestError} />
      </Card>
      <SummaryCard>
        <UnitHeadline
          label={t('unit.howItWorks')}
          title={t(`unit.${mode}.title`)}
          message={t(`unit.${mode}.message`)}
        />
      </SummaryCard>
    </UnitScrollScreen>
  );
}
