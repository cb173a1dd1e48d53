import type {DayConflict} from '@bladetime/core';
import {Card} from '@components/atoms/Card';
import {IconTile} from '@components/atoms/IconTile';
import {Column, Row} from '@components/atoms/Stack';
import {Text} from '@components/atoms/Text';
import {faScaleUnbalanced} from '@fortawesome/free-solid-svg-icons/faScaleUnbalanced';
import type {ImportReview} from '@hooks/import/useImportReview';
import {useTranslation} from 'react-i18next';
import {ResolutionControl} from './ResolutionControl';

interface ConflictHeaderProps {
  conflicts: readonly DayConflict[];
  review: ImportReview;
}

export function ConflictHeader({conflicts, review}: ConflictHeaderProps) {
  const {t} = useTranslation();
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={faScaleUnbalanced} tone="amber" />
        <Column isFlexible>
          <Text role="heading" variant="button">
            {t('import.conflict.title', {count: conflicts.length})}
          </Text>
        </Column>
      </Row>
      <Text variant="caption" isSecondary>
        {t('import.conflict.message')}
      </Text>
      {conflicts.length > 1 && (
        <Column gap="sm">
          <Text variant="overline" isSecondary>
            {t('import.conflict.allDays')}
          </Text>
          <ResolutionControl
            label={t('import.conflict.allDays')}
            conflicts={conflicts}
            review={review}
          />
        </Column>
      )}
    </Card>
  );
}
