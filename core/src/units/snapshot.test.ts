import {
  buildDeadline,
  buildFlight,
  buildProfile,
  buildRule,
} from '../../../dev/testing/builders';
import {buildReadinessItems} from '../../../dev/testing/buildReadinessItems';
import {buildSnapshotContent, getAgeDays, isSnapshotStale} from './snapshot';

function buildContent(seed) {
  return buildSnapshotContent(buildProfile(), buildReadinessItems(seed));
}

it('contains only the allowed fields', () => {
  const content = buildContent({
    rules: [buildRule({tag: 'Hoist'})],
    flights: [
      buildFlight({
        date: '2027-01-07',
        tags: ['Hoist'],
        durationTenths: {nvg: 15},
      }),
    ],
  });

  expect(content).toStrictEqual({
    initials: 'JRT',
    rank: 'CW3',
    worst: 'green',
    items: [
      {
        name: 'NVG',
        airframeName: 'UH-60M',
        kind: 'currency',
        measurementUnit: 'hours',
        windowDays: 60,
        requiredAmount: 10,
        completedAmount: 15,
        status: 'green',
        dueDate: '2027-03-08',
        amberStartDate: '2027-02-06',
        redStartDate: '2027-03-09',
      },
    ],
  });
});

it('omits a private deadline from items and from worst', () => {
  const content = buildContent({
    deadlines: [
      buildDeadline(),
      buildDeadline({name: 'Waiver', dueDate: '2026-12-01', isPrivate: true}),
    ],
  });

  expect(content).toMatchObject({
    items: [{name: 'Flight physical'}],
    worst: 'green',
  });
});

it('keeps the most urgent 500 items', () => {
  const content = buildContent({
    deadlines: [
      ...Array.from({length: 500}, () => buildDeadline()),
      buildDeadline({dueDate: '2026-12-01'}),
    ],
  });

  expect([content.items.length, content.worst]).toEqual([500, 'red']);
});

it.each([
  ['2027-01-01T12:00', false],
  ['2026-12-31T12:00', true],
])('reports a snapshot received at %s as stale: %s', (localTime, expected) => {
  const receivedAt = new Date(localTime).toISOString();

  expect(isSnapshotStale({receivedAt}, '2027-01-08')).toBe(expected);
});

it('returns an age of 0 for a timestamp after today', () => {
  expect(getAgeDays('2027-01-11T12:00:00.000Z', '2027-01-08')).toBe(0);
});
