import {Callout} from '@components/molecules/Callout';
import {faCloudArrowUp} from '@fortawesome/free-solid-svg-icons/faCloudArrowUp';
import {useLogbook} from '@hooks/useLogbook';
import {selectUnsyncedCount} from '@sync/syncEntries';
import {useTranslation} from 'react-i18next';

/** Renders nothing when the account has every change, or the logbook has no account. */
export function UnsyncedWarning() {
  const {t} = useTranslation();
  const count = useLogbook(state =>
    state.account ? selectUnsyncedCount(state) : 0,
  );
  return count > 0 ? (
    <Callout
      tone="amber"
      icon={faCloudArrowUp}
      message={t('account.unsyncedWarning', {count})}
    />
  ) : null;
}
