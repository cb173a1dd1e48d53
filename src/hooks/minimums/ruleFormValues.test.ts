import {buildPeriodRule, buildRule} from '../../../dev/testing/builders';
import {toRuleDraft, toRuleFormValues} from './ruleFormValues';

const history = {
  effectiveDate: '2026-02-10',
  periodOverrides: [
    {periodStart: '2026-02-01', requiredAmount: 240, note: 'School'},
  ],
};

function editRule(rule, changes) {
  return toRuleDraft(
    {...toRuleFormValues(rule), ...changes},
    rule,
    '2027-01-08',
  );
}

it('keeps effectiveDate and periodOverrides when the amount changes', () => {
  expect(
    editRule(buildPeriodRule(history), {requiredAmount: 300}),
  ).toMatchObject(history);
});

it.each([{kind: 'annual'}, {measurementUnit: 'events'}])(
  'keeps effectiveDate and resets periodOverrides for %j',
  changes => {
    expect(editRule(buildPeriodRule(history), changes)).toMatchObject({
      effectiveDate: '2026-02-10',
      periodOverrides: [],
    });
  },
);

it('omits the window from a period rule', () => {
  expect(editRule(buildRule(), {kind: 'annual'})).not.toHaveProperty(
    'windowDays',
  );
});

it('extends the version that was opened', () => {
  expect(editRule(buildRule({editIds: ['first']}), {}).editIds).toEqual([
    'first',
  ]);
});

it('stores a blank tag as null', () => {
  expect(editRule(buildRule({tag: 'Hoist'}), {tag: ' '}).tag).toBeNull();
});

it('resets minEventTenths for a rule measured in hours', () => {
  const rule = buildRule({measurementUnit: 'events', minEventTenths: 10});

  expect(editRule(rule, {measurementUnit: 'hours'}).minEventTenths).toBe(1);
});
