import {previewLines} from '../../../../dev/testing/importFile';
import {createDuration} from '../../records';
import {formatImportTemplate} from '../csv/templates';

const previewRecord = (row, answers?) =>
  previewLines([formatImportTemplate('flightRecords') + row], answers);
const previewForm = (rows, answers?) =>
  previewLines([formatImportTemplate('form2408') + rows.join('\n')], answers);

describe('Army flight records', () => {
  it.each([
    ['D', {day: 10}],
    ['N', {nightUnaided: 10}],
    ['ng', {nvg: 10}],
    ['NS', {nvs: 10}],
    ['H', {day: 10, hood: 10}],
    ['W', {day: 10, actualInstrument: 10}],
    ['DS', {day: 10}],
  ])('reads condition %s as %j', (symbol, duration) => {
    expect(
      previewRecord(`UH-60M,07 Apr 26,PC,${symbol},T,1.0`).flights[0]
        .durationTenths,
    ).toEqual(createDuration(duration));
  });

  it.each([
    ['T', 'Training'],
    ['S', 'Service'],
    ['F', 'Maintenance test'],
    ['A', 'Acceptance test'],
    ['X', 'Experimental test'],
    ['C', 'Combat'],
    ['D', 'Imminent danger'],
    ['Gunnery', 'Gunnery'],
  ])('reads mission %s as %s', (symbol, mission) => {
    expect(
      previewRecord(`UH-60M,07 Apr 26,PC,D,${symbol},1.0`).flights[0].mission,
    ).toBe(mission);
  });

  it('keeps mission symbols as typed for another logbook', () => {
    expect(
      previewRecord('UH-60M,07 Apr 26,PC,D,C,1.0', {sourceType: 'otherLogbook'})
        .flights,
    ).toMatchObject([{mission: 'C', durationTenths: {combat: 0}}]);
  });

  it('tags the seat, imminent danger and day system', () => {
    expect(
      previewRecord('AH-64E (BS),07 Apr 26,PC,DS,D,1.0').flights,
    ).toMatchObject([
      {
        airframeId: 'AH64E',
        tags: ['Back seat', 'Imminent danger', 'Day system'],
      },
    ]);
  });

  it('recognizes a condition column under an unknown header', () => {
    expect(
      previewLines([
        'Date,Aircraft,Graded,Flown as,Hours',
        '07 Apr 26,UH-60M,N,NVG,2.0',
      ]).flights[0].durationTenths,
    ).toEqual(createDuration({nvg: 20}));
  });

  it('asks which airframe a simulator credits', () => {
    expect(previewRecord('2B60M,07 Apr 26,PC,NG,T,1.0')).toMatchObject({
      questions: {simulatorModels: ['2B60M']},
      errors: [{code: 'simulatorUnassigned'}],
    });
  });

  it('asks for the airframe of a row with none', () => {
    expect(previewRecord(',07 Apr 26,PC,NG,T,1.0')).toMatchObject({
      questions: {hasRowsWithoutAirframe: true},
      errors: [{code: 'airframeMissing'}],
    });
  });
});

describe('DA Form 2408-12', () => {
  const CREW_ROWS = [
    '12 May 26,1,UH-60M,T,PILOT A,PC,D,1.0',
    '12 May 26,1,UH-60M,T,PILOT B,PI,D,1.0',
    '13 May 26,1,UH-60M,T,Pilot A,IP,D,1.0',
  ];

  it('merges groups with the same duty and tags', () => {
    expect(
      previewForm([
        '12 May 26,0903001,AH-64E,T,,PI,D,0.5,F,PI,D,0.7,B,pi,NS,2.0,F',
      ]).flights,
    ).toMatchObject([
      {
        tail: '0903001',
        tags: ['Front seat'],
        durationTenths: {day: 5, nvs: 20},
      },
      {tail: '0903001', tags: ['Back seat'], durationTenths: {day: 7, nvs: 0}},
    ]);
  });

  it('gives a simulator one flight per condition and no aircraft time', () => {
    expect(
      previewForm(['12 May 26,,2B60M,C,,PI,H,0.5,,PI,NG,1.0,,PI,H,0.2,'], {
        airframe: 'uh60m',
      }).flights,
    ).toMatchObject([
      {
        airframeId: 'UH60M',
        simulatorCondition: 'hood',
        durationTenths: createDuration({simulator: 7}),
      },
      {
        airframeId: 'UH60M',
        simulatorCondition: 'nvg',
        durationTenths: createDuration({simulator: 10}),
      },
    ]);
  });

  it('rejects the whole line when one group is malformed', () => {
    expect(
      previewForm(['12 May 26,1,UH-60M,T,,PI,D,0.5,,PI,,1.0']),
    ).toMatchObject({flights: [], errors: [{code: 'conditionMissing'}]});
  });

  it('imports nothing until one of several people is chosen', () => {
    expect(previewForm(CREW_ROWS)).toMatchObject({
      flights: [],
      questions: {people: ['Pilot A', 'PILOT B']},
    });
  });

  it('imports only the rows of the chosen person', () => {
    expect(previewForm(CREW_ROWS, {person: 'Pilot A'})).toMatchObject({
      flights: [{dutyPosition: 'PC'}, {dutyPosition: 'IP'}],
      otherPersonRowCount: 1,
    });
  });

  it('imports every row on request', () => {
    expect(
      previewForm(CREW_ROWS, {includesEveryPerson: true}).flights,
    ).toHaveLength(3);
  });
});

it.each([
  ['NG,1.5,1.5,', {simulator: 15}, 'nvg'],
  ['H,,2.0,', {simulator: 20}, 'hood'],
  ['D,1.5,,0.5', {day: 15, hood: 5}, null],
])(
  'reads the Sim and Hood columns beside a condition in %s',
  (cells, duration, simulatorCondition) => {
    const {flights} = previewLines([
      'Date,Aircraft,Condition,Hours,Sim,Hood',
      `2026-04-07,UH-60M,${cells}`,
    ]);

    expect(flights).toMatchObject([
      {durationTenths: createDuration(duration), simulatorCondition},
    ]);
  },
);

it('expands mission symbols in a spreadsheet with a condition column', () => {
  const {flights} = previewLines([
    'Date,Aircraft,Mode,Mission,Hours',
    '2026-04-07,UH-60M,NG,C,1.5',
  ]);

  expect(flights).toMatchObject([
    {mission: 'Combat', durationTenths: {combat: 15}},
  ]);
});
