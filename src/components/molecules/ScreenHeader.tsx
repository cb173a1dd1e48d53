import {IconButton} from '@components/atoms/IconButton';
import {Column, Row} from '@components/atoms/Stack';
import {Text} from '@components/atoms/Text';
import {faChevronLeft} from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import {size, spacing} from '@theme/tokens';
import {useIsCompact} from '@theme/useIsCompact';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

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
  const stackTitleVariant = subtitle ? 'subheading' : 'heading';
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
        <Column style={styles.title}>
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
        <Row gap="sm">{children}</Row>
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
  title: {maxWidth: '100%'},
});
