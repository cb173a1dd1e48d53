import {Hours} from '@components/atoms/Hours';
import {Column, Row} from '@components/atoms/Stack';
import {Text} from '@components/atoms/Text';
import {useTranslation} from 'react-i18next';

interface HoursHeadlineProps {
  title: string;
  tenths: number;
}

/** The label and the large figure of a summary card. */
export function HoursHeadline({title, tenths}: HoursHeadlineProps) {
  const {t} = useTranslation();
  return (
    <Column accessible gap="xs">
      <Text variant="overline" color="accent">
        {title}
      </Text>
      <Row gap="sm" align="baseline" isWrapping>
        <Hours variant="display" tenths={tenths} />
        <Text isSecondary>{t('reports.hours')}</Text>
      </Row>
    </Column>
  );
}
