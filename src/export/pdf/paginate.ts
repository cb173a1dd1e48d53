import {sumHeights, type Block} from './blocks';
import {CONTENT_HEIGHT_PX} from './pageStyle';

/** A section starts on a new page rather than leave fewer rows than this under its header. */
const MIN_LEADING_ROW_COUNT = 3;

/** Rows that can continue on the next page, where `continuedHeader` precedes them. */
export interface Section {
  header: Block;
  continuedHeader: Block;
  rows: readonly Block[];
  /** Closes the elements that a header opened. */
  closingHtml: string;
}

interface Content {
  leadingBlock: Block;
  sections: readonly Section[];
  /** Shares a page with the last row, so that no page has only signatures. */
  trailingBlock: Block;
}

/** Returns the HTML content of each page. */
export function paginateContent({
  leadingBlock,
  sections,
  trailingBlock,
}: Content): string[] {
  const lastRow = sections.at(-1)?.rows.at(-1) ?? sections.at(-1)?.header;
  const pages: string[] = [];
  let pageHtml = leadingBlock.html;
  let usedHeightPx = leadingBlock.heightPx;

  function hasSpaceFor(blocks: readonly Block[]) {
    const reservedPx = blocks.at(-1) === lastRow ? trailingBlock.heightPx : 0;
    return usedHeightPx + sumHeights(blocks) + reservedPx <= CONTENT_HEIGHT_PX;
  }
  function appendBlock({html, heightPx}: Block) {
    pageHtml += html;
    usedHeightPx += heightPx;
  }
  function finishPage() {
    pages.push(pageHtml);
    pageHtml = '';
    usedHeightPx = 0;
  }

  for (const {header, continuedHeader, rows, closingHtml} of sections) {
    const leadingRows = rows.slice(0, MIN_LEADING_ROW_COUNT);
    if (!hasSpaceFor([header, ...leadingRows])) {
      finishPage();
    }
    appendBlock(header);
    for (const row of rows) {
      if (!hasSpaceFor([row])) {
        pageHtml += closingHtml;
        finishPage();
        appendBlock(continuedHeader);
      }
      appendBlock(row);
    }
    pageHtml += closingHtml;
  }
  appendBlock(trailingBlock);
  finishPage();
  return pages;
}
