import type {RosterMember} from '@bladetime/core';
import {DividedList} from '@components/molecules/ListCard';
import {Sheet} from '@components/organisms/Sheet';
import type {UnitChange} from '@hooks/unit/useUnitChange';
import {formatTimestampDate} from '@screens/shared/dateMappers';
import {UnitChangeRow} from '@screens/shared/unit/UnitChangeRow';
import {formatMemberName} from '@screens/shared/unit/unitMappers';
import {useTranslation} from 'react-i18next';

const CHANGE_KINDS_BY_ROLE = {
  member: ['promote', 'transfer', 'remove'],
  commander: ['demote', 'transfer', 'remove'],
} as const;

interface MemberSheetProps {
  /** null closes the sheet. */
  member: RosterMember | null;
  onSelectChange(change: UnitChange): void;
  onClose(): void;
}

export function MemberSheet({
  member,
  onSelectChange,
  onClose,
}: MemberSheetProps) {
  const {t} = useTranslation();

  return (
    <Sheet
      isVisible={member !== null}
      title={member ? formatMemberName(member) : ''}
      subtitle={
        member
          ? t('unit.manage.joined', {
              date: formatTimestampDate(member.joinedAt),
            })
          : ''
      }
      onClose={onClose}>
      {member && (
        <DividedList>
          {CHANGE_KINDS_BY_ROLE[member.role].map(kind => (
            <UnitChangeRow
              key={kind}
              change={{kind, member}}
              onSelect={onSelectChange}
            />
          ))}
        </DividedList>
      )}
    </Sheet>
  );
}
