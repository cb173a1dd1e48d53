import {faCircleExclamation} from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import {Icon} from './Icon';
import {Column, Row} from './Stack';
import {Text} from './Text';

/** Renders nothing without a `message`. */
export function FieldError({message}: {message?: string | null}) {
  if (!message) {
    return null;
  }
  return (
    <Row accessible role="alert" aria-live="polite" gap="sm">
      <Icon icon={faCircleExclamation} color="redText" size={14} />
      <Column isFlexible>
        <Text variant="caption" color="redText">
          {message}
        </Text>
      </Column>
    </Row>
  );
}
