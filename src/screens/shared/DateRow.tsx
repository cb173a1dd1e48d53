import {Column, Row} from '@components/atoms/Stack';
import {Text} from '@components/atoms/Text';
import type {ComponentProps} from 'react';
import {useWindowDimensions} from 'react-native';
import {DateChip} from './DateChip';

const MIN_LABEL_WIDTH = 100;

interface DateRowProps extends ComponentProps<typeof DateChip> {
  hint: string;
}

/** A form row with a visible label beside its date chip. */
export function DateRow({hint, ...chipProps}: DateRowProps) {
  const minWidth = MIN_LABEL_WIDTH * useWindowDimensions().fontScale;
  return (
    <Row gap="sm" isWrapping>
      <Column isFlexible style={{minWidth}}>
        <Text variant="rowTitle">{chipProps.title}</Text>
        <Text variant="caption" isSecondary>
          {hint}
        </Text>
      </Column>
      <DateChip {...chipProps} />
    </Row>
  );
}
