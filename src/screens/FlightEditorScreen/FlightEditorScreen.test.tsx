import {screen} from '@testing-library/react-native';
import {
  buildAirframe,
  buildFlight,
  buildProfile,
  buildRule,
} from '../../../dev/testing/builders';
import type {TestDeviceOptions} from '../../../dev/testing/createTestDevice';
import type {LogbookSeed} from '../../../dev/testing/createTestLogbook';
import {renderApp} from '../../../dev/testing/renderApp';
import {
  enterText,
  pressLabels,
  readStoredFlights,
} from '../../../dev/testing/screenActions';

const baseSeed = {profile: buildProfile(), airframes: [buildAirframe()]};

async function openNewFlight(seed?: LogbookSeed, options?: TestDeviceOptions) {
  const device = await renderApp({...baseSeed, ...seed}, options);
  await pressLabels('New Flight');
  return device;
}

async function openStoredFlight(seed: LogbookSeed) {
  const device = await renderApp({...baseSeed, ...seed});
  await pressLabels('Flights', /^7 Jan 2027/);
  return device;
}

describe('a new flight', () => {
  it('saves every field, including a tag that was typed but not added', async () => {
    const device = await openNewFlight();

    await enterText('Day', '1.2');
    await pressLabels('Increase Day', 'Add Simulator time', '2.0', 'Night');
    await pressLabels('Yesterday', 'IP', 'Gunnery', 'Other mission');
    await enterText('Custom mission', 'Range support ');
    await enterText('Tail number', '020431');
    await enterText('New tag', 'Table VI');
    await enterText('Remarks', 'Two engagements');
    await pressLabels('Save flight');

    expect(await readStoredFlights(device)).toMatchObject([
      {
        date: '2027-01-07',
        airframeId: 'UH60M',
        tail: '020431',
        mission: 'Range support',
        dutyPosition: 'IP',
        durationTenths: {day: 13, simulator: 20},
        simulatorCondition: 'nightUnaided',
        tags: ['Gunnery', 'Table VI'],
        remarks: 'Two engagements',
      },
    ]);
  });

  it('shows an error of the total until any row corrects it', async () => {
    await openNewFlight();

    await pressLabels('Save flight');
    expect(screen.getByText(/^Enter Day, Night/)).toBeOnTheScreen();

    await pressLabels('Increase NVS');
    expect(screen.queryByText(/^Enter Day, Night/)).toBeNull();
  });

  it('reports more than 24.0 hours beside its row', async () => {
    const device = await openNewFlight();

    await enterText('Day', '25');
    await pressLabels('Save flight');

    expect(screen.getByText('Enter 24.0 hours or less.')).toBeOnTheScreen();
    expect(await readStoredFlights(device)).toEqual([]);
  });

  it('adds hood time to Day once', async () => {
    await openNewFlight();
    await enterText('Day', '1.5');
    await pressLabels('Add Hood time');
    await enterText('Hood', '0.8');

    await pressLabels('Add 0.8 to Day', 'Added to Day');

    expect(screen.getByLabelText('Day')).toHaveDisplayValue('2.3');
  });

  it('keeps date, airframe, tail and mission after "Save and add another"', async () => {
    const device = await openNewFlight();
    await enterText('Tail number', '20431');
    await pressLabels(
      'Yesterday',
      'Service',
      'PC',
      'Hoist',
      'Increase NVG',
      'Save and add another',
    );

    device.clock.advanceTime(1000);
    await pressLabels('Increase Day', 'Save flight');

    const sharedValues = {
      date: '2027-01-07',
      airframeId: 'UH60M',
      tail: '20431',
      mission: 'Service',
    };
    expect(await readStoredFlights(device)).toMatchObject([
      {
        ...sharedValues,
        dutyPosition: '',
        tags: [],
        durationTenths: {day: 1, nvg: 0},
      },
      {
        ...sharedValues,
        dutyPosition: 'PC',
        tags: ['Hoist'],
        durationTenths: {day: 0, nvg: 1},
      },
    ]);
  });

  it('repeats the last flight without its date and remarks', async () => {
    const values = {
      tail: '20431',
      tags: ['Hoist'],
      durationTenths: {day: 23, hood: 8},
    };
    const device = await openNewFlight({
      flights: [buildFlight({...values, remarks: 'Check ride'})],
    });

    await pressLabels('Repeat last', 'Save flight');

    expect(await readStoredFlights(device)).toMatchObject([
      {...values, date: '2027-01-08', remarks: ''},
      {date: '2027-01-07'},
    ]);
  });

  it('asks before discarding repeated values', async () => {
    await openNewFlight({flights: [buildFlight()]});

    await pressLabels('Repeat last', 'Close');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it.each([
    ['04:59', 1],
    ['05:00', 0],
  ])('at %s highlights Yesterday %i times', async (time, expectedCount) => {
    await openNewFlight({}, {now: `2027-01-08T${time}:00`});

    expect(screen.queryAllByHintText(/before midnight/)).toHaveLength(
      expectedCount,
    );
  });

  it('updates the currency effect when the date changes', async () => {
    await openNewFlight({rules: [buildRule()]});

    await enterText('NVG', '1.5');
    await pressLabels('Yesterday');

    expect(
      screen.getByText('Makes NVG current through 8 Mar'),
    ).toBeOnTheScreen();
  });

  it('selects an airframe that is added from the editor', async () => {
    const device = await openNewFlight();
    await pressLabels('Increase Day', 'Add airframe');
    await enterText('Airframe name', 'ch47f');

    await pressLabels(
      'Add this airframe',
      'Continue',
      'Skip for now',
      'Save flight',
    );

    expect(await readStoredFlights(device)).toMatchObject([
      {airframeId: 'CH47F', durationTenths: {day: 1}},
    ]);
  });

  it('requires an airframe', async () => {
    await openNewFlight({airframes: []});

    await pressLabels('Increase Day', 'Save flight');

    expect(screen.getByText('A flight needs an airframe.')).toBeOnTheScreen();
  });
});

describe('a stored flight', () => {
  it('keeps its id, edit history and import fields', async () => {
    const importFields = {
      source: 'import2408',
      importHash: 'hash',
      importJobId: 'job',
    } as const;
    const flight = buildFlight({...importFields, editIds: ['first']});
    const device = await openStoredFlight({flights: [flight]});

    await pressLabels('Increase Day', 'Save flight');

    expect(await readStoredFlights(device)).toMatchObject([
      {
        ...importFields,
        id: flight.id,
        editIds: ['first', expect.any(String)],
        durationTenths: {day: 11},
      },
    ]);
  });

  it('stays editable when its airframe is deleted', async () => {
    await openStoredFlight({
      airframes: [buildAirframe({deleted: true})],
      flights: [buildFlight()],
    });

    await pressLabels('Service', 'Save flight');

    expect(screen.getByText('UH-60M · Service')).toBeOnTheScreen();
  });

  it('does not offer to add its hood time to Day again', async () => {
    await openStoredFlight({
      flights: [buildFlight({durationTenths: {day: 23, hood: 8}})],
    });

    expect(screen.getByText(/^Hood and actual overlay/)).toBeOnTheScreen();
    expect(screen.queryByText('Add 0.8 to Day')).toBeNull();
  });

  it('is deleted after a confirmation, even with unsaved edits', async () => {
    await openStoredFlight({flights: [buildFlight()]});

    await pressLabels('Increase Day', 'Delete', 'Delete flight');

    expect(screen.getByText('No flights yet')).toBeOnTheScreen();
  });
});
