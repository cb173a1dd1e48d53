import {Divider} from '@components/atoms/Divider';
import {ProgressBar} from '@components/atoms/ProgressBar';
import {Column, Row} from '@components/atoms/Stack';
import {StatusBadge} from '@components/atoms/StatusBadge';
import {Text} from '@components/atoms/Text';
import {StatRow} from '@components/molecules/StatRow';
import {StatusHeadline} from '@components/molecules/StatusHeadline';
import {SummaryCard} from '@components/molecules/SummaryCard';
import type {CurrencyDetail} from '@hooks/currency/useCurrencyDetail';
import {mapItemStatus} from '@screens/shared/statusMappers';
import {useTranslation} from 'react-i18next';
import {formatOverline, mapHeadline, mapStats} from '../mappers';
import {mapTimeline} from '../timelineMappers';
import {Timeline} from './Timeline';

export function StatusCard({detail}: {detail: CurrencyDetail}) {
  const {t} = useTranslation();
  const {rule, item, today} = detail;
  const {status, badgeLabel, badgeIcon, progress} = mapItemStatus(item, today);
  const timeline = mapTimeline(detail);
  // The headline already has the day count, so the badge has the status word instead.
  const isDayCountBadge =
    status === 'amber' || (status === 'green' && rule.kind === 'currency');

  return (
    <SummaryCard>
      <Column accessible gap="xs">
        <Row gap="sm">
          <Column isFlexible>
            <Text variant="overline" color="accent">
              {formatOverline(detail)}
            </Text>
          </Column>
          <StatusBadge
            tone={status}
            icon={badgeIcon}
            label={isDayCountBadge ? t(`common.status.${status}`) : badgeLabel}
          />
        </Row>
        <StatusHeadline {...mapHeadline(detail)} />
      </Column>
      {timeline && <Timeline timeline={timeline} today={today} />}
      {progress && (
        <Column gap="sm">
          <ProgressBar
            label={item.name}
            tone={status}
            fraction={progress.fraction}
            markerFraction={progress.markerFraction}
          />
          <Text variant="caption" isSecondary>
            {progress.note}
          </Text>
        </Column>
      )}
      <Divider />
      <StatRow stats={mapStats(detail)} />
    </SummaryCard>
  );
}
