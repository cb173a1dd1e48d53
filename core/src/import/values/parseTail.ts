/** `'0903001` and `="0903001"`, which keep leading zeros in a spreadsheet. */
const TEXT_MARKERS = /^'|^="|"$/g;

/** `1,120,001` and `1120001.0`. */
const FORMATTED_INTEGER = /^(\d{1,3}(?:[,.\s]\d{3})+|\d+)(?:[.,]00?)?$/;

/** Removes the formatting that a spreadsheet adds to a serial number. Leading zeros are kept. */
export function parseTail(text: string): string {
  const tail = text.replace(TEXT_MARKERS, '');
  return FORMATTED_INTEGER.exec(tail)?.[1]?.replace(/\D/g, '') ?? tail;
}
