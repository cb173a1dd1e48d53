import type {IconDefinition} from '@components/atoms/Icon';
import {IconButton} from '@components/atoms/IconButton';
import {IconTile} from '@components/atoms/IconTile';
import {Column, Row} from '@components/atoms/Stack';
import {Text} from '@components/atoms/Text';
import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import type {Tone} from '@theme/colors';
import {createThemedStyles} from '@theme/theme';
import {radius, spacing} from '@theme/tokens';
import type {ReactNode, Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {Animated, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {FormScrollView, type FormScrollHandle} from './FormScrollView';
import {ModalLayer} from './ModalLayer';
import {useBottomPadding} from './useBottomPadding';
import {useDragToClose} from './useDragToClose';

const HANDLE_WIDTH = 40;

interface SheetContentProps {
  title: string;
  subtitle?: string;
  icon?: IconDefinition;
  tone?: Tone;
  /** A link button before the close button. */
  headerAction?: ReactNode;
  /** Pinned under the scrolling content. */
  footer?: ReactNode;
  scrollRef?: Ref<FormScrollHandle>;
  onClose(): void;
  children?: ReactNode;
}

interface SheetProps extends SheetContentProps {
  isVisible: boolean;
  /** Called after the exit animation. */
  onHidden?(): void;
}

/** A bottom sheet. A sheet, dialog or date picker that opens above it must be one of its children. */
export function Sheet({isVisible, onHidden, ...contentProps}: SheetProps) {
  return (
    <ModalLayer
      isVisible={isVisible}
      label={contentProps.title}
      position="bottom"
      onClose={contentProps.onClose}
      onHidden={onHidden}>
      <SheetContent {...contentProps} />
    </ModalLayer>
  );
}

function SheetContent({
  title,
  subtitle,
  icon,
  tone,
  headerAction,
  footer,
  scrollRef,
  onClose,
  children,
}: SheetContentProps) {
  const styles = useStyles();
  const {t} = useTranslation();
  const marginTop = useSafeAreaInsets().top + spacing.md;
  const paddingBottom = useBottomPadding();
  const {translateY, panHandlers} = useDragToClose(onClose);
  return (
    <Animated.View
      onAccessibilityEscape={onClose}
      style={[styles.sheet, {marginTop, transform: [{translateY}]}]}>
      <Row gap="md" style={styles.header} {...panHandlers}>
        <View style={styles.handle} />
        {icon && <IconTile icon={icon} tone={tone} size={44} />}
        <Column isFlexible>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="caption" isSecondary>
              {subtitle}
            </Text>
          )}
        </Column>
        {headerAction}
        <IconButton
          icon={faXmark}
          label={t('common.close')}
          color="textSecondary"
          onPress={onClose}
        />
      </Row>
      <FormScrollView
        ref={scrollRef}
        alwaysBounceVertical={false}
        style={styles.scroll}
        contentContainerStyle={[styles.content, !footer && {paddingBottom}]}>
        {children}
      </FormScrollView>
      {footer && <View style={[styles.footer, {paddingBottom}]}>{footer}</View>}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(colors => ({
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  header: {
    paddingHorizontal: spacing.pageMargin,
    paddingTop: spacing.xxl,
    paddingBottom: spacing.sm,
  },
  handle: {
    position: 'absolute',
    top: spacing.sm,
    left: '50%',
    width: HANDLE_WIDTH,
    height: spacing.xs,
    marginLeft: -HANDLE_WIDTH / 2,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
  scroll: {flexGrow: 0},
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.pageMargin,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.pageMargin,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
