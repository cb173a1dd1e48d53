import {buildFlight} from '../../../dev/testing/builders';
import {describeRestoreResult} from './describeRestoreResult';

it('counts a conflict that a tombstone overwrites as deleted', () => {
  const conflict = [{type: 'flight', record: buildFlight({deleted: true})}];

  expect(describeRestoreResult({conflict}, true)).toBe(
    'Backup restored. Deleted 1 flight.',
  );
});
