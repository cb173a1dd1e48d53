import {
  BASE_CONDITIONS,
  TIME_CATEGORIES,
  type TimeCategory,
} from '@bladetime/core';
import {Chip} from '@components/atoms/Chip';
import {Column} from '@components/atoms/Stack';
import {ChipGroup} from '@components/molecules/ChipGroup';
import {ListCard} from '@components/molecules/ListCard';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import type {FlightFormControl} from '@hooks/flights/flightForm';
import type {RegisterAnchor} from '@hooks/flights/useFieldScroll';
import {useIsCompact} from '@theme/useIsCompact';
import {memo, useEffect, useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {CategoryNote, InstrumentNote, SimulatorNote} from './CategoryNotes';
import {DurationRow} from './DurationRow';

interface DurationFieldsProps {
  control: FlightFormControl;
  initialCategory: TimeCategory | undefined;
  registerAnchor: RegisterAnchor;
  revealRow(category: TimeCategory): void;
}

export const DurationFields = memo(function DurationFieldsView({
  control,
  initialCategory,
  registerAnchor,
  revealRow,
}: DurationFieldsProps) {
  const {t} = useTranslation();
  const isCompact = useIsCompact();
  const {field, formState} = useController({control, name: 'durationTenths'});
  const duration = field.value;
  const [expandedCategory, setExpandedCategory] = useState(initialCategory);
  // These rows stay visible at 0.0.
  const [pinnedCategories, setPinnedCategories] = useState(
    () => new Set([...BASE_CONDITIONS, initialCategory]),
  );

  useEffect(() => {
    if (expandedCategory) {
      revealRow(expandedCategory);
    }
  }, [expandedCategory, revealRow]);

  const isVisible = (category: TimeCategory) =>
    pinnedCategories.has(category) || duration[category] > 0;
  const hiddenCategories = TIME_CATEGORIES.filter(
    category => !isVisible(category),
  );
  const lastInstrumentCategory = isVisible('actualInstrument')
    ? 'actualInstrument'
    : 'hood';

  function pinCategory(category: TimeCategory) {
    setPinnedCategories(categories => new Set(categories).add(category));
  }

  return (
    <Column gap="sm">
      <ListCard>
        {TIME_CATEGORIES.filter(isVisible).map(category => (
          <View key={category} {...registerAnchor(category)}>
            <DurationRow
              category={category}
              tenths={duration[category]}
              error={formState.errors.durationTenths?.[category]?.message}
              isExpanded={category === expandedCategory}
              onExpandedChange={isExpanded =>
                setExpandedCategory(isExpanded ? category : undefined)
              }
              onChange={tenths => {
                pinCategory(category);
                field.onChange({...duration, [category]: tenths});
              }}
            />
            {category === lastInstrumentCategory && (
              <InstrumentNote
                control={control}
                duration={duration}
                onDurationChange={field.onChange}
              />
            )}
            {category === 'combat' && (
              <CategoryNote message={t('flights.hours.combatNote')} />
            )}
            {category === 'simulator' && <SimulatorNote control={control} />}
          </View>
        ))}
      </ListCard>
      {hiddenCategories.length > 0 && (
        <ChipGroup>
          {hiddenCategories.map(category => (
            <Chip
              key={category}
              label={t(`common.categoryShort.${category}`)}
              accessibilityLabel={t('flights.hours.addCategory', {
                category: t(`common.category.${category}`),
              })}
              icon={faPlus}
              isFlexible={!isCompact}
              onPress={() => {
                pinCategory(category);
                setExpandedCategory(category);
              }}
            />
          ))}
        </ChipGroup>
      )}
    </Column>
  );
});
