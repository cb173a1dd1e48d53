import {Button, type ButtonProps} from '@components/atoms/Button';
import {IconButton} from '@components/atoms/IconButton';
import {Column, Row} from '@components/atoms/Stack';
import {Text} from '@components/atoms/Text';
import type {FormScrollHandle} from '@components/organisms/FormScrollView';
import {ScrollScreen} from '@components/templates/ScrollScreen';
import {faChevronLeft} from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import {useStackNavigation} from '@navigation/navigationHooks';
import {createThemedStyles} from '@theme/theme';
import {radius, spacing} from '@theme/tokens';
import {useIsCompact} from '@theme/useIsCompact';
import type {ReactNode, Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

const SEGMENT_HEIGHT = 6;

export interface StepProgress {
  stepIndex: number;
  stepCount: number;
}

interface StepScreenProps {
  /** Omitted when the screen has one step. */
  progress?: StepProgress;
  title: string;
  description: string;
  action: ButtonProps;
  onSkip?(): void;
  scrollRef?: Ref<FormScrollHandle>;
  children: ReactNode;
}

export function StepScreen({
  progress,
  title,
  description,
  action,
  onSkip,
  scrollRef,
  children,
}: StepScreenProps) {
  const styles = useStyles();
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const titleVariant = useIsCompact() ? 'figure' : 'title';
  return (
    <ScrollScreen
      scrollRef={scrollRef}
      header={
        <Row gap="md" style={styles.header}>
          <IconButton
            icon={faChevronLeft}
            label={t('common.back')}
            onPress={navigation.goBack}
          />
          {progress && <StepIndicator {...progress} />}
        </Row>
      }
      footer={
        <Column>
          <Button {...action} />
          {onSkip && (
            <Button
              variant="link"
              label={t('onboarding.skip')}
              isDisabled={action.isBusy}
              onPress={onSkip}
            />
          )}
        </Column>
      }>
      <Column gap="sm" style={styles.introduction}>
        <Text role="heading" variant={titleVariant}>
          {title}
        </Text>
        <Text isSecondary>{description}</Text>
      </Column>
      {children}
    </ScrollScreen>
  );
}

function StepIndicator({stepIndex, stepCount}: StepProgress) {
  const styles = useStyles();
  const {t} = useTranslation();
  return (
    <>
      <Row gap="sm" isFlexible>
        {Array.from({length: stepCount}, (_, index) => (
          <View
            key={index}
            style={[styles.segment, index <= stepIndex && styles.reached]}
          />
        ))}
      </Row>
      <Text variant="caption" isSecondary>
        {t('onboarding.progress', {stepNumber: stepIndex + 1, stepCount})}
      </Text>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: {paddingHorizontal: spacing.pageMargin, paddingVertical: spacing.xs},
  introduction: {paddingHorizontal: spacing.xs, paddingBottom: spacing.xs},
  segment: {
    flex: 1,
    height: SEGMENT_HEIGHT,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
  reached: {backgroundColor: colors.primary},
}));
