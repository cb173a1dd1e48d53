import {buildRule} from '../../../dev/testing/builders';
import {hasEqualContent} from './editHistory';
import {minimumRuleSchema} from './minimumRule';
import {
  buildStarterRules,
  findStarterKey,
  toggleSingleFlight,
} from './starterRules';

function listStarterRules(overrides = {}) {
  return buildStarterRules({
    airframeId: 'UH60M',
    flightActivityCategory: 1,
    isFirstAirframe: true,
    today: '2027-01-08',
    ...overrides,
  });
}

function listEnabledRules(overrides = {}) {
  return listStarterRules(overrides)
    .filter(({isEnabled}) => isEnabled)
    .map(({rule}) => rule);
}

describe('buildStarterRules', () => {
  it('enables five rules for the first airframe', () => {
    expect(listEnabledRules()).toMatchObject([
      {
        id: 'UH60M:aircraft',
        measurementUnit: 'events',
        requiredAmount: 1,
        windowDays: 60,
      },
      {id: 'UH60M:nvg', category: 'nvg', requiredAmount: 10, windowDays: 60},
      {id: 'UH60M:semiannualHours', category: 'total', requiredAmount: 480},
      {id: 'UH60M:semiannualNight', category: 'nvg', requiredAmount: 90},
      {id: 'UH60M:instrument', category: 'instrument', requiredAmount: 30},
    ]);
  });

  it('enables only rolling rules for another airframe', () => {
    expect(
      listEnabledRules({isFirstAirframe: false}).map(rule => rule.name),
    ).toEqual(['Aircraft', 'NVG']);
  });

  it('enables NVS in place of NVG for the AH-64', () => {
    expect(
      listEnabledRules({airframeId: 'AH64E'}).map(rule => rule.category),
    ).toEqual(['total', 'nvs', 'total', 'nvs', 'instrument']);
  });

  it.each([
    ['AH64D', 1, 700],
    ['AH64E', 2, 500],
    ['CH47F', 1, 450],
    ['CH47F', 2, 330],
    ['UH72A', 1, 480],
    ['UH60M', 2, 300],
  ])(
    'gives %s at FAC %i a semiannual requiredAmount of %i',
    (airframeId, flightActivityCategory, expectedTenths) => {
      const rules = listEnabledRules({airframeId, flightActivityCategory});

      expect(
        rules.find(rule => rule.name === 'Semiannual hours')?.requiredAmount,
      ).toBe(expectedTenths);
    },
  );

  it('offers only the simulator rule at FAC 3', () => {
    expect(listStarterRules({flightActivityCategory: 3})).toMatchObject([
      {
        isEnabled: true,
        rule: {id: 'UH60M:simulator', kind: 'semiannual', requiredAmount: 100},
      },
    ]);
  });

  it('builds equal content on different days', () => {
    const [earlierRules, laterRules] = ['2027-01-08', '2027-03-01'].map(today =>
      listStarterRules({today}).map(({rule}) =>
        minimumRuleSchema.parse({
          ...rule,
          editIds: [today],
          updatedAt: `${today}T00:00:00Z`,
          deleted: false,
        }),
      ),
    );

    expect(
      earlierRules.map((rule, index) =>
        hasEqualContent(rule, laterRules[index]),
      ),
    ).toEqual([true, true, true, true, true, true]);
  });
});

describe('findStarterKey', () => {
  it('returns the key of a derived id', () => {
    expect(findStarterKey(buildRule({id: 'UH60M:nvg'}))).toBe('nvg');
  });

  it('returns undefined for a random id', () => {
    expect(findStarterKey(buildRule())).toBeUndefined();
  });
});

describe('toggleSingleFlight', () => {
  const summed = {
    measurementUnit: 'hours',
    requiredAmount: 15,
    minEventTenths: 1,
  } as const;
  const singleFlight = {
    measurementUnit: 'events',
    requiredAmount: 1,
    minEventTenths: 15,
  } as const;

  it('converts summed hours to one event of that length', () => {
    expect(toggleSingleFlight(buildRule(summed))).toMatchObject(singleFlight);
  });

  it('converts one event to summed hours', () => {
    expect(toggleSingleFlight(buildRule(singleFlight))).toMatchObject(summed);
  });

  it('returns null for several events', () => {
    expect(
      toggleSingleFlight(buildRule({...singleFlight, requiredAmount: 2})),
    ).toBeNull();
  });

  it('returns null for more hours than one flight can have', () => {
    expect(toggleSingleFlight(buildRule({requiredAmount: 241}))).toBeNull();
  });
});
