import {formatCsv} from './formatCsv';

export const FORM_2408_GROUP = ['DS', 'FS', 'HR', 'S'];

const TEMPLATE_HEADERS = {
  flightRecords: [
    'ACFT',
    'DATE FLOWN',
    'DUTY',
    'CONDITION',
    'MISSION',
    'TIME FLOWN',
  ],
  form2408: [
    'DATE',
    'SERIAL NUMBER',
    'MODEL',
    'MISSION ID',
    'NAME',
    ...FORM_2408_GROUP,
    ...FORM_2408_GROUP,
    ...FORM_2408_GROUP,
  ],
};

export type ImportTemplateType = keyof typeof TEMPLATE_HEADERS;

export function formatImportTemplate(type: ImportTemplateType): string {
  return formatCsv([TEMPLATE_HEADERS[type]]);
}
