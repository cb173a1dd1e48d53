import {Button} from '@components/atoms/Button';
import {Column} from '@components/atoms/Stack';
import {ButtonRow} from '@components/molecules/ButtonRow';
import {SwitchRow} from '@components/molecules/SwitchRow';
import {Sheet} from '@components/organisms/Sheet';
import {faCodeCompare} from '@fortawesome/free-solid-svg-icons/faCodeCompare';
import {useConflictPrompt} from '@hooks/sync/useConflictPrompt';
import {useLogbook} from '@hooks/useLogbook';
import {getNewerSide, type ConflictSide} from '@sync/conflictActions';
import {useTranslation} from 'react-i18next';
import {describeConflict, mapConflictRows} from './mappers';
import {VersionTable} from './partials/VersionTable';

const SIDES: readonly ConflictSide[] = ['local', 'server'];

/** Opens over any screen when a record was changed on two devices. */
export function ConflictSheet() {
  const {t} = useTranslation();
  const airframeNames = useLogbook(state => state.airframeNames);
  const {
    isVisible,
    conflict,
    conflictCount,
    shouldApplyToAll,
    setShouldApplyToAll,
    keepVersion,
    postponeConflicts,
  } = useConflictPrompt();

  const footer = conflict && (
    <Column>
      {conflictCount > 1 && (
        <SwitchRow
          title={t('account.conflict.applyToAll', {count: conflictCount})}
          isOn={shouldApplyToAll}
          onChange={setShouldApplyToAll}
        />
      )}
      <ButtonRow
        buttons={SIDES.map(side => ({
          label: t(`account.conflict.keep.${side}`),
          variant: side === getNewerSide(conflict) ? 'primary' : 'secondary',
          isDisabled: keepVersion.isBusy,
          onPress: () => keepVersion.run(side),
        }))}
      />
      <Button
        variant="link"
        label={t('account.conflict.postpone')}
        onPress={postponeConflicts}
      />
    </Column>
  );

  return (
    <Sheet
      isVisible={isVisible}
      icon={faCodeCompare}
      tone="amber"
      title={t('account.conflict.title')}
      subtitle={conflict && describeConflict(conflict, airframeNames)}
      footer={footer}
      onClose={postponeConflicts}>
      {conflict && (
        <VersionTable
          conflict={conflict}
          rows={mapConflictRows(conflict, airframeNames)}
        />
      )}
    </Sheet>
  );
}
