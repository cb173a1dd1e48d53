import {screen} from '@testing-library/react-native';
import {
  buildBoard,
  buildBoardSnapshot,
  buildNvgLogbook,
} from '../../../dev/testing/buildBoard';
import {
  buildDeadline,
  buildFlight,
  buildPeriodRule,
  buildRule,
} from '../../../dev/testing/builders';
import {renderUnitApp} from '../../../dev/testing/renderUnitApp';
import {pressControl, pressLabels} from '../../../dev/testing/screenActions';

const staleSnapshot = buildBoardSnapshot(
  'AK',
  buildNvgLogbook('2026-10-30'),
  '2026-10-30',
);
const currentSnapshot = buildBoardSnapshot('LP', buildNvgLogbook('2026-12-20'));

async function openBoard(...snapshots) {
  const device = await renderUnitApp({
    role: 'commander',
    board: buildBoard(...snapshots),
  });
  await pressLabels('Open unit board');
  return device;
}

it('shows a snapshot uploaded green 70 days ago as lapsed and stale', async () => {
  await openBoard(staleSnapshot);

  expect(
    screen.getByLabelText('CW3 AK, Lapsed, No update in 70 days'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('0 Current')).toBeOnTheScreen();
});

it('shows the age of the board while offline', async () => {
  await openBoard(currentSnapshot);

  expect(
    screen.getByText('You are offline. Board loaded: Yesterday 18:30.'),
  ).toBeOnTheScreen();
});

it('counts and filters by the status on the selected date', async () => {
  await openBoard(staleSnapshot, currentSnapshot);

  await pressLabels('Status on: Today', '29 Jan 2027', '1 Due soon');

  expect(
    screen.getByLabelText('CW3 LP, Due soon, 20 days, Updated 07:00'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('CW3 AK')).toBeNull();
});

it('reports a lapse that the item filter hides, on screen and in both exports', async () => {
  const {files} = await openBoard(
    buildBoardSnapshot('LP', {
      ...buildNvgLogbook('2027-01-07'),
      deadlines: [buildDeadline({dueDate: '2027-01-07'})],
    }),
  );
  await pressLabels('Item: All items');
  await pressControl('radio', 'NVG');

  await pressLabels('Export and manage', 'Export CSV', 'Export PDF', 'Close');

  expect(screen.getByText('1 other item lapsed')).toBeOnTheScreen();
  expect(files.sharedFiles[0].content).toContain(
    'CW3 LP,Current,2027-01-08,1 other item lapsed',
  );
  expect(files.sharedFiles[1].content).toContain('1 other item lapsed');
});

it('shows the next due date of a met period that has ended', async () => {
  const logbook = {
    rules: [buildPeriodRule({requiredAmount: 10})],
    flights: [buildFlight({date: '2026-07-01'})],
  };
  await openBoard(buildBoardSnapshot('RB', logbook, '2026-07-02'));

  await pressLabels(/^CW3 RB/);

  expect(
    screen.getByLabelText(
      'Semiannual hours, Due soon, 23 days, Due 31 Jan 2027',
    ),
  ).toBeOnTheScreen();
});

it('renders only the visible rows of 500 members', async () => {
  await openBoard(
    ...Array.from({length: 500}, (_, index) => ({
      ...currentSnapshot,
      userId: String(index),
    })),
  );

  expect(screen.getByLabelText('500 Current')).toBeOnTheScreen();
  expect(screen.getAllByText('CW3 LP').length).toBeLessThan(50);
});

it('shares the join code as text', async () => {
  const {files} = await openBoard();

  await pressLabels('Share code');

  expect(files.sharedTexts).toEqual([
    'Join B Company in Bladetime. Open Settings, then Unit, and enter the code K7M4QX',
  ]);
});

it('exports the evaluated status as CSV', async () => {
  const {files} = await openBoard(staleSnapshot);

  await pressLabels('Export and manage', 'Export CSV');

  expect(files.sharedFiles[0].content).toContain(
    'CW3 AK,Lapsed,2026-10-30,No update in 70 days,UH-60M,NVG,Lapsed,2026-12-29,1.0 h in 60 days,1.0 h,Was due 29 Dec 2026',
  );
});

it('escapes a rule name in both export formats', async () => {
  const {files} = await openBoard(
    buildBoardSnapshot('AK', {rules: [buildRule({name: '=1<b>'})]}),
  );

  await pressLabels('Export and manage', 'Export CSV', 'Export PDF');

  expect(files.sharedFiles[0].content).toContain(`"'=1<b>"`);
  expect(files.sharedFiles[1].content).toContain('=1&lt;b&gt;');
});
