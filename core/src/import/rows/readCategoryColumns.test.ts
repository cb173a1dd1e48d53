import {previewLines} from '../../../../dev/testing/importFile';
import {createDuration} from '../../records';

const previewHours = (header, row) =>
  previewLines([`Date,Aircraft,${header}`, `2026-04-07,UH-60M,${row}`]);

describe('spreadsheets', () => {
  it.each([
    [
      'derives day from the total',
      'Total,Night,NG',
      '3.0,0.5,1.0',
      {day: 15, nightUnaided: 5, nvg: 10},
    ],
    [
      'reads Night as unaided beside headers that logbook apps also use',
      'Aircraft ID,Total Time,Night,NG',
      '20001,2.0,0.5,1.5',
      {nightUnaided: 5, nvg: 15},
    ],
    [
      'adds hood and weather to reach the total',
      'Day,Hood,Wx,Total',
      '0.5,1.2,0.3,2.0',
      {day: 20, hood: 12, actualInstrument: 3},
    ],
    [
      'keeps hood as an overlay when day reaches the total',
      'Day,Hood,Total',
      '2.0,1.5,2.0',
      {day: 20, hood: 15},
    ],
    [
      'reads simulator time equal to the total as simulator only',
      'Total,NG,Sim',
      '2.0,1.0,2.0',
      {simulator: 20},
    ],
    [
      'reads simulator time with a blank total as simulator only',
      'Total,Night,Hood,Sim',
      ',1.0,1.0,2.0',
      {simulator: 20},
    ],
    [
      'keeps simulator time beside other aircraft time',
      'Total,Sim',
      '1.0,2.0',
      {day: 10, simulator: 20},
    ],
    [
      'accepts a total that differs only by rounding',
      'Day,NG,Total',
      '0:45,0:45,1:30',
      {day: 8, nvg: 8},
    ],
    [
      'keeps rounded instrument time within the total',
      'Total,Hood,Wx',
      '1:30,0:45,0:45',
      {day: 15, hood: 7, actualInstrument: 8},
    ],
  ])('%s', (_description, header, row, duration) => {
    expect(previewHours(header, row).flights[0].durationTenths).toEqual(
      createDuration(duration),
    );
  });

  it('counts rounded values', () => {
    expect(
      previewHours('Day,Night,NG', '1.25,1:30,0:20').roundedValueCount,
    ).toBe(2);
  });

  it.each([
    ['2.0,2.0', 'nvg'],
    ['0.5,2.0', null],
  ])('reads NG and Sim of %s as simulator condition %s', (row, condition) => {
    expect(
      previewHours('Total,NG,Sim', `2.0,${row}`).flights[0].simulatorCondition,
    ).toBe(condition);
  });

  it('splits a simulator model by condition without counting hood twice', () => {
    expect(
      previewLines(
        ['Date,Aircraft,Day,NG,Hood', '2026-04-07,2B60M,1.0,0.5,1.0'],
        {airframe: 'UH-60M'},
      ).flights,
    ).toMatchObject([
      {
        simulatorCondition: 'nvg',
        durationTenths: createDuration({simulator: 5}),
      },
      {
        simulatorCondition: 'hood',
        durationTenths: createDuration({simulator: 10}),
      },
    ]);
  });

  it('accepts category columns for an Army source type', () => {
    expect(
      previewLines([
        'ACFT,DATE FLOWN,MISSION,SEAT,D,NS',
        'AH-64E,07 Apr 26,C,F,1.0,2.0',
      ]).flights,
    ).toMatchObject([
      {
        mission: 'Combat',
        tags: ['Front seat'],
        durationTenths: {day: 10, nvs: 20, combat: 30},
      },
    ]);
  });
});

describe('logbook apps', () => {
  it.each([
    [
      'MyFlightbook',
      [
        'Date,Flight ID,Model,ICAO Model,Tail Number,Aircraft ID,FS Night Landings,Night,IMC,Simulated Instrument,Ground Simulator,PIC,Total Flight Time,Route,Comments,Night Vision Time (Goggles)',
        '2026-04-07,91,"Sikorsky, Black Hawk",H60,20001,77,3,2.0,0.3,0.4,,3.0,3.0,AAA BBB,Hoist,1.5',
      ],
    ],
    [
      'ForeFlight',
      [
        'ForeFlight Logbook Import',
        'Aircraft Table',
        'AircraftID,TypeCode,Year,Make,Model',
        '20001,H60,2011,Sikorsky,Black Hawk',
        '',
        'Flights Table',
        'Date,AircraftID,From,To,TotalTime,Night,NVG Ops,NVG,ActualInstrument,SimulatedInstrument,SimulatedFlight,InstructorName,PilotComments',
        '2026-04-07,20001,AAA,BBB,3.0,2.0,6,1.5,0.3,0.4,0.0,PILOT B,Hoist',
      ],
    ],
    [
      'LogTen field keys',
      [
        'flight_flightDate\taircraft_aircraftID\taircraftType_type\tflight_totalTime\tflight_night\tflight_nightVisionGoggle\tflight_actualInstrument\tflight_simulatedInstrument\tflight_remarks',
        '2026-04-07\t20001\tH60\t3:00\t2:00\t1:30\t0:18\t0:24\tHoist',
      ],
    ],
    [
      'LogTen',
      [
        'Date\tAircraft ID\tAircraft Type\tFrom\tTotal Time\tNight\tNVG\tActual Inst\tSim Inst\tSimulator\tDay Ldg\tRemarks',
        '2026-04-07\t20001\tH60\tAAA\t3:00\t2:00\t1:30\t0:18\t0:24\t\t4\tHoist',
      ],
    ],
  ])('reads %s, taking NVG out of Night', (_description, lines) => {
    expect(previewLines(lines).flights).toEqual([
      {
        date: '2026-04-07',
        airframeId: 'H60',
        tail: '20001',
        mission: '',
        dutyPosition: '',
        durationTenths: createDuration({
          day: 10,
          nightUnaided: 5,
          nvg: 15,
          actualInstrument: 3,
          hood: 4,
        }),
        simulatorCondition: null,
        tags: [],
        remarks: 'Hoist',
      },
    ]);
  });
});
