import {FONT_SIZE_PX} from './pageStyle';

/** Upper bounds of character widths in em, for Helvetica, Arial and Roboto. The first match applies. */
const CHARACTER_WIDTHS: [RegExp, number][] = [
  [/[ !',.:;Ifijlrt|()[\]-]/, 0.35],
  [/[%@MWmw]/, 1.02],
  [/[0-9a-z/]/, 0.58],
  [/[ -~]/, 0.78],
];
/** Covers emoji and full-width scripts. */
const MAX_CHARACTER_WIDTH_EM = 1.4;

const characterWidthsPx = new Map<string, number>();

function estimateCharacterWidthPx(character: string): number {
  let widthPx = characterWidthsPx.get(character);
  if (widthPx === undefined) {
    const match = CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character));
    widthPx = (match?.[1] ?? MAX_CHARACTER_WIDTH_EM) * FONT_SIZE_PX;
    characterWidthsPx.set(character, widthPx);
  }
  return widthPx;
}

export function estimateTextWidthPx(text: string): number {
  return Math.ceil(
    [...text].reduce(
      (sum, character) => sum + estimateCharacterWidthPx(character),
      0,
    ),
  );
}

/** Returns the length of the longest prefix that fits, ending at a space unless one word fills it. */
function findLineLength(text: string, maxWidthPx: number): number {
  let length = 0;
  let widthPx = 0;
  for (const character of text) {
    widthPx += estimateCharacterWidthPx(character);
    if (widthPx > maxWidthPx && length > 0) {
      const spaceIndex = text.lastIndexOf(' ', length);
      return spaceIndex > 0 ? spaceIndex : length;
    }
    length += character.length;
  }
  return length;
}

/**
 * Splits `text` into lines that fit `maxWidthPx`, collapsing whitespace. Pagination needs every
 * row's height before the web view lays it out, so the web view itself never wraps.
 */
export function wrapText(text: string, maxWidthPx: number): string[] {
  const lines: string[] = [];
  let remainingText = text.replace(/\s+/g, ' ').trim();
  while (remainingText !== '') {
    const length = findLineLength(remainingText, maxWidthPx);
    lines.push(remainingText.slice(0, length));
    remainingText = remainingText.slice(length).trimStart();
  }
  return lines;
}
