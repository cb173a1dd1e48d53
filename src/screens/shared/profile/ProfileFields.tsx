import {
  MAX_INITIALS_LENGTH,
  MAX_RANK_LENGTH,
  profileSchema,
} from '@bladetime/core';
import {Card} from '@components/atoms/Card';
import {Column, Row} from '@components/atoms/Stack';
import {Text} from '@components/atoms/Text';
import {SegmentedControl} from '@components/molecules/SegmentedControl';
import type {FormScrollHandle} from '@components/organisms/FormScrollView';
import type {ProfileControl} from '@hooks/settings/useProfileForm';
import {useHasLargeText} from '@theme/useHasLargeText';
import type {RefObject} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ControlledTextField} from '../ControlledTextField';
import {PeriodStartField} from './PeriodStartField';

interface ProfileFieldsProps {
  control: ProfileControl;
  /** The enclosing scroll view, which a submit without a month scrolls to that field. */
  scrollRef?: RefObject<FormScrollHandle | null>;
}

export function ProfileFields({control, scrollRef}: ProfileFieldsProps) {
  const {t} = useTranslation();
  const hasLargeText = useHasLargeText();
  const roleField = useController({control, name: 'role'}).field;
  const FieldStack = hasLargeText ? Column : Row;

  return (
    <>
      <Card>
        <FieldStack gap="sm" align="stretch">
          <Column isFlexible={!hasLargeText}>
            <ControlledTextField
              control={control}
              name="initials"
              label={t('settings.profile.initials')}
              invalidMessage={t('settings.profile.initialsError')}
              maxLength={MAX_INITIALS_LENGTH}
              autoCapitalize="characters"
            />
          </Column>
          <Column isFlexible={!hasLargeText}>
            <ControlledTextField
              control={control}
              name="rank"
              label={t('settings.profile.rank')}
              invalidMessage={t('settings.profile.rankError', {
                max: MAX_RANK_LENGTH,
              })}
              maxLength={MAX_RANK_LENGTH}
              autoCapitalize="characters"
            />
          </Column>
        </FieldStack>
        <SegmentedControl
          label={t('settings.profile.role')}
          options={profileSchema.shape.role.options.map(value => ({
            value,
            label: t(`settings.profile.roles.${value}`),
          }))}
          value={roleField.value}
          onChange={roleField.onChange}
        />
        <Text variant="caption" isSecondary>
          {t(`settings.profile.roleHints.${roleField.value}`)}
        </Text>
      </Card>
      <PeriodStartField
        control={control}
        onReveal={offset => scrollRef?.current?.scrollToOffset(offset)}
      />
    </>
  );
}
