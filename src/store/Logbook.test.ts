import {createMemoryStorage} from '../../dev/services/memoryStorage';
import {buildFlight} from '../../dev/testing/builders';
import {
  createTestLogbook,
  loadLogbook,
  seedLogbook,
} from '../../dev/testing/createTestLogbook';

function saveFlights(logbook, ...flights) {
  return logbook.saveEdit(() => ({
    drafts: flights.map(record => ({type: 'flight', record})),
  }));
}

const getFlightDates = logbook =>
  logbook.getState().flights.map(flight => flight.date);

describe('saveEdit', () => {
  it('stores flights that a restart loads newest first', async () => {
    const {logbook, storage} = await createTestLogbook();

    await saveFlights(
      logbook,
      ...['2026-12-30', '2027-01-02', '2027-01-05'].map(date =>
        buildFlight({date}),
      ),
    );

    expect(getFlightDates(await loadLogbook(storage))).toEqual([
      '2027-01-05',
      '2027-01-02',
      '2026-12-30',
    ]);
  });

  it('writes only the month of the saved flight', async () => {
    const {logbook, storage} = await createTestLogbook({
      flights: [buildFlight({date: '2026-12-30'})],
    });
    const setMany = jest.spyOn(storage, 'setMany');

    await saveFlights(logbook, buildFlight({date: '2027-01-05'}));

    expect(Object.keys(setMany.mock.calls[0][0])).toEqual([
      'formatVersion',
      'records/flight/2027-01',
    ]);
  });

  it('stores one copy of a flight that moves to another month', async () => {
    const flight = buildFlight({date: '2026-12-30'});
    const {logbook, storage} = await createTestLogbook({flights: [flight]});

    await saveFlights(logbook, {...flight, date: '2027-01-05'});

    expect(getFlightDates(await loadLogbook(storage))).toEqual(['2027-01-05']);
  });

  it('stores the last of two drafts with one id', async () => {
    const flight = buildFlight({date: '2026-12-30'});
    const {logbook} = await createTestLogbook();

    await saveFlights(logbook, flight, {...flight, date: '2027-01-05'});

    expect(getFlightDates(logbook)).toEqual(['2027-01-05']);
  });

  it('keeps both of two concurrent saves to one month', async () => {
    const {logbook, storage} = await createTestLogbook();

    await Promise.all([
      saveFlights(logbook, buildFlight({date: '2027-01-02'})),
      saveFlights(logbook, buildFlight({date: '2027-01-05'})),
    ]);

    expect(getFlightDates(await loadLogbook(storage))).toEqual([
      '2027-01-05',
      '2027-01-02',
    ]);
  });

  it('leaves memory unchanged when the write fails', async () => {
    const {logbook, storage} = await createTestLogbook();
    jest
      .spyOn(storage, 'setMany')
      .mockRejectedValueOnce(new Error('SQLITE_FULL'));

    await expect(saveFlights(logbook, buildFlight())).rejects.toMatchObject({
      code: 'writeFailed',
    });

    expect(logbook.getState().flights).toEqual([]);
  });

  it('rejects a month too large for Android to read back', async () => {
    const {logbook} = await createTestLogbook();
    const flights = Array.from({length: 2500}, () => buildFlight());

    await expect(saveFlights(logbook, ...flights)).rejects.toMatchObject({
      code: 'valueTooLarge',
    });
  });

  it('extends the opened version when a pull replaced the record', async () => {
    const openedFlight = buildFlight({editIds: ['a']});
    const {logbook} = await createTestLogbook();
    await seedLogbook(logbook, {
      flights: [{...openedFlight, editIds: ['a', 'b']}],
      syncState: 'synced',
    });

    await saveFlights(logbook, openedFlight);

    expect(logbook.getState().flights[0].editIds).toEqual([
      'a',
      expect.not.stringMatching(/^b$/),
    ]);
  });
});

describe('commitTransaction', () => {
  it('keeps the identity of flights when only a sync state changes', async () => {
    const record = buildFlight();
    const {logbook} = await createTestLogbook({flights: [record]});
    const {flights} = logbook.getState();

    await logbook.commitTransaction(() => ({
      entries: [{type: 'flight', stored: {record, syncState: 'synced'}}],
    }));

    expect(logbook.getState().flights).toBe(flights);
  });
});

describe('a write with a pausing runTask', () => {
  const drafts = Array.from({length: 300}, (_, index) => ({
    type: 'flight',
    record: buildFlight({date: `${2000 + (index % 20)}-01-05`}),
  }));

  /** Calls `onPause` with the completed fraction wherever the write can pause. */
  function saveWithPauses(logbook, onPause) {
    return logbook.saveEdit(
      () => ({drafts}),
      async task => {
        let step = task.next();
        while (!step.done) {
          await onPause(step.value);
          step = task.next();
        }
        return step.value;
      },
    );
  }

  it('changes neither storage nor memory before its last pause', async () => {
    const {logbook, storage} = await createTestLogbook();
    const sizes = new Set();

    await saveWithPauses(logbook, () =>
      sizes.add(storage.values.size).add(logbook.getState().flights.length),
    );

    expect([...sizes]).toEqual([0]);
  });

  it('stores every month in one setMany call', async () => {
    const {logbook, storage} = await createTestLogbook();
    const setMany = jest.spyOn(storage, 'setMany');

    await saveWithPauses(logbook, jest.fn());

    expect(setMany).toHaveBeenCalledTimes(1);
    expect(getFlightDates(await loadLogbook(storage))).toHaveLength(300);
  });

  it('keeps a flight that is saved to the same month during a pause', async () => {
    const {logbook, storage} = await createTestLogbook();
    let concurrentSave;

    await saveWithPauses(logbook, fraction => {
      if (fraction > 0.9) {
        concurrentSave ??= saveFlights(
          logbook,
          buildFlight({date: '2000-01-06'}),
        );
      }
    });
    await concurrentSave;

    expect(getFlightDates(await loadLogbook(storage))).toHaveLength(301);
  });

  it('reports fractions that never decrease', async () => {
    const {logbook} = await createTestLogbook();
    const fractions = [];

    await saveWithPauses(logbook, fraction => fractions.push(fraction));

    expect(fractions.length).toBeGreaterThan(20);
    expect(fractions).toEqual(
      [...fractions].sort((left, right) => left - right),
    );
  });
});

describe('load', () => {
  const corruptValues = {
    formatVersion: '1',
    'records/flight/2027-01': '[{"record":',
  };

  it('reports a value that is not JSON as unreadable', async () => {
    const logbook = await loadLogbook(createMemoryStorage(corruptValues));

    expect(logbook.getState().status).toBe('unreadable');
  });

  it('never overwrites unreadable data', async () => {
    const storage = createMemoryStorage(corruptValues);
    const logbook = await loadLogbook(storage);

    await expect(saveFlights(logbook, buildFlight())).rejects.toThrow(
      'status must be ready',
    );

    expect(Object.fromEntries(storage.values)).toEqual(corruptValues);
  });

  it('reports a newer format version', async () => {
    const logbook = await loadLogbook(
      createMemoryStorage({formatVersion: '99'}),
    );

    expect(logbook.getState().status).toBe('newerFormat');
  });
});

describe('eraseAll', () => {
  it('leaves no value in storage', async () => {
    const {logbook, storage} = await createTestLogbook({
      flights: [buildFlight()],
    });

    await logbook.eraseAll();

    expect(storage.values.size).toBe(0);
  });
});
