import { groupByKey } from '../../../domain/collections';
import type { FeedGraph } from '../../../domain/feedGraph/feedNode';
import { listFindings } from '../../../domain/wiringRules/listFindings';
import { describeFinding } from '../../text/findingText';
import type { Block } from '../base/pagination';
import { createTable } from '../base/table';
import { createParagraph, createSpacer, keepWithNext, styleText } from '../base/textBlocks';

const COLUMNS = [
  { title: 'Finding', weight: 1 },
  { title: 'Details', weight: 3 },
];
const DISCLAIMER =
  'These checks compare recorded values only. They are not an inspection, and do not show that any wiring is safe or meets a code.';

export function createFindingTable(graph: FeedGraph, unitsLabel: string, width: number): Block[] {
  const texts = listFindings(graph).map((finding) => describeFinding(graph, finding, unitsLabel));
  const rows = [...groupByKey(texts, ({ title }) => title).values()]
    .flat()
    .map(({ title, detail }) => [[styleText(title, 'strong')], detail]);
  return [
    ...keepWithNext([...createParagraph(styleText(DISCLAIMER, 'caption'), width), createSpacer(4)]),
    ...(rows.length > 0
      ? createTable(COLUMNS, [{ rows }], width)
      : createParagraph(styleText('The checks found nothing in what was recorded.'), width)),
  ];
}
