import {
  airframeNameSchema,
  calendarDateSchema,
  ImportFileError,
  toCalendarDate,
  validateColumnMapping,
} from '@bladetime/core';
import {t} from '@i18n/i18n';
import {describeRowError} from '@screens/ImportScreen/mappers/rowErrorMappers';
import type {ImportResult} from '@store/importActions';
import type {Logbook} from '@store/Logbook';
import {readFileSync} from 'node:fs';
import {resolve} from 'node:path';
import {parseArgs} from 'node:util';
import {createTestLogbook} from './testing/createTestLogbook';
import {
  confirmFile,
  previewFile,
  type ImportAnswers,
} from './testing/importFile';

const USAGE =
  'Usage: npm run -s inspect:import -- FILE [--today DATE] [--airframe NAME] [--person NAME] [--existing FILE]';

function readArguments() {
  const {values, positionals} = parseArgs({
    allowPositionals: true,
    options: {
      today: {type: 'string', default: toCalendarDate(new Date())},
      airframe: {type: 'string'},
      person: {type: 'string'},
      existing: {type: 'string'},
    },
  });
  const {today, airframe, person = null, existing} = values;
  const [path] = positionals;
  if (path === undefined || positionals.length > 1) {
    throw new Error(USAGE);
  }
  if (!calendarDateSchema.safeParse(today).success) {
    throw new Error(`--today must be YYYY-MM-DD, received ${today}`);
  }
  if (!airframeNameSchema.optional().safeParse(airframe).success) {
    throw new Error(
      `--airframe must be an airframe name, received ${airframe}`,
    );
  }
  return {path, existingPath: existing, answers: {today, airframe, person}};
}

/** Throws where the screen would wait for the user. */
function importPath(
  logbook: Logbook,
  path: string,
  answers: ImportAnswers,
): Promise<ImportResult> {
  // npm runs scripts in the package root, and keeps the caller's directory in INIT_CWD.
  const bytes = readFileSync(resolve(process.env.INIT_CWD ?? '', path));
  const file = previewFile(logbook, bytes, answers);
  const mappingError = validateColumnMapping(file.options.mapping);
  if (mappingError) {
    throw new Error(t(`import.mappingError.${mappingError}`));
  }
  const {people} = file.preview.questions;
  if (people.length > 0 && !people.includes(answers.person ?? '')) {
    throw new Error(
      `The file names several people. --person must be one of: ${people.join('; ')}`,
    );
  }
  return confirmFile(logbook, file);
}

function formatResult({job, plan, rejectedRows}: ImportResult): string {
  const errors = rejectedRows.map(({line, reason}) => ({
    line,
    message: describeRowError(reason),
  }));
  const flights = plan.addedCandidates.map(({flight, airframeName}) => ({
    date: flight.date,
    airframe: airframeName,
    tail: flight.tail,
    mission: flight.mission,
    dutyPosition: flight.dutyPosition,
    durationTenths: flight.durationTenths,
    tags: flight.tags,
    remarks: flight.remarks,
  }));
  const {rowsImported, rowsDuplicate} = job;
  return JSON.stringify(
    {rowsImported, rowsDuplicate, errors, flights},
    null,
    2,
  );
}

async function inspectImport(): Promise<void> {
  const {path, existingPath, answers} = readArguments();
  const {logbook} = await createTestLogbook();
  if (existingPath !== undefined) {
    await importPath(logbook, existingPath, answers);
  }
  console.log(formatResult(await importPath(logbook, path, answers)));
}

inspectImport().catch((error: Error) => {
  console.error(
    error instanceof ImportFileError
      ? t(`import.fileError.${error.code}`)
      : error.message,
  );
  process.exitCode = 1;
});
