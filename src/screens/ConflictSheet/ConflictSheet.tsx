import {Button} from '@components/atoms/Button';
import {Column} from '@components/atoms/Stack';
import {Text} from '@components/atoms/Text';
import {ButtonRow} from '@components/molecules/ButtonRow';
import {SwitchRow} from '@components/molecules/SwitchRow';
import type {FormScrollHandle} from '@components/organisms/FormScrollView';
import {Sheet} from '@components/organisms/Sheet';
import {faCodeCompare} from '@fortawesome/free-solid-svg-icons/faCodeCompare';
import {useConflictPrompt} from '@hooks/sync/useConflictPrompt';
import {useLogbook} from '@hooks/useLogbook';
import {getNewerSide, type ConflictSide} from '@sync/conflictActions';
import {useIsCompact} from '@theme/useIsCompact';
import {useRef} from 'react';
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

  const scrollRef = useRef<FormScrollHandle>(null);
  // On a small screen only the two choices are pinned, which leaves room for the versions.
  const isCompact = useIsCompact();

  const description = conflict && describeConflict(conflict, airframeNames);
  const applyToAllSwitch = conflictCount > 1 && (
    <SwitchRow
      title={t('account.conflict.applyToAll', {count: conflictCount})}
      isOn={shouldApplyToAll}
      onChange={setShouldApplyToAll}
    />
  );
  const postponeButton = (
    <Button
      variant="link"
      label={t('account.conflict.postpone')}
      onPress={postponeConflicts}
    />
  );
  const footer = conflict && (
    <Column>
      {!isCompact && applyToAllSwitch}
      <ButtonRow
        buttons={SIDES.map(side => ({
          label: t(`account.conflict.keep.${side}`),
          variant: side === getNewerSide(conflict) ? 'primary' : 'secondary',
          isDisabled: keepVersion.isBusy,
          onPress: () => {
            scrollRef.current?.scrollToOffset(0);
            void keepVersion.run(side);
          },
        }))}
      />
      {!isCompact && postponeButton}
    </Column>
  );

  return (
    <Sheet
      isVisible={isVisible}
      icon={isCompact ? undefined : faCodeCompare}
      tone="amber"
      title={t('account.conflict.title')}
      subtitle={isCompact ? undefined : description}
      footer={footer}
      scrollRef={scrollRef}
      onClose={postponeConflicts}>
      {isCompact && (
        <Text variant="caption" isSecondary>
          {description}
        </Text>
      )}
      {conflict && (
        <VersionTable
          conflict={conflict}
          rows={mapConflictRows(conflict, airframeNames)}
        />
      )}
      {isCompact && (
        <Column>
          {applyToAllSwitch}
          {postponeButton}
        </Column>
      )}
    </Sheet>
  );
}
