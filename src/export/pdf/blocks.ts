import escapeHtml from 'escape-html';
import {LINE_HEIGHT_PX} from './pageStyle';
import {wrapText} from './wrapText';

/** HTML of a known height, which is never split across pages. */
export interface Block {
  html: string;
  heightPx: number;
}

/** Returns `text` wrapped and escaped, for an element with `white-space: pre`. */
export function layOutText(text: string, widthPx: number): Block {
  const lines = wrapText(text, widthPx);
  return {
    html: escapeHtml(lines.join('\n')),
    heightPx: lines.length * LINE_HEIGHT_PX,
  };
}

export function sumHeights(blocks: readonly Block[]): number {
  return blocks.reduce((sum, block) => sum + block.heightPx, 0);
}

export function joinVertically(blocks: readonly Block[]): Block {
  return {
    html: blocks.map(block => block.html).join(''),
    heightPx: sumHeights(blocks),
  };
}

export function joinHorizontally(blocks: readonly Block[]): Block {
  return {
    html: blocks.map(block => block.html).join(''),
    heightPx: Math.max(LINE_HEIGHT_PX, ...blocks.map(block => block.heightPx)),
  };
}
