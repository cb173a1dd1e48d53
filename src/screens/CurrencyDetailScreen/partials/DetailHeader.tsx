import type {ReadinessItem} from '@bladetime/core';
import {Chip} from '@components/atoms/Chip';
import {IconButton} from '@components/atoms/IconButton';
import {ScreenHeader} from '@components/molecules/ScreenHeader';
import {faSliders} from '@fortawesome/free-solid-svg-icons/faSliders';
import {useIsCompact} from '@theme/useIsCompact';
import {useTranslation} from 'react-i18next';
import {mapHeaderTitle} from '../mappers';

interface DetailHeaderProps {
  item: ReadinessItem;
  onBack(): void;
  onOpenMinimums(): void;
}

export function DetailHeader({
  item,
  onBack,
  onOpenMinimums,
}: DetailHeaderProps) {
  const {t} = useTranslation();
  const isCompact = useIsCompact();
  const action = {
    label: t('currency.detail.minimums'),
    onPress: onOpenMinimums,
  };
  return (
    <ScreenHeader {...mapHeaderTitle(item)} onBack={onBack}>
      {isCompact ? (
        <IconButton icon={faSliders} color="link" {...action} />
      ) : (
        <Chip isAction {...action} />
      )}
    </ScreenHeader>
  );
}
