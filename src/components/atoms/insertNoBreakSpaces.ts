/** Matches the space in "28 Jan", the space in "1.5 h" and the space before a middle dot. */
const NO_BREAK_PATTERN =
  /\d (?:Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec|h)\b| ·/g;

/** For display only: exported files and accessibility labels keep ordinary spaces. */
export function insertNoBreakSpaces(text: string): string {
  return text.replace(NO_BREAK_PATTERN, match => match.replace(' ', '\u00a0'));
}
