import type { ItemRef } from '../model/document';

export type FindingDetail =
  | { code: 'breaker_large_for_wire'; amps: number; maxAmps: number }
  | { code: 'panel_not_protected'; protectionAmps: number; busAmps: number }
  | { code: 'shared_neutral_on_one_leg'; partnerCircuitId: string }
  | { code: 'load_exceeds_breaker'; totalWatts: number; capacityWatts: number; isContinuous: boolean }
  | { code: 'no_gfci_protection' }
  | { code: 'unclear_label'; reason: 'blank' | 'duplicate' | 'generic' }
  | {
      code:
        | 'loop'
        | 'two_feeds'
        | 'device_without_circuit'
        | 'circuit_without_breaker'
        | 'unplaced_breaker'
        | 'unfed_sub_panel';
    };

export type Finding = FindingDetail & {
  readonly item: ItemRef;
  /** The breakers that show a marker for this finding. */
  readonly breakerIds: readonly string[];
};

export type FindingCategory = 'wiring' | 'information' | 'map_gap';

export const CATEGORY_BY_FINDING_CODE: Record<Finding['code'], FindingCategory> = {
  breaker_large_for_wire: 'wiring',
  panel_not_protected: 'wiring',
  shared_neutral_on_one_leg: 'wiring',
  load_exceeds_breaker: 'wiring',
  no_gfci_protection: 'information',
  unclear_label: 'information',
  loop: 'map_gap',
  two_feeds: 'map_gap',
  device_without_circuit: 'map_gap',
  circuit_without_breaker: 'map_gap',
  unplaced_breaker: 'map_gap',
  unfed_sub_panel: 'map_gap',
};
