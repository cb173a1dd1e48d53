import {
  buildAirframe,
  buildFlight,
  buildOpeningTotal,
} from '../../../dev/testing/builders';
import {
  buildPushRequest,
  createTestUnit,
  pushFlights,
} from '../../../dev/testing/server/apiActions';
import {describeApiContract} from '../../../dev/testing/server/describeServer';

describeApiContract('sync', api => {
  const flight = buildFlight({editIds: ['a']});
  const editedFlight = {...flight, editIds: ['a', 'b'], mission: 'Hoist'};
  const resultKey = {type: 'flight', id: flight.id};
  let user;

  const pullPage = (query = 'since=0') =>
    user.fetchBody('GET', `/sync/pull?${query}`);
  const getRecords = page => page.changes.map(change => change.record);
  const getOutcomes = ({results}) => results.map(result => result.outcome);

  beforeEach(async () => {
    api.clock.setTime('2027-01-08T12:00:00Z');
    user = await api.registerUser();
  });

  it('returns a pushed record unchanged', async () => {
    const record = buildFlight({remarks: '\'); "é" \\u0000 \\ 🚁\n{a,b}'});

    await pushFlights(user, [record]);

    expect(await pullPage()).toEqual({
      changes: [{type: 'flight', record}],
      cursor: 1799409600000000,
      hasMore: false,
      membership: null,
    });
  });

  it('writes a version that has all of the stored editIds', async () => {
    await pushFlights(user, [flight]);

    const {results} = await pushFlights(user, [editedFlight]);

    expect(results).toEqual([{...resultKey, outcome: 'accepted'}]);
    expect(getRecords(await pullPage())).toEqual([editedFlight]);
  });

  it.each([
    ['a late retry', flight, 'accepted'],
    ['equal content', {...editedFlight, editIds: ['c']}, 'accepted'],
    ['a concurrent edit', {...flight, editIds: ['a', 'c']}, 'conflict'],
    [
      'a concurrent delete',
      {...editedFlight, editIds: ['a', 'c'], deleted: true},
      'conflict',
    ],
  ])(
    'keeps and returns the stored record on %s',
    async (_description, record, outcome) => {
      const {cursor} = await pushFlights(user, [editedFlight]);

      expect(await pushFlights(user, [record])).toEqual({
        results: [{...resultKey, outcome, record: editedFlight}],
        previousCursor: cursor,
        cursor,
      });
    },
  );

  it('merges the versions of one record in a batch in order', async () => {
    const response = await pushFlights(user, [
      flight,
      editedFlight,
      {...flight, editIds: ['a', 'c']},
    ]);

    expect(getOutcomes(response)).toEqual(['accepted', 'accepted', 'conflict']);
    expect(getRecords(await pullPage())).toEqual([editedFlight]);
  });

  it.each([
    ['an invalid date', 'flight', buildFlight({date: '2027-02-30'})],
    ['U+0000', 'flight', buildFlight({remarks: '\0'})],
    ['an unpaired surrogate', 'flight', buildFlight({tags: ['\ud800']})],
    ['5,001 editIds', 'flight', buildFlight({editIds: Array(5001).fill('a')})],
    ['a null record', 'flight', null],
    ['no record', 'flight', undefined],
    ['an unknown type', 'note', buildFlight()],
  ])('rejects only the change with %s', async (_description, type, record) => {
    const changes = [
      {type, record},
      {type: 'flight', record: flight},
    ];

    const response = await user.fetchBody('POST', '/sync/push', {changes});

    expect(getOutcomes(response)).toEqual(['rejected', 'accepted']);
  });

  it('keeps records of different types that share an id', async () => {
    const changes = [
      {type: 'airframe', record: buildAirframe({id: 'UH60M'})},
      {type: 'openingTotal', record: buildOpeningTotal({id: 'UH60M'})},
    ];

    for (const change of changes) {
      await user.fetchBody('POST', '/sync/push', {changes: [change]});
    }

    expect((await pullPage()).changes).toEqual(changes);
  });

  it.each(['NULL', '{a,"b"} \\'])(
    'finds a stored record by the id %s',
    async id => {
      const record = buildAirframe({id});
      const request = {changes: [{type: 'airframe', record}]};
      await user.fetchBody('POST', '/sync/push', request);

      const {results} = await user.fetchBody('POST', '/sync/push', request);

      expect(results[0].record).toEqual(record);
    },
  );

  it('ignores a userId in a pushed record', async () => {
    await pushFlights(user, [flight]);

    await pushFlights(await api.registerUser(), [
      {...editedFlight, userId: user.userId},
    ]);

    expect(getRecords(await pullPage())).toEqual([flight]);
  });

  it.each([
    [1000, '200'],
    [1001, '400 invalidRequest'],
  ])(
    'responds to a batch of %i long flights with %s',
    async (length, expectedStatus) => {
      const flights = Array.from({length}, () =>
        buildFlight({remarks: '飛'.repeat(500)}),
      );

      expect(
        await user.fetchStatus('POST', '/sync/push', buildPushRequest(flights)),
      ).toBe(expectedStatus);
    },
  );

  it('advances the cursor when the clock moves back', async () => {
    await pushFlights(user, [flight]);
    api.clock.setTime('2027-01-01T00:00:00Z');

    expect(await pushFlights(user, [editedFlight])).toMatchObject({
      previousCursor: 1799409600000000,
      cursor: 1799409600000001,
    });
  });

  it('pages through one batch by cursor', async () => {
    const flights = Array.from({length: 4}, () => buildFlight());
    const {cursor} = await pushFlights(user, flights);

    const firstPage = await pullPage('since=0&limit=2');
    const lastPage = await pullPage(`since=${firstPage.cursor}&limit=2`);

    expect([firstPage, lastPage].flatMap(getRecords)).toEqual(flights);
    expect(firstPage.hasMore).toBe(true);
    expect(lastPage).toMatchObject({hasMore: false, cursor});
  });

  it('keeps the cursor on an idle pull', async () => {
    const {cursor} = await pushFlights(user, [flight]);

    expect(await pullPage(`since=${cursor}`)).toMatchObject({
      changes: [],
      cursor,
    });
  });

  it('includes the membership in a pull', async () => {
    const unit = await createTestUnit(api);
    user = await unit.addMember();

    expect((await pullPage()).membership).toEqual({
      unit: {id: unit.id, name: 'A Company', joinCode: null},
      role: 'member',
      isOwner: false,
      shareStatus: false,
    });
  });

  it('lists flights without tombstones or other records', async () => {
    await user.fetchBody('POST', '/sync/push', {
      changes: [{type: 'airframe', record: buildAirframe()}],
    });
    await pushFlights(user, [flight, buildFlight({deleted: true})]);

    const page = await user.fetchBody('GET', `/flights?userId=${user.userId}`);

    expect(page.flights).toEqual([flight]);
  });
});
