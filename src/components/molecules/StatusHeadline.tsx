import {Text} from '@components/atoms/Text';
import {useIsCompact} from '@theme/useIsCompact';

interface StatusHeadlineProps {
  title: string;
  subtitle: string;
}

/** The large text of a summary card and its caption, for the parent's `Column`. */
export function StatusHeadline({title, subtitle}: StatusHeadlineProps) {
  const isCompact = useIsCompact();
  return (
    <>
      <Text variant={isCompact ? 'figure' : 'display'}>{title}</Text>
      <Text variant="caption" isSecondary>
        {subtitle}
      </Text>
    </>
  );
}
