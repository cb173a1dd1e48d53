import type {Membership} from '@bladetime/core';
import {Chip} from '@components/atoms/Chip';
import {IconButton} from '@components/atoms/IconButton';
import {faArrowUpFromBracket} from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import {useShareJoinCode} from '@hooks/unit/useShareJoinCode';
import {useIsCompact} from '@theme/useIsCompact';
import {useTranslation} from 'react-i18next';

/** A longer unit name needs the width of the join code's label. */
const MAX_SHORT_NAME_LENGTH = 14;

export function ShareCodeButton({unit}: Pick<Membership, 'unit'>) {
  const {t} = useTranslation();
  const isCompact = useIsCompact();
  const shareJoinCode = useShareJoinCode(unit);
  const joinCode = unit.joinCode ?? '';
  const accessibilityLabel = t('unit.code.shareLabel', {joinCode});

  return isCompact || unit.name.length > MAX_SHORT_NAME_LENGTH ? (
    <IconButton
      icon={faArrowUpFromBracket}
      label={accessibilityLabel}
      onPress={shareJoinCode.run}
    />
  ) : (
    <Chip
      label={joinCode}
      accessibilityLabel={accessibilityLabel}
      icon={faArrowUpFromBracket}
      isAction
      onPress={shareJoinCode.run}
    />
  );
}
