import {Column} from '@components/atoms/Stack';
import {Text} from '@components/atoms/Text';
import {SummaryCard} from '@components/molecules/SummaryCard';
import {useIsCompact} from '@theme/useIsCompact';

interface FormIntroProps {
  heading: string;
  message: string;
}

/** A compact screen shows only `message`, because the card would push the fields out of view. */
export function FormIntro({heading, message}: FormIntroProps) {
  const messageText = <Text isSecondary>{message}</Text>;
  return useIsCompact() ? (
    messageText
  ) : (
    <SummaryCard>
      <Column gap="xs">
        <Text variant="heading">{heading}</Text>
        {messageText}
      </Column>
    </SummaryCard>
  );
}
