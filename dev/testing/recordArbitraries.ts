import {
  addCalendarDays,
  CONDITIONS,
  getTotalTenths,
  MAX_DUTY_POSITION_LENGTH,
  MAX_ITEM_NAME_LENGTH,
  MAX_MISSION_LENGTH,
  MAX_OVERRIDE_NOTE_LENGTH,
  MAX_REMARKS_LENGTH,
  MAX_REQUIRED_AMOUNT,
  MAX_TAG_LENGTH,
  MAX_TAIL_LENGTH,
  RULE_CATEGORIES,
} from '@bladetime/core';
import fc from 'fast-check';
import {
  buildDeadline,
  buildFlight,
  buildOpeningTotal,
  buildPeriodRule,
  buildRule,
} from './builders';

/** Any Unicode text without U+0000. A code point takes up to two of `maxLength` code units. */
function createTextArbitrary(maxLength: number, minLength = 0) {
  return fc
    .string({unit: 'binary', minLength, maxLength: maxLength / 2})
    .filter(text => !text.includes('\0'));
}

const dateArbitrary = fc
  .nat(10_000)
  .map(dayCount => addCalendarDays('2027-01-08', -dayCount));
const nameArbitrary = createTextArbitrary(MAX_ITEM_NAME_LENGTH, 1);
const tagArbitrary = createTextArbitrary(MAX_TAG_LENGTH, 1);
const versionFields = {
  id: fc.uuid(),
  editIds: fc.array(fc.uuid(), {minLength: 1}),
  deleted: fc.boolean(),
};

const tenthsArbitrary = fc.nat(60);
const durationArbitrary = fc
  .record({
    day: tenthsArbitrary,
    nightUnaided: tenthsArbitrary,
    nvg: tenthsArbitrary,
    nvs: tenthsArbitrary,
    hood: tenthsArbitrary,
    actualInstrument: tenthsArbitrary,
    combat: tenthsArbitrary,
    simulator: tenthsArbitrary,
  })
  .filter(
    duration =>
      getTotalTenths(duration) >=
      Math.max(1, duration.hood + duration.actualInstrument, duration.combat),
  );

/** Valid flights, tombstones included. */
export const flightArbitrary = fc
  .record({
    ...versionFields,
    date: dateArbitrary,
    tail: fc.option(createTextArbitrary(MAX_TAIL_LENGTH)),
    mission: createTextArbitrary(MAX_MISSION_LENGTH),
    dutyPosition: createTextArbitrary(MAX_DUTY_POSITION_LENGTH),
    durationTenths: durationArbitrary,
    simulatorCondition: fc.option(fc.constantFrom(...CONDITIONS)),
    tags: fc.array(tagArbitrary),
    remarks: createTextArbitrary(MAX_REMARKS_LENGTH),
    source: fc.constantFrom('manual', 'importRecords', 'import2408'),
    importHash: fc.option(fc.string()),
    importJobId: fc.option(fc.uuid()),
  })
  .map(buildFlight);

const ruleFields = {
  ...versionFields,
  name: nameArbitrary,
  category: fc.constantFrom(...RULE_CATEGORIES),
  requiredAmount: fc.integer({min: 1, max: MAX_REQUIRED_AMOUNT}),
  tag: fc.option(tagArbitrary),
  dutyPositions: fc.array(createTextArbitrary(MAX_DUTY_POSITION_LENGTH)),
  simulatorCreditTenths: tenthsArbitrary,
};
const overrideArbitrary = fc.record({
  periodStart: dateArbitrary,
  requiredAmount: fc.nat(MAX_REQUIRED_AMOUNT),
  note: createTextArbitrary(MAX_OVERRIDE_NOTE_LENGTH),
});

export const ruleArbitrary = fc.oneof(
  fc.record(ruleFields).map(buildRule),
  fc
    .record({
      ...ruleFields,
      effectiveDate: dateArbitrary,
      periodOverrides: fc.array(overrideArbitrary),
    })
    .map(buildPeriodRule),
);

export const deadlineArbitrary = fc
  .record({
    ...versionFields,
    name: nameArbitrary,
    dueDate: dateArbitrary,
    isPrivate: fc.boolean(),
  })
  .map(buildDeadline);

export const openingTotalArbitrary = fc
  .record({
    ...versionFields,
    asOfDate: dateArbitrary,
    durationTenths: durationArbitrary,
  })
  .map(buildOpeningTotal);
