const RESERVED_CHARACTER = /[,;"]/;
const QUOTED_OR_PLAIN_TAG = /\s*"((?:[^"]|"")*)"(?=\s*(?:[,;]|$))|[^,;]+/g;

/** Joins tags into one cell, quoting a tag that contains a separator. */
export function formatTagList(tags: readonly string[]): string {
  return tags
    .map(tag =>
      RESERVED_CHARACTER.test(tag) ? `"${tag.replace(/"/g, '""')}"` : tag,
    )
    .join('; ');
}

/** Splits a cell at commas and semicolons outside quotes. The tags are not normalized. */
export function parseTagList(cell: string): string[] {
  if (cell === '') {
    return [];
  }
  return [...cell.matchAll(QUOTED_OR_PLAIN_TAG)].map(
    ([plainTag, quotedTag]) => quotedTag?.replace(/""/g, '"') ?? plainTag,
  );
}
