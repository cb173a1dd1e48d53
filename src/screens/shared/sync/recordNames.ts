import {
  formatDate,
  getAirframeName,
  type AirframeNames,
  type RecordChange,
} from '@bladetime/core';
import {t} from '@i18n/i18n';

/** Names a record of any type for the user, as `UH-60M on 7 Jan 2027`. */
export function formatRecordName(
  {type, record}: RecordChange,
  airframeNames: AirframeNames,
): string {
  const airframe =
    'airframeId' in record
      ? getAirframeName(airframeNames, record.airframeId)
      : '';
  switch (type) {
    case 'profile':
      return t('account.record.names.profile');
    case 'airframe':
    case 'deadline':
      return record.name;
    case 'flight':
      return t('account.record.names.flight', {
        airframe,
        date: formatDate(record.date),
      });
    case 'minimumRule':
      return t('account.record.names.minimumRule', {
        airframe,
        name: record.name,
      });
    case 'openingTotal':
      return t('account.record.names.openingTotal', {airframe});
  }
}
