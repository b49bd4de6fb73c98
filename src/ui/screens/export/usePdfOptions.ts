import { useMemo, useState } from 'react';

import type { Panel } from '../../../domain/model/schemas';
import type { DoorCardSize } from '../../../formats/pdf/doorCardPdf';
import type { PdfChoice, PdfKind } from '../../../formats/pdf/pdfChoice';
import { useFeedGraph } from '../../hooks/storeHooks';

export interface PdfOptions {
  readonly kind: PdfKind;
  readonly panel: Panel | undefined;
  readonly cardSize: DoorCardSize;
  readonly includesFindings: boolean;
}

export type PdfOptionChanges = Partial<Omit<PdfOptions, 'panel'> & { panelId: string }>;

export interface PdfOptionState {
  readonly kind: PdfKind;
  /** Null when the project has nothing to put in a PDF of this kind. */
  readonly choice: PdfChoice | null;
  readonly changeOptions: (changes: PdfOptionChanges) => void;
}

function createChoice(
  { kind, panel, cardSize, includesFindings }: PdfOptions,
  hasItems: boolean,
): PdfChoice | null {
  switch (kind) {
    case 'breaker_map':
      return panel ? { kind, panel } : null;
    case 'door_card':
      return panel ? { kind, panel, cardSize } : null;
    case 'report':
      return { kind, includesFindings };
    case 'plate_labels':
      return hasItems ? { kind } : null;
  }
}

export function usePdfOptions(): PdfOptionState {
  const graph = useFeedGraph();
  const [changes, setChanges] = useState<PdfOptionChanges>({});
  const panel = graph.panelsById.get(changes.panelId ?? '') ?? graph.panels[0];
  const { kind = panel ? 'breaker_map' : 'report', cardSize = 'medium', includesFindings = false } = changes;
  const hasItems = graph.devices.length + graph.junctionBoxes.length > 0;
  const choice = useMemo(
    () => createChoice({ kind, panel, cardSize, includesFindings }, hasItems),
    [kind, panel, cardSize, includesFindings, hasItems],
  );
  return { kind, choice, changeOptions: (next) => setChanges((previous) => ({ ...previous, ...next })) };
}
