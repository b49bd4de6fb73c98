import type { Panel } from '../model/schemas';

/** Also matches the names printed on these panels: FPE, Stab-Lok and Magnetrip. */
const SUSPECT_BRAND_PATTERN = /fed(eral|\.)?[\s-]*pac|\bf\.?p\.?e\b|stab[\s-]*lo[ck]|zinsco|magnetrip/i;

/** True for a Federal Pacific or Zinsco panel. */
export function isSuspectPanel(panel: Pick<Panel, 'manufacturer' | 'model'>): boolean {
  return SUSPECT_BRAND_PATTERN.test(`${panel.manufacturer} ${panel.model}`);
}
