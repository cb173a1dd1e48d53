import {ListRow} from '@components/molecules/ListRow';
import {OptionSheet} from '@components/organisms/OptionSheet';
import type {AppearancePreference} from '@db/documents/preferences';
import {faMoon} from '@fortawesome/free-solid-svg-icons/faMoon';
import {useAsyncAction} from '@hooks/useAsyncAction';
import {useLogbook} from '@hooks/useLogbook';
import {useRuntime} from '@hooks/useRuntime';
import {updatePreferences} from '@store/preferenceActions';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

const APPEARANCES: AppearancePreference[] = ['system', 'light', 'dark'];

export function AppearanceRow() {
  const {t} = useTranslation();
  const {logbook} = useRuntime();
  const preference = useLogbook(state => state.preferences.appearance);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const save = useAsyncAction((appearance: AppearancePreference) =>
    updatePreferences(logbook, {appearance}),
  );

  return (
    <>
      <ListRow
        icon={faMoon}
        title={t('settings.appearance.title')}
        value={t(`settings.appearance.${preference}`)}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={t('settings.appearance.title')}
        options={APPEARANCES.map(value => ({
          value,
          label: t(`settings.appearance.${value}`),
        }))}
        value={preference}
        onSelect={save.run}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
