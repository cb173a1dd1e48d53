import {computeRuleItem} from '@bladetime/core';
import {faHourglassHalf} from '@fortawesome/free-solid-svg-icons/faHourglassHalf';
import {
  buildFlight,
  buildPeriodRule,
  buildRule,
} from '../../../dev/testing/builders';
import {mapItemStatus} from './statusMappers';

const SEPTEMBER_FLIGHT = buildFlight({
  date: '2026-09-01',
  durationTenths: {nvg: 100},
});

function mapRule(rule, today, date = today) {
  const item = computeRuleItem(
    rule,
    {flights: [SEPTEMBER_FLIGHT], airframeNames: new Map()},
    {today, periodStartMonth: 8},
  );
  return mapItemStatus(item, date);
}

describe('on the day of computation', () => {
  it('labels the due date as the last day', () => {
    expect(mapRule(buildRule(), '2026-10-31')).toEqual({
      status: 'amber',
      badgeLabel: 'Last day',
      description: 'Due 31 Oct 2026',
    });
  });

  it('labels a green period that is behind pace, with the weekly hours', () => {
    expect(mapRule(buildPeriodRule(), '2026-12-17')).toMatchObject({
      status: 'green',
      badgeLabel: 'Behind pace',
      description: '10.0 of 48.0 h · ends 31 Jan',
      progress: {note: '5.8 h a week to go'},
    });
  });

  it('labels a period with no hours on its 20th day as behind pace', () => {
    expect(mapRule(buildPeriodRule(), '2026-08-20').badgeLabel).toBe(
      'Behind pace',
    );
  });

  it('replaces the check mark of a green period that is short', () => {
    expect(mapRule(buildPeriodRule(), '2026-12-17').badgeIcon).toBe(
      faHourglassHalf,
    );
  });

  it('keeps the check mark of a met period', () => {
    expect(
      mapRule(buildPeriodRule({requiredAmount: 100}), '2026-12-17').badgeIcon,
    ).toBeUndefined();
  });

  it('labels a period that is on pace', () => {
    expect(mapRule(buildPeriodRule(), '2026-09-01').badgeLabel).toBe('On pace');
  });

  it('gives the shortfall instead of a rate in the last week', () => {
    expect(mapRule(buildPeriodRule(), '2027-01-30').progress.note).toBe(
      'Behind pace · 38.0 h to go',
    );
  });

  it('labels a met period', () => {
    expect(
      mapRule(buildPeriodRule({requiredAmount: 100}), '2027-01-31').badgeLabel,
    ).toBe('Met');
  });

  it('labels a period with requiredAmount 0 as waived', () => {
    const periodOverrides = [
      {periodStart: '2026-08-01', requiredAmount: 0, note: ''},
    ];

    expect(
      mapRule(buildPeriodRule({periodOverrides}), '2027-01-08').badgeLabel,
    ).toBe('Waived');
  });
});

describe('on a later day', () => {
  it('shows a green rolling item as lapsed after its due date', () => {
    expect(mapRule(buildRule(), '2026-09-01', '2026-11-01')).toEqual({
      status: 'red',
      badgeLabel: 'Lapsed',
      description: 'Was due 31 Oct 2026',
    });
  });

  it('shows a short period as missed after it ends', () => {
    expect(mapRule(buildPeriodRule(), '2027-01-08', '2027-02-01')).toEqual({
      status: 'red',
      badgeLabel: 'Missed',
      description: 'Missed last period',
    });
  });

  it('does not show a met period as met in the next one', () => {
    expect(
      mapRule(
        buildPeriodRule({requiredAmount: 100}),
        '2027-01-08',
        '2027-07-01',
      ),
    ).toEqual({
      status: 'amber',
      badgeLabel: '30 days',
      description: 'Due 31 Jul 2027',
    });
  });
});
