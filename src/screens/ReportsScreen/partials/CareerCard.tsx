import {
  BASE_CONDITIONS,
  getAirframeName,
  getTotalTenths,
  type CareerReport,
} from '@bladetime/core';
import {Divider} from '@components/atoms/Divider';
import {Hours} from '@components/atoms/Hours';
import {Column, Row} from '@components/atoms/Stack';
import {Text} from '@components/atoms/Text';
import {HoursHeadline} from '@components/molecules/HoursHeadline';
import {StatRow} from '@components/molecules/StatRow';
import {SummaryCard} from '@components/molecules/SummaryCard';
import {formatCareerNote, listCareerParts} from '@export/report/reportText';
import {useLogbook} from '@hooks/useLogbook';
import {useTranslation} from 'react-i18next';

interface CareerCardProps {
  career: CareerReport;
  airframeId?: string;
}

export function CareerCard({career, airframeId}: CareerCardProps) {
  const {t} = useTranslation();
  const airframeNames = useLogbook(state => state.airframeNames);
  const title = airframeId
    ? t('reports.career.airframeTitle', {
        airframe: getAirframeName(airframeNames, airframeId),
      })
    : t('reports.sections.career');
  const note = formatCareerNote(career);
  return (
    <SummaryCard>
      <HoursHeadline
        title={title}
        tenths={getTotalTenths(career.careerDuration)}
      />
      {career.openingTotals.length > 0 && (
        <>
          <StatRow
            stats={BASE_CONDITIONS.map(condition => ({
              label: t(`common.categoryShort.${condition}`),
              tenths: career.careerDuration[condition],
            }))}
          />
          <Divider />
          {listCareerParts(career, airframeNames).map(part => (
            <Row key={part.label} accessible gap="md">
              <Column isFlexible>
                <Text variant="caption" isSecondary>
                  {part.label}
                </Text>
              </Column>
              <Hours tenths={getTotalTenths(part.durationTenths)} />
            </Row>
          ))}
          {note !== undefined && (
            <Text variant="caption" isSecondary>
              {note}
            </Text>
          )}
        </>
      )}
    </SummaryCard>
  );
}
