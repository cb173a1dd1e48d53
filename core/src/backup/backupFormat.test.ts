import {completeTask} from '../task';
import {parseBackup} from './backupFormat';
import version1 from './fixtures/version1.json';

const VERSION_1_TEXT = JSON.stringify(version1);

function parseContent(content) {
  return completeTask(parseBackup(Buffer.from(content)));
}

function formatVariant(changes) {
  return JSON.stringify({...version1, ...changes});
}

it('returns every field of a version 1 file', () => {
  const {createdAt, records, importJobs} = version1;

  expect(parseContent(VERSION_1_TEXT)).toEqual({
    createdAt,
    records,
    importJobs,
  });
});

it('accepts a byte-order mark', () => {
  const {records} = parseContent(`\ufeff${VERSION_1_TEXT}`);

  expect(records).toHaveLength(9);
});

it.each([
  ['an empty file', 'notBackup', ''],
  ['a CSV file', 'notBackup', 'Date,Airframe\n2027-01-07,UH-60M'],
  ['other JSON', 'notBackup', '{"records": []}'],
  ['binary data', 'notBackup', [0x25, 0x50, 0xff, 0xfe, 0x00]],
  ['a truncated backup', 'damaged', VERSION_1_TEXT.slice(0, 900)],
  ['a backup in Latin-1', 'damaged', Buffer.from(VERSION_1_TEXT, 'latin1')],
  [
    'an invalid record',
    'damaged',
    VERSION_1_TEXT.replace('"day":8,', '"day":-8,'),
  ],
  [
    'a repeated record',
    'damaged',
    formatVariant({records: [version1.records[0], version1.records[0]]}),
  ],
  [
    'an invalid import job',
    'damaged',
    formatVariant({importJobs: [{id: 'a'}]}),
  ],
  [
    'formatVersion 2',
    'newerFormat',
    formatVariant({formatVersion: 2, records: null}),
  ],
])('rejects %s as %s', (_description, code, content) => {
  expect(() => parseContent(content)).toThrow(expect.objectContaining({code}));
});
