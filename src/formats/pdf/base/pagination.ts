import { stackDrawings, type Drawing } from './shapes';

/** A drawing that is never split between pages. */
export interface Block extends Drawing {
  readonly startsPage?: boolean;
  readonly keepsWithNext?: boolean;
  /** How far the shapes extend below `height`, beside the next block. */
  readonly overflowHeight?: number;
  /** Drawn above the block when it is the first of a page, such as the header row of its table. */
  readonly continuationHeader?: Drawing;
}

/** Returns the index after the last block that fits on a page that begins with `blocks[startIndex]`. */
function findPageEnd(blocks: readonly Block[], startIndex: number, pageHeight: number): number {
  let usedHeight = blocks[startIndex]?.continuationHeader?.height ?? 0;
  let preferredEnd: number | undefined;
  for (let index = startIndex, block = blocks[index]; block; block = blocks[++index]) {
    usedHeight += block.height;
    const isFirst = index === startIndex;
    if (!isFirst && block.startsPage) return index;
    if (!isFirst && usedHeight + (block.overflowHeight ?? 0) > pageHeight) {
      // A run of `keepsWithNext` blocks is split when moving it would leave over half of the page blank.
      return preferredEnd ?? index;
    }
    if (!block.keepsWithNext && usedHeight > pageHeight / 2) preferredEnd = index + 1;
  }
  return blocks.length;
}

/** Returns the index of the first block of each page. */
export function listPageStarts(blocks: readonly Block[], pageHeight: number): number[] {
  const startIndexes: number[] = [];
  for (let index = 0; index < blocks.length; index = findPageEnd(blocks, index, pageHeight)) {
    startIndexes.push(index);
  }
  return startIndexes;
}

/** Returns one drawing for each page. */
export function paginateBlocks(blocks: readonly Block[], pageHeight: number): Drawing[] {
  return listPageStarts(blocks, pageHeight).map((startIndex, pageIndex, startIndexes) => {
    const header = blocks[startIndex]?.continuationHeader;
    return stackDrawings([
      ...(header ? [header] : []),
      ...blocks.slice(startIndex, startIndexes[pageIndex + 1]),
    ]);
  });
}

export function measureBlocks(blocks: readonly Block[]): number {
  return blocks.reduce((height, block) => height + block.height, 0);
}

export function startNewPage(blocks: readonly Block[]): Block[] {
  return blocks.map((block, index) => (index === 0 ? { ...block, startsPage: true } : block));
}
