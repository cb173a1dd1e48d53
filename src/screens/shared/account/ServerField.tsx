import {ListCard} from '@components/molecules/ListCard';
import {ListRow} from '@components/molecules/ListRow';
import {faServer} from '@fortawesome/free-solid-svg-icons/faServer';
import type {SignInValues} from '@hooks/account/useSignInForm';
import {ControlledTextField} from '@screens/shared/ControlledTextField';
import {useIsCompact} from '@theme/useIsCompact';
import {useState} from 'react';
import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

/** The server's address as a row, which becomes a field when it is pressed, missing or invalid. */
export function ServerField({control}: {control: Control<SignInValues>}) {
  const {t} = useTranslation();
  const isCompact = useIsCompact();
  const {field, fieldState} = useController({control, name: 'serverUrl'});
  const [isEditing, setIsEditing] = useState(field.value === '');
  if (fieldState.invalid && !isEditing) {
    setIsEditing(true);
  }

  return isEditing ? (
    <ControlledTextField
      control={control}
      name="serverUrl"
      label={t('account.fields.serverUrl')}
      hint={t('account.fields.serverUrlHint')}
      invalidMessage={t('account.fields.serverUrlInvalid')}
      icon={faServer}
      autoCapitalize="none"
      inputMode="url"
    />
  ) : (
    <ListCard>
      <ListRow
        icon={faServer}
        title={t('account.fields.server')}
        subtitle={field.value}
        value={isCompact ? undefined : t('account.fields.serverChange')}
        onPress={() => setIsEditing(true)}
      />
    </ListCard>
  );
}
