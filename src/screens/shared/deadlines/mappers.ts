import type {Deadline} from '@bladetime/core';
import {t} from '@i18n/i18n';

export function formatRepeatInterval({repeatMonths}: Deadline): string {
  return repeatMonths === null
    ? t('planning.deadlines.noRepeat')
    : t('planning.deadlines.repeat', {count: repeatMonths});
}
