import type { JSX } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { isBlankBreaker } from '../../../domain/edits/breakerEdits';
import { checkBreaker } from '../../../domain/panelLayout/placement';
import type { Breaker, Panel, SlotPosition } from '../../../domain/model/schemas';
import { SLOT_POSITIONS_BY_POLE_COUNT } from '../../../domain/panelLayout/occupancy';
import { formatSlotName } from '../../../formats/text/panelText';
import { describeViolation } from '../../../formats/text/violationText';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useDialogs } from '../../dialogs/useDialogs';
import { useFeedGraph } from '../../hooks/storeHooks';
import { useDeleteEntity } from '../deletion/useDeleteEntity';
import { FormChoiceRow } from '../form/FormFields';
import type { BreakerFormValues } from './breakerForm';
import { choosePlacement, getNoSlotLabel } from './choosePlacement';

const POLE_CHOICES = [
  { value: 1, label: 'One pole' },
  { value: 2, label: 'Two poles' },
] as const;
const SET_OPTIONS = { shouldDirty: true, shouldValidate: true };

function getPositionNames({ isInverted }: Panel): Record<SlotPosition, string> {
  return {
    full: 'Full size',
    upper: `Tandem, ${isInverted ? 'lower' : 'upper'} half (a)`,
    lower: `Tandem, ${isInverted ? 'upper' : 'lower'} half (b)`,
    inner: 'Quad, inner pair',
    outer: 'Quad, outer pair',
  };
}

interface PlacementRowsProps {
  readonly form: UseFormReturn<BreakerFormValues>;
  readonly panel: Panel;
  /** The breaker with the form's current values. */
  readonly draft: Breaker;
}

/** Poles, size and slot, with the reason when they do not fit together. */
export function PlacementRows({ form, panel, draft }: PlacementRowsProps): JSX.Element {
  const graph = useFeedGraph();
  const dialogs = useDialogs();
  const requestDelete = useDeleteEntity();
  const panelBreakers = graph.breakersByPanelId.get(panel.id) ?? [];
  const placement = checkBreaker(panel, panelBreakers, draft);
  const occupant =
    placement.status === 'slot_occupied' ? graph.breakersById.get(placement.conflictingBreakerId) : undefined;
  const positionNames = getPositionNames(panel);

  function changePoles(poles: Breaker['poles']): void {
    if (poles !== draft.poles) form.setValue('slotPosition', 'full', SET_OPTIONS);
    form.setValue('poles', poles, SET_OPTIONS);
  }

  async function chooseSlot(): Promise<void> {
    const chosen = await choosePlacement(dialogs, panel, panelBreakers, draft);
    if (chosen === undefined) return;
    if (chosen) form.setValue('slotPosition', chosen.slotPosition, SET_OPTIONS);
    form.setValue('slot', chosen?.slot ?? null, SET_OPTIONS);
  }

  function getSlotText(): string {
    if (draft.slot === null) return getNoSlotLabel(draft);
    // A second pole beyond the last slot has no printed number.
    const isOutOfRange = placement.status === 'slot_out_of_range';
    return formatSlotName(panel, isOutOfRange ? { ...draft, poles: 1, slotPosition: 'full' } : draft);
  }

  return (
    <>
      <SegmentedControl label="Poles" choices={POLE_CHOICES} value={draft.poles} onChange={changePoles} />
      <RowGroup>
        <ListRow
          title="Position"
          titleColor={placement.status === 'valid' ? undefined : 'dangerText'}
          value={getSlotText()}
          onPress={chooseSlot}
        />
        <FormChoiceRow
          control={form.control}
          name="slotPosition"
          label="Size"
          choices={SLOT_POSITIONS_BY_POLE_COUNT[draft.poles].map((value) => ({
            value,
            label: positionNames[value],
          }))}
        />
      </RowGroup>
      {placement.status !== 'valid' && (
        <Notice
          tone="danger"
          message={describeViolation(graph, { code: 'invalid_placement', panelId: panel.id, placement })}
          action={
            occupant && isBlankBreaker(graph, occupant)
              ? {
                  label: 'Remove the blank one',
                  onPress: () => requestDelete({ type: 'breaker', id: occupant.id }),
                }
              : undefined
          }
        />
      )}
    </>
  );
}
