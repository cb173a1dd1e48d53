import {previewLines} from '../../../../dev/testing/importFile';
import {createDuration} from '../../records';

it.each([
  [
    'merges a header of two lines',
    [
      'Date,Aircraft,Day,Night,,,Instrument,',
      ',,,Unaided,NVG,Total,Hood,Wx',
      '2026-04-07,UH-60M,1.0,0.2,1.5,1.7,0.5,',
    ],
    {day: 10, nightUnaided: 2, nvg: 15, hood: 5},
  ],
  [
    'does not read landings as hours',
    [
      'Date,Aircraft,Landings,,Conditions,',
      ',,Day,Night,Day,Night',
      '2026-04-07,UH-60M,4,2,1.0,0.5',
    ],
    {day: 10, nightUnaided: 5},
  ],
  [
    'does not read the columns under Simulator as aircraft time',
    [
      'Date,Aircraft,Simulator,,Flight,',
      ',,Hours,NVG,Day,NVG',
      '2026-04-07,UH-60M,2.0,1.0,,',
    ],
    {simulator: 20},
  ],
  [
    'reads DA Form 2408-12 groups beyond the last header',
    ['DATE,MODEL,DS,FS,HR,S,,,', '12 May 26,UH-60M,PC,D,0.5,,PC,NG,2.0'],
    {day: 5, nvg: 20},
  ],
])('%s', (_description, lines, duration) => {
  expect(previewLines(lines)).toMatchObject({
    flights: [{durationTenths: createDuration(duration)}],
    errors: [],
  });
});

it('does not read a line of units as a second header', () => {
  const {flights} = previewLines([
    'Date,Aircraft,Day,NVG',
    ',,h,h',
    '2026-04-07,UH-60M,1.0,0.5',
  ]);

  expect(flights[0].durationTenths).toEqual(createDuration({day: 10, nvg: 5}));
});
