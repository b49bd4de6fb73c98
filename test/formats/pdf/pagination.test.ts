import { listPageStarts, paginateBlocks, type Block } from '../../../src/formats/pdf/base/pagination';
import { createTable } from '../../../src/formats/pdf/base/table';
import { listTextLines } from '../../support/pdfContext';

const PAGE_HEIGHT = 100;

function createBlock(height: number, fields: Partial<Block> = {}): Block {
  return { height, shapes: [], ...fields };
}

it('starts a page with the first block that does not fit', () => {
  expect(listPageStarts([createBlock(60), createBlock(40), createBlock(1)], PAGE_HEIGHT)).toEqual([0, 2]);
});

it('starts a page where a block asks for one', () => {
  expect(listPageStarts([createBlock(10), createBlock(10, { startsPage: true })], PAGE_HEIGHT)).toEqual([
    0, 1,
  ]);
});

it('moves a heading to the page of the block after it', () => {
  const blocks = [createBlock(80), createBlock(10, { keepsWithNext: true }), createBlock(20)];

  expect(listPageStarts(blocks, PAGE_HEIGHT)).toEqual([0, 1]);
});

it('splits a run of kept blocks that is longer than a page', () => {
  const blocks = Array.from({ length: 6 }, () => createBlock(30, { keepsWithNext: true }));

  expect(listPageStarts(blocks, PAGE_HEIGHT)).toEqual([0, 3]);
});

it('counts the overflow of a block against its page', () => {
  expect(listPageStarts([createBlock(70), createBlock(20, { overflowHeight: 20 })], PAGE_HEIGHT)).toEqual([
    0, 1,
  ]);
});

it('repeats the title and header row of a table on the next page', () => {
  const rows = ['A', 'B', 'C', 'D', 'E'].map((name) => [name]);
  const blocks = createTable([{ title: 'Device', weight: 1 }], [{ title: 'Kitchen', rows }], 300);

  expect(paginateBlocks(blocks, PAGE_HEIGHT).map(({ shapes }) => listTextLines(shapes))).toEqual([
    ['Kitchen', 'DEVICE', 'A', 'B', 'C'],
    ['Kitchen (continued)', 'DEVICE', 'D', 'E'],
  ]);
});
