import {ProgressBar} from '@components/atoms/ProgressBar';
import {Column, Row} from '@components/atoms/Stack';
import {Text} from '@components/atoms/Text';
import {useTranslation} from 'react-i18next';

interface ProgressStatusProps {
  phase: 'reading' | 'checking' | 'saving';
  /** null when the phase is not running. */
  fraction: number | null;
}

export function ProgressStatus({phase, fraction}: ProgressStatusProps) {
  const {t} = useTranslation();
  if (fraction === null) {
    return null;
  }
  const label = t(`import.progress.${phase}`);
  return (
    <Column gap="xs">
      <Row justify="space-between" gap="md">
        <Text variant="label">{label}</Text>
        <Text variant="caption" isSecondary>
          {Math.round(fraction * 100)}%
        </Text>
      </Row>
      <ProgressBar label={label} fraction={fraction} tone="info" />
    </Column>
  );
}
