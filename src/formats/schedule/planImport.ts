import { acceptEdit, rejectEdit, type DocumentEdit } from '../../domain/edits/editResult';
import type { ProjectDocument } from '../../domain/model/document';
import { DecisionLog, type Answers, type Decision } from './DecisionLog';
import { importBreakers } from './records/importBreakers';
import type { ImportSettings } from './records/ImportContext';
import { importDevices } from './records/importDevices';
import { ProjectDraft } from './records/ProjectDraft';
import { RowLog, type RowReport } from './RowLog';
import { parseRows, type TableError } from './table/parseRows';
import { readEntries } from './table/readEntries';

export interface ImportRequest {
  readonly text: string;
  readonly answers: Answers;
  readonly settings: ImportSettings;
}

export interface ImportPlan {
  readonly status: 'planned';
  /** The destination as it will be. It is provisional while a decision is open. */
  readonly document: ProjectDocument;
  readonly decisions: readonly Decision[];
  /** Every row that is not empty is in `importedRowNumbers`, in `reports`, or in both. */
  readonly importedRowNumbers: ReadonlySet<number>;
  readonly reports: readonly RowReport[];
}

export type PlanResult = ImportPlan | { status: 'rejected'; error: TableError };

function createPreviewIdGenerator(): () => string {
  let idCount = 0;
  return () => `preview:${(idCount += 1)}`;
}

/** Computes what importing the text into `destination` does. The preview and the write both use it. */
export function planImport(
  { text, answers, settings }: ImportRequest,
  destination: ProjectDocument,
  createId: () => string = createPreviewIdGenerator(),
): PlanResult {
  const decisions = new DecisionLog(answers);
  const parsed = parseRows(text, decisions);
  if (parsed.status === 'rejected') return parsed;

  const rowLog = new RowLog();
  const { listKind, entries, deviceHeading = '' } = readEntries(parsed.rows, decisions, rowLog);
  const draft = new ProjectDraft(destination, createId);
  const context = { decisions, rowLog, draft, settings };
  if (listKind === 'devices') importDevices(entries, deviceHeading, context);
  else importBreakers(entries, context);
  return {
    status: 'planned',
    document: draft.buildDocument(),
    decisions: decisions.listDecisions(),
    importedRowNumbers: rowLog.importedRowNumbers,
    reports: rowLog.listReports(),
  };
}

export function listOpenQuestions(plan: ImportPlan): Decision[] {
  return plan.decisions.filter(({ status }) => status === 'open');
}

/** Plans again on the latest document, and is rejected when that leaves a question open. */
export function importSchedule(request: ImportRequest): DocumentEdit {
  return (document, { createId }) => {
    const plan = planImport(request, document, createId);
    const isSettled = plan.status === 'planned' && listOpenQuestions(plan).length === 0;
    return isSettled ? acceptEdit(plan.document) : rejectEdit({ code: 'record_not_found' });
  };
}
