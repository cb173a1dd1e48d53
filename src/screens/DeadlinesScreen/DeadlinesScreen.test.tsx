import {fireEvent, screen} from '@testing-library/react-native';
import {buildDeadline, buildProfile} from '../../../dev/testing/builders';
import {flushUpdates, renderApp} from '../../../dev/testing/renderApp';
import {
  enterText,
  openSetting,
  pressButtons,
  pressControl,
  readStoredState,
} from '../../../dev/testing/screenActions';

async function openDeadlines(deadlines = [], options = {}) {
  const device = await renderApp({profile: buildProfile(), deadlines}, options);
  await openSetting('Deadlines');
  return device;
}

const readDeadlines = async device => (await readStoredState(device)).deadlines;

it('saves no suggestion that is opened but not confirmed', async () => {
  const device = await openDeadlines();
  await pressButtons('Add Flight physical', 'Close');
  expect(await readDeadlines(device)).toEqual([]);
});

it('saves a private custom deadline that does not repeat', async () => {
  const device = await openDeadlines();
  await pressButtons('Add deadline', /^Due date/, '15 Jul 2027');
  await enterText('Name', ' Dunker ');
  await enterText('Amber days', '45');
  await pressControl('switch', /Repeats/);
  await pressControl('switch', /Keep private/);
  await pressButtons('Save deadline');
  expect(await readDeadlines(device)).toMatchObject([
    {
      name: 'Dunker',
      dueDate: '2027-07-15',
      amberDays: 45,
      repeatMonths: null,
      isPrivate: true,
    },
  ]);
});

it.each([
  ['Name', ' ', 'Enter a name for this deadline.'],
  ['Amber days', '366', 'Enter a value from 0 to 365.'],
  ['Months apart', '0', 'Enter a value from 1 to 120.'],
])('rejects %s of "%s"', async (label, text, expectedError) => {
  const device = await openDeadlines();
  await pressButtons('Add Flight physical');
  await enterText(label, text);
  await pressButtons('Save deadline');
  expect(screen.getByText(expectedError)).toBeOnTheScreen();
  expect(await readDeadlines(device)).toEqual([]);
});

it('keeps the entered values when the save fails', async () => {
  await openDeadlines([], {deviceState: {isStorageFull: true}});
  await pressButtons('Add deadline');
  await enterText('Name', 'Dunker');
  await pressButtons('Save deadline');
  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Dunker')).toBeOnTheScreen();
});

it('advances the due date once on a double tap', async () => {
  const device = await openDeadlines([buildDeadline()]);
  await pressButtons('Mark done: Flight physical');
  const button = screen.getByRole('button', {name: 'Move to 31 Jul 2028'});
  fireEvent.press(button);
  fireEvent.press(button);
  await flushUpdates();
  expect(await readDeadlines(device)).toMatchObject([{dueDate: '2028-07-31'}]);
});

it('warns when the next due date has also passed', async () => {
  await openDeadlines([buildDeadline({dueDate: '2025-07-31'})]);
  await pressButtons('Mark done: Flight physical');
  expect(screen.getByText(/so it stays lapsed/)).toBeOnTheScreen();
});

it('finishes a deadline that does not repeat', async () => {
  const device = await openDeadlines([buildDeadline({repeatMonths: null})]);
  await pressButtons('Mark done: Flight physical', 'Finish deadline');
  expect(await readDeadlines(device)).toEqual([]);
});

it('returns to the list after a deletion on the detail screen', async () => {
  await openDeadlines([buildDeadline({name: 'Dunker'})]);
  await pressButtons(/^Dunker, Current/, 'Edit', 'Delete', 'Delete deadline');
  // The dialog closes first, then the sheet.
  await flushUpdates();
  await flushUpdates();
  expect(screen.getByText('No deadlines yet')).toBeOnTheScreen();
});

it('does not report "All current" from deadlines alone', async () => {
  await renderApp({profile: buildProfile(), deadlines: [buildDeadline()]});
  expect(screen.getByText('No minimums yet')).toBeOnTheScreen();
});
