import {
  formatDate,
  listSuggestedDeadlines,
  type DeadlineDraft,
} from '@bladetime/core';
import {Text} from '@components/atoms/Text';
import {ListCard} from '@components/molecules/ListCard';
import {ListRow} from '@components/molecules/ListRow';
import {SectionHeader} from '@components/molecules/SectionHeader';
import {faCalendarPlus} from '@fortawesome/free-solid-svg-icons/faCalendarPlus';
import {useCurrencyContext} from '@hooks/currency/useCurrencyContext';
import {useLogbook} from '@hooks/useLogbook';
import {useTranslation} from 'react-i18next';

interface SuggestionListProps {
  onSelect(suggestion: DeadlineDraft): void;
}

export function SuggestionList({onSelect}: SuggestionListProps) {
  const {t} = useTranslation();
  const deadlines = useLogbook(state => state.deadlines);
  const suggestions = listSuggestedDeadlines(deadlines, useCurrencyContext());
  if (suggestions.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('planning.deadlines.suggested')} />
      <ListCard>
        {suggestions.map(suggestion => (
          <ListRow
            key={suggestion.id}
            aria-label={t('planning.deadlines.suggestedLabel', {
              name: suggestion.name,
            })}
            icon={faCalendarPlus}
            title={suggestion.name}
            subtitle={t('planning.deadlines.suggestedDate', {
              date: formatDate(suggestion.dueDate),
            })}
            onPress={() => onSelect(suggestion)}
          />
        ))}
      </ListCard>
      <Text variant="caption" isSecondary isCentered>
        {t('planning.deadlines.suggestedHint')}
      </Text>
    </>
  );
}
