import {Column} from '@components/atoms/Stack';
import {Text} from '@components/atoms/Text';

interface UnitHeadlineProps {
  label: string;
  title: string;
  message: string;
}

/** The text at the top of a summary card. */
export function UnitHeadline({label, title, message}: UnitHeadlineProps) {
  return (
    <Column accessible gap="xs">
      <Text variant="overline" color="accent">
        {label}
      </Text>
      <Text variant="figure">{title}</Text>
      <Text variant="caption" isSecondary>
        {message}
      </Text>
    </Column>
  );
}
