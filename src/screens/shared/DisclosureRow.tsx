import {Icon} from '@components/atoms/Icon';
import {ListRow, type ListRowProps} from '@components/molecules/ListRow';
import {faChevronDown} from '@fortawesome/free-solid-svg-icons/faChevronDown';
import {faChevronUp} from '@fortawesome/free-solid-svg-icons/faChevronUp';

interface DisclosureRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon'
> {
  isExpanded: boolean;
  onChange(isExpanded: boolean): void;
}

/** A row that shows or hides the rows after it. */
export function DisclosureRow({
  isExpanded,
  onChange,
  ...rowProps
}: DisclosureRowProps) {
  return (
    <ListRow
      aria-expanded={isExpanded}
      trailing={
        <Icon
          icon={isExpanded ? faChevronUp : faChevronDown}
          color="textSecondary"
          size={13}
        />
      }
      onPress={() => onChange(!isExpanded)}
      {...rowProps}
    />
  );
}
