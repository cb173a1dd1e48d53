import {MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH} from '@bladetime/core';
import {IconButton} from '@components/atoms/IconButton';
import {faEye} from '@fortawesome/free-solid-svg-icons/faEye';
import {faEyeSlash} from '@fortawesome/free-solid-svg-icons/faEyeSlash';
import {faLock} from '@fortawesome/free-solid-svg-icons/faLock';
import {ControlledTextField} from '@screens/shared/ControlledTextField';
import {useState, type ComponentProps} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

interface PasswordFieldProps<Values extends FieldValues> extends Omit<
  ComponentProps<typeof ControlledTextField<Values, Values>>,
  'invalidMessage'
> {
  /** A password that is being chosen, as opposed to one that is checked. */
  isNew?: boolean;
}

export function PasswordField<Values extends FieldValues>({
  isNew,
  ...fieldProps
}: PasswordFieldProps<Values>) {
  const {t} = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  const count = MIN_PASSWORD_LENGTH;
  return (
    <ControlledTextField
      icon={faLock}
      autoCapitalize="none"
      secureTextEntry={!isRevealed}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      maxLength={MAX_PASSWORD_LENGTH}
      placeholder={
        isNew ? t('account.fields.passwordHint', {count}) : undefined
      }
      invalidMessage={
        isNew
          ? t('account.fields.passwordTooShort', {count})
          : t('account.fields.passwordMissing')
      }
      enterKeyHint="go"
      trailing={
        <IconButton
          icon={isRevealed ? faEyeSlash : faEye}
          label={t(`account.fields.${isRevealed ? 'hide' : 'show'}Password`, {
            label: fieldProps.label,
          })}
          color="textSecondary"
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...fieldProps}
    />
  );
}
