import {OptionSheet} from '@components/organisms/OptionSheet';
import {faUser} from '@fortawesome/free-solid-svg-icons/faUser';
import type {ImportReview} from '@hooks/import/useImportReview';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {QuestionRow} from './QuestionRow';

// A column with more distinct values than this does not hold a unit's crewmembers.
const MAX_LISTED_PERSON_COUNT = 300;

interface PersonQuestionProps {
  people: readonly string[];
  review: ImportReview;
}

export function PersonQuestion({people, review}: PersonQuestionProps) {
  const {t} = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const {person, includesEveryPerson} = review.options;
  const title = t('import.questions.person');
  const everyPersonLabel = t('import.questions.everyPerson');

  return (
    <>
      <QuestionRow
        icon={faUser}
        title={title}
        answer={includesEveryPerson ? everyPersonLabel : person}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet<string | null>
        isVisible={isSheetVisible}
        title={title}
        subtitle={t('import.questions.personHint', {count: people.length})}
        options={[
          ...people
            .slice(0, MAX_LISTED_PERSON_COUNT)
            .map(name => ({value: name, label: name})),
          {value: null, label: everyPersonLabel},
        ]}
        value={includesEveryPerson ? null : (person ?? undefined)}
        onSelect={name =>
          review.updateOptions({
            person: name,
            includesEveryPerson: name === null,
          })
        }
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
