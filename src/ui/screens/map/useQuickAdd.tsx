import { useRef } from 'react';

import type { Room } from '../../../domain/model/schemas';
import { useShowDialog } from '../../dialogs/DialogHost';
import { QuickAddSheet } from './QuickAddSheet';

/** Returns a function that opens the quick-add sheet, whose circuit carries over from room to room. */
export function useQuickAdd(): (room: Room) => Promise<void> {
  const showDialog = useShowDialog();
  const circuitIdRef = useRef<string | null>(null);

  function rememberCircuit(circuitId: string | null): void {
    circuitIdRef.current = circuitId;
  }

  return (room) =>
    showDialog<void>((close) => (
      <QuickAddSheet
        room={room}
        initialCircuitId={circuitIdRef.current}
        onCircuitChange={rememberCircuit}
        onClose={() => close()}
      />
    ));
}
