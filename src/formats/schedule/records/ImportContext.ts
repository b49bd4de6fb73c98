import type { DecisionLog } from '../DecisionLog';
import type { RowLog } from '../RowLog';
import type { ProjectDraft } from './ProjectDraft';

export interface ImportSettings {
  readonly defaultSlotCount: number;
  readonly unitsLabel: string;
}

/** The state that the steps of one import share. */
export interface ImportContext {
  readonly decisions: DecisionLog;
  readonly rowLog: RowLog;
  readonly draft: ProjectDraft;
  readonly settings: ImportSettings;
}
