import {listSuggestedDeadlines} from '@bladetime/core';
import {buildDeadline} from '../../dev/testing/builders';
import {
  createDevicePair,
  syncDevices,
} from '../../dev/testing/createSyncDevice';
import {createTestLogbook} from '../../dev/testing/createTestLogbook';
import {createTestNetwork} from '../../dev/testing/createTestNetwork';
import {completeDeadline, saveDeadline} from './deadlineActions';

it('advances dueDate once when completeDeadline is called twice', async () => {
  const deadline = buildDeadline();
  const {logbook} = await createTestLogbook({deadlines: [deadline]});
  await completeDeadline(logbook, deadline);
  await completeDeadline(logbook, deadline);
  expect(logbook.getState().deadlines).toMatchObject([{dueDate: '2028-07-31'}]);
});

it('creates one record when two devices confirm the same suggestion', async () => {
  createTestNetwork();
  const [firstDevice, secondDevice] = await createDevicePair({});
  const [suggestion] = listSuggestedDeadlines([], {
    today: '2027-01-08',
    periodStartMonth: 8,
  });
  await saveDeadline(firstDevice.logbook, suggestion);
  await saveDeadline(secondDevice.logbook, suggestion);
  await syncDevices(firstDevice, secondDevice, firstDevice);
  expect(secondDevice.logbook.getState().storedRecords.deadline).toMatchObject([
    {record: {name: 'Flight physical'}, syncState: 'synced'},
  ]);
});
