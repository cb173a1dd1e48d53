import {Button, type ButtonProps} from '@components/atoms/Button';
import type {IconDefinition} from '@components/atoms/Icon';
import {IconTile} from '@components/atoms/IconTile';
import {Column} from '@components/atoms/Stack';
import {Text} from '@components/atoms/Text';
import {TONE_ICONS} from '@components/atoms/toneIcons';
import type {Tone} from '@theme/colors';
import {createThemedStyles} from '@theme/theme';
import {radius, size, spacing} from '@theme/tokens';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {FormScrollView} from './FormScrollView';
import {ModalLayer} from './ModalLayer';

const MAX_WIDTH = 360;

export interface DialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  tone?: Tone;
  icon?: IconDefinition;
  /** Stacked above the cancel button. In a red dialog they default to the danger variant. */
  actions?: readonly ButtonProps[];
  cancelLabel?: string;
  onCancel(): void;
  /** Called after the exit animation. */
  onHidden?(): void;
  /** Shown under the message. */
  children?: ReactNode;
}

export function Dialog({
  isVisible,
  title,
  message,
  tone = 'info',
  icon = TONE_ICONS[tone],
  actions = [],
  cancelLabel,
  onCancel,
  onHidden,
  children,
}: DialogProps) {
  const styles = useStyles();
  const {t} = useTranslation();
  const marginVertical = useSafeAreaInsets().top + spacing.sm;
  return (
    <ModalLayer
      isVisible={isVisible}
      label={title}
      position="center"
      onClose={onCancel}
      onHidden={onHidden}>
      <View
        onAccessibilityEscape={onCancel}
        style={[styles.dialog, {marginVertical}]}>
        <FormScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}>
          <Column gap="sm">
            <Column align="center">
              <IconTile icon={icon} tone={tone} size={size.button} />
            </Column>
            <Text role="heading" variant="heading" isCentered>
              {title}
            </Text>
            <Text isSecondary isCentered>
              {message}
            </Text>
          </Column>
          {children}
          <Column gap="sm">
            {actions.map(action => (
              <Button
                key={action.label}
                variant={tone === 'red' ? 'danger' : 'primary'}
                {...action}
              />
            ))}
            <Button
              variant="secondary"
              label={cancelLabel ?? t('common.cancel')}
              onPress={onCancel}
            />
          </Column>
        </FormScrollView>
      </View>
    </ModalLayer>
  );
}

const useStyles = createThemedStyles(colors => ({
  dialog: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '88%',
    maxWidth: MAX_WIDTH,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  content: {gap: spacing.xl, padding: spacing.xl},
}));
