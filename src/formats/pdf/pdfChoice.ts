import type { FeedGraph } from '../../domain/feedGraph/feedNode';
import type { Panel } from '../../domain/model/schemas';
import type { PdfContext, PdfDocument } from './base/pageShell';
import { layOutBreakerMap } from './breakerMapPdf';
import { layOutDoorCard, type DoorCardSize } from './doorCardPdf';
import { layOutPlateLabels } from './plateLabelsPdf';
import { layOutReport } from './report/reportPdf';

export type PdfChoice =
  | { readonly kind: 'breaker_map'; readonly panel: Panel }
  | { readonly kind: 'report'; readonly includesFindings: boolean }
  | { readonly kind: 'door_card'; readonly panel: Panel; readonly cardSize: DoorCardSize }
  | { readonly kind: 'plate_labels' };

export type PdfKind = PdfChoice['kind'];

export function layOutPdf(graph: FeedGraph, context: PdfContext, choice: PdfChoice): PdfDocument {
  switch (choice.kind) {
    case 'breaker_map':
      return layOutBreakerMap(graph, choice.panel, context);
    case 'report':
      return layOutReport(graph, context, choice);
    case 'door_card':
      return layOutDoorCard(graph, choice.panel, context, choice.cardSize);
    case 'plate_labels':
      return layOutPlateLabels(graph, context);
  }
}
