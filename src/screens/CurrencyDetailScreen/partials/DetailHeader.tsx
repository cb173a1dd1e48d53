import type {ReadinessItem} from '@bladetime/core';
import {Chip} from '@components/atoms/Chip';
import {IconButton} from '@components/atoms/IconButton';
import {Column, Row} from '@components/atoms/Stack';
import {ScreenHeader} from '@components/molecules/ScreenHeader';
import {faSliders} from '@fortawesome/free-solid-svg-icons/faSliders';
import {spacing} from '@theme/tokens';
import {useIsCompact} from '@theme/useIsCompact';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {mapHeaderTitle} from '../mappers';

interface DetailHeaderProps {
  item: ReadinessItem;
  onBack(): void;
  onOpenMinimums(): void;
}

/** The action is outside `ScreenHeader`, which would wrap it under a long rule name. */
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
    <Row align="flex-start">
      <Column isFlexible>
        <ScreenHeader {...mapHeaderTitle(item)} onBack={onBack} />
      </Column>
      <Column style={styles.action}>
        {isCompact ? (
          <IconButton icon={faSliders} color="link" {...action} />
        ) : (
          <Chip isAction {...action} />
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  action: {
    marginTop: spacing.xs,
    marginLeft: -spacing.sm,
    marginRight: spacing.pageMargin,
  },
});
