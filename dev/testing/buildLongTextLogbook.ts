import {
  addCalendarDays,
  MAX_MISSION_LENGTH,
  MAX_OVERRIDE_NOTE_LENGTH,
  MAX_REMARKS_LENGTH,
  MAX_TAG_LENGTH,
} from '@bladetime/core';
import {
  buildAirframe,
  buildFlight,
  buildPeriodRule,
  buildProfile,
} from './builders';
import type {LogbookSeed} from './createTestLogbook';

/** Ordinary words, the widest letter with no spaces, and capitals. */
const FILL_TEXTS = [
  'Night air assault into the training area. ',
  'W',
  'GOGGLE CHECK QUOTA ',
];

function fillText(prefix: string, length: number, index: number): string {
  return prefix.padEnd(length, FILL_TEXTS[index % FILL_TEXTS.length]).trim();
}

/** Returns a logbook whose text fields are at their length limits, with flights ending on 7 Jan 2027. */
export function buildLongTextLogbook(flightCount: number) {
  const airframe = buildAirframe({name: 'MH-47G BLOCK II WIDE'});
  const airframeId = airframe.id;
  const note = fillText('Prorated. ', MAX_OVERRIDE_NOTE_LENGTH, 0);
  return {
    profile: buildProfile({rank: 'WWWWWWWWWW', initials: 'WWWW'}),
    airframes: [airframe],
    rules: [
      buildPeriodRule({
        airframeId,
        name: 'Semiannual hours in a primary crew seat',
        effectiveDate: '2026-01-01',
        periodOverrides: ['2026-02-01', '2026-08-01'].map(periodStart => ({
          periodStart,
          requiredAmount: 320,
          note,
        })),
      }),
      buildPeriodRule({airframeId, name: 'Semiannual NVS', category: 'nvs'}),
    ],
    flights: Array.from({length: flightCount}, (_, index) =>
      buildFlight({
        airframeId,
        date: addCalendarDays('2027-01-07', -index),
        tail: '08-20123456789012345',
        dutyPosition: 'AIR MISSION COMMAND',
        mission: fillText(`Mission ${index} `, MAX_MISSION_LENGTH, index),
        tags: [...'0123456789'].map(digit =>
          fillText(`${digit} `, MAX_TAG_LENGTH, index),
        ),
        remarks: fillText(`Remark ${index} `, MAX_REMARKS_LENGTH, index),
        durationTenths: {day: 120, nvg: 120, hood: 30, combat: 240},
      }),
    ),
  } satisfies LogbookSeed;
}
