import {IconButton} from '@components/atoms/IconButton';
import {Column, Row} from '@components/atoms/Stack';
import {Text} from '@components/atoms/Text';
import {faChevronLeft} from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import {getMaxFontScale, size, spacing} from '@theme/tokens';
import {useIsCompact} from '@theme/useIsCompact';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';

/** A stack screen's title wraps beside the actions. With less width than this, they move under it. */
const MIN_TITLE_WIDTH = 84;
const MAX_HEADING_LENGTH = 20;

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Omitted on a tab, whose title is large. */
  onBack?(): void;
  /** `close` for an editor. */
  backKind?: 'back' | 'close';
  /** Chips or icon buttons at the end. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  backKind = 'back',
  children,
}: ScreenHeaderProps) {
  const {t} = useTranslation();
  const tabTitleVariant = useIsCompact() ? 'figure' : 'title';
  const stackTitleVariant =
    subtitle || title.length > MAX_HEADING_LENGTH ? 'subheading' : 'heading';
  const {fontScale} = useWindowDimensions();
  const flexBasis =
    MIN_TITLE_WIDTH * Math.min(fontScale, getMaxFontScale(stackTitleVariant));
  return (
    <Row gap="md" align="flex-start" style={styles.header}>
      {onBack && (
        <IconButton
          icon={backKind === 'back' ? faChevronLeft : faXmark}
          label={t(`common.${backKind}`)}
          onPress={onBack}
        />
      )}
      <Row isFlexible isWrapping justify="space-between" style={styles.content}>
        <Column style={[styles.title, onBack && {flexBasis}]}>
          <Text
            role="heading"
            variant={onBack ? stackTitleVariant : tabTitleVariant}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="caption" isSecondary maxFontSizeMultiplier={1.4}>
              {subtitle}
            </Text>
          )}
        </Column>
        <Row gap="sm" style={styles.actions}>
          {children}
        </Row>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: spacing.pageMargin,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  content: {
    minHeight: size.touchTarget,
    alignContent: 'center',
    columnGap: spacing.xs,
  },
  title: {flexGrow: 1, maxWidth: '100%'},
  actions: {alignSelf: 'flex-start'},
});
