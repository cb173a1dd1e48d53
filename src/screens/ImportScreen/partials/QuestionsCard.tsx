import {findUnmappedHoursColumn} from '@bladetime/core';
import {ListCard} from '@components/molecules/ListCard';
import {faDesktop} from '@fortawesome/free-solid-svg-icons/faDesktop';
import {faHelicopter} from '@fortawesome/free-solid-svg-icons/faHelicopter';
import {faTableColumns} from '@fortawesome/free-solid-svg-icons/faTableColumns';
import type {ImportReview, PlannedImport} from '@hooks/import/useImportReview';
import {useLogbook} from '@hooks/useLogbook';
import {useTranslation} from 'react-i18next';
import {getColumnTitle} from '../mappers/columnMappers';
import {AirframeQuestion} from './AirframeQuestion';
import {DateOrderQuestion} from './DateOrderQuestion';
import {PersonQuestion} from './PersonQuestion';
import {QuestionRow} from './QuestionRow';

// A wrongly mapped column can yield thousands of airframe names.
const MAX_LISTED_AIRFRAME_COUNT = 30;

interface QuestionsCardProps {
  review: ImportReview;
  plannedImport: PlannedImport;
  onOpenMapping(): void;
}

export function QuestionsCard({
  review,
  plannedImport,
  onOpenMapping,
}: QuestionsCardProps) {
  const {t} = useTranslation();
  const airframes = useLogbook(state => state.airframes);
  const {options, updateOptions} = review;
  const {preview, totals} = plannedImport;
  const {people, hasRowsWithoutAirframe, simulatorModels, ambiguousDate} =
    preview.questions;
  const {table} = review.file;
  const unmappedColumnIndex = findUnmappedHoursColumn(table, options.mapping);
  if (
    unmappedColumnIndex === -1 &&
    people.length === 0 &&
    simulatorModels.length === 0 &&
    !hasRowsWithoutAirframe &&
    !ambiguousDate
  ) {
    return null;
  }
  const namesById = new Map([
    ...airframes.map(({id, name}) => [id, name] as const),
    ...totals.airframeNames,
  ]);
  const airframeNames = [...namesById.values()].slice(
    0,
    MAX_LISTED_AIRFRAME_COUNT,
  );

  return (
    <ListCard>
      {people.length > 0 && <PersonQuestion people={people} review={review} />}
      {hasRowsWithoutAirframe && (
        <AirframeQuestion
          icon={faHelicopter}
          title={t('import.questions.defaultAirframe')}
          airframeNames={airframeNames}
          value={options.defaultAirframe ?? undefined}
          onChange={defaultAirframe => updateOptions({defaultAirframe})}
        />
      )}
      {simulatorModels.map(model => (
        <AirframeQuestion
          key={model}
          icon={faDesktop}
          title={t('import.questions.simulator', {model})}
          airframeNames={airframeNames}
          value={options.simulatorAirframes[model]}
          onChange={name =>
            updateOptions({
              simulatorAirframes: {
                ...options.simulatorAirframes,
                [model]: name,
              },
            })
          }
        />
      ))}
      {ambiguousDate && (
        <DateOrderQuestion
          ambiguousDate={ambiguousDate}
          value={options.dateOrder ?? preview.dateOrder}
          isAssumed={options.dateOrder === null}
          onChange={dateOrder => updateOptions({dateOrder})}
        />
      )}
      {unmappedColumnIndex !== -1 && (
        <QuestionRow
          icon={faTableColumns}
          title={t('import.questions.unmappedHours', {
            header: getColumnTitle(table, unmappedColumnIndex),
          })}
          answer={t('import.questions.unmappedHoursAnswer')}
          isAssumed
          onPress={onOpenMapping}
        />
      )}
    </ListCard>
  );
}
