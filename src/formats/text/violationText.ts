import type { RuleViolation } from '../../domain/edits/editResult';
import { getBreakerLabel } from '../../domain/feedGraph/breakerLabel';
import type { FeedGraph } from '../../domain/feedGraph/feedNode';
import { MAX_RECORD_COUNT } from '../../domain/model/limits';
import { getPrintedSlotNumber } from '../../domain/panelLayout/numbering';
import type { PlacementViolation } from '../../domain/panelLayout/placement';
import { formatBreakerName } from './breakerText';
import { formatCount, formatNumber } from './quantityText';

export function formatInUseMessage(dependentCount: number): string {
  return `Used by ${formatCount(dependentCount, 'item')}; reassign first`;
}

function describePlacement(graph: FeedGraph, panelId: string, placement: PlacementViolation): string {
  switch (placement.status) {
    case 'slot_occupied': {
      const panel = graph.panelsById.get(panelId);
      const occupant = graph.breakersById.get(placement.conflictingBreakerId);
      const occupantName = (occupant && getBreakerLabel(graph, occupant)) || 'another breaker';
      return `Slot ${panel ? getPrintedSlotNumber(panel, placement.slot) : placement.slot} is taken by ${occupantName}`;
    }
    case 'slot_out_of_range':
      return 'That runs past the end of the panel. A two-pole breaker needs two slots on the same side.';
    case 'position_pole_mismatch':
      return 'A tandem half has one pole, and a quad pair has two.';
  }
}

export function describeViolation(graph: FeedGraph, violation: RuleViolation): string {
  switch (violation.code) {
    case 'invalid_placement':
      return describePlacement(graph, violation.panelId, violation.placement);
    case 'slot_count_too_small': {
      const breaker = graph.breakersById.get(violation.breakerId);
      return `Too few slots for ${breaker ? formatBreakerName(graph, breaker) : 'a breaker'}. Move it first.`;
    }
    case 'duplicate_main_breaker':
      return 'This panel already has a main breaker.';
    case 'panel_feed_cycle':
      return 'A panel cannot get power from itself or from a panel that it feeds.';
    case 'record_in_use':
      return formatInUseMessage(violation.dependents.length);
    case 'record_not_found':
      return 'That item no longer exists.';
    case 'record_limit_exceeded':
      return `A project holds up to ${formatNumber(MAX_RECORD_COUNT)} records. Delete some, or start another project.`;
  }
}
