import type {FlightFilter} from '@bladetime/core';
import {Chip} from '@components/atoms/Chip';
import {IconButton} from '@components/atoms/IconButton';
import {Column} from '@components/atoms/Stack';
import {ChipGroup} from '@components/molecules/ChipGroup';
import {TextField} from '@components/molecules/TextField';
import {faMagnifyingGlass} from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import {AirframeFilterChip} from '@screens/shared/AirframeFilterChip';
import {DateRangeChip} from '@screens/shared/DateRangeChip';
import {useHasLargeText} from '@theme/useHasLargeText';
import {useTranslation} from 'react-i18next';
import {listRemovableCriteria} from '../mappers';

interface FlightFiltersProps {
  query: string;
  filter: FlightFilter;
  onQueryChange(query: string): void;
  onFilterChange(filter: FlightFilter): void;
}

export function FlightFilters({
  query,
  filter,
  onQueryChange,
  onFilterChange,
}: FlightFiltersProps) {
  const {t} = useTranslation();
  const placeholderKey = useHasLargeText() ? 'search' : 'searchPlaceholder';
  return (
    <Column gap="sm">
      <TextField
        label={t('flights.list.search')}
        isLabelHidden
        placeholder={t(`flights.list.${placeholderKey}`)}
        icon={faMagnifyingGlass}
        value={query}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={onQueryChange}
        trailing={
          query !== '' && (
            <IconButton
              icon={faXmark}
              label={t('flights.list.clearSearch')}
              color="textSecondary"
              onPress={() => onQueryChange('')}
            />
          )
        }
      />
      <ChipGroup>
        <DateRangeChip
          value={filter.dateRange ?? null}
          isActive={filter.dateRange !== undefined}
          onChange={range =>
            onFilterChange({...filter, dateRange: range ?? undefined})
          }
        />
        <AirframeFilterChip
          value={filter.airframeId ?? null}
          onChange={id =>
            onFilterChange({...filter, airframeId: id ?? undefined})
          }
        />
        {listRemovableCriteria(filter).map(({key, label}) => (
          <Chip
            key={key}
            label={label}
            accessibilityLabel={t('flights.list.removeFilter', {label})}
            icon={faXmark}
            isSelected
            onPress={() => onFilterChange({...filter, [key]: undefined})}
          />
        ))}
      </ChipGroup>
    </Column>
  );
}
