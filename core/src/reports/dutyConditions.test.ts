import fc from 'fast-check';
import {buildFlight} from '../../../dev/testing/builders';
import {flightArbitrary} from '../../../dev/testing/recordArbitraries';
import {CONDITIONS, getTotalTenths, sumDurations} from '../records';
import {computeDutyConditionTable} from './dutyConditions';

function listCells(row) {
  return CONDITIONS.map(condition => row.conditionTenths[condition]);
}

it('subtracts hood and actualInstrument from day first', () => {
  const {totals} = computeDutyConditionTable([
    buildFlight({
      durationTenths: {day: 20, nvg: 10, hood: 8, actualInstrument: 5},
    }),
  ]);

  expect(listCells(totals)).toEqual([7, 0, 10, 0, 8, 5]);
});

it('subtracts the remainder from the night time of the same flight', () => {
  const {totals} = computeDutyConditionTable([
    buildFlight({durationTenths: {day: 2, nightUnaided: 3, nvg: 10, hood: 9}}),
    buildFlight({durationTenths: {day: 50}}),
  ]);

  expect(listCells(totals)).toEqual([50, 0, 6, 0, 9, 0]);
});

it('omits a duty position that has only simulator time', () => {
  const {rows} = computeDutyConditionTable([
    buildFlight({dutyPosition: 'PI', durationTenths: {simulator: 20}}),
    buildFlight({dutyPosition: 'PC'}),
  ]);

  expect(rows.map(row => row.dutyPosition)).toEqual(['PC']);
});

it('has no negative cell, and its cells sum to the flight total', () => {
  fc.assert(
    fc.property(fc.array(flightArbitrary), flights => {
      const cells = computeDutyConditionTable(flights).rows.flatMap(listCells);

      expect(cells.filter(cell => cell < 0)).toEqual([]);
      expect(cells.reduce((sum, cell) => sum + cell, 0)).toBe(
        getTotalTenths(sumDurations(flights)),
      );
    }),
    {seed: 759},
  );
});
