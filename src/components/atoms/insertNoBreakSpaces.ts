const MONTH = 'Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec';

/** Matches the spaces in "28 Jan 2027", "1.5 h" and "DA Form 759", and the one before a middle dot. */
const NO_BREAK_PATTERN = new RegExp(
  `\\d (?:${MONTH})\\b(?: \\d{4})?|\\d h\\b|DA Form \\d| ·`,
  'g',
);

/** For display only: exported files and accessibility labels keep ordinary spaces. */
export function insertNoBreakSpaces(text: string): string {
  return text.replace(NO_BREAK_PATTERN, match =>
    match.replaceAll(' ', '\u00a0'),
  );
}
