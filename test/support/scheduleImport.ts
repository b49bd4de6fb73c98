import { getFeedGraph } from '../../src/domain/feedGraph/buildFeedGraph';
import { listFeedingBreakers } from '../../src/domain/feedGraph/queries';
import { createEmptyDocument, type ProjectDocument } from '../../src/domain/model/document';
import { listSortedBreakers } from '../../src/domain/model/entityLists';
import { DEFAULT_SETTINGS } from '../../src/domain/model/settings';
import { listOpenQuestions, planImport, type ImportPlan } from '../../src/formats/schedule/planImport';
import { findBreakerNumber, formatBreakerBadge } from '../../src/formats/text/breakerText';
import { readFixture } from './fixtures';
import { HomeBuilder } from './HomeBuilder';
import { createIdGenerator } from './testContext';

const createId = createIdGenerator('imported');

export interface PlanOptions {
  readonly destination?: ProjectDocument;
  /** Option values by the start of a decision's ID, such as "numbering". */
  readonly answers?: Record<string, string>;
}

export function readSchedule(fileName: string) {
  return readFixture(`schedules/${fileName}`);
}

export function runPlan(text: string, answers = new Map<string, string>(), destination?: ProjectDocument) {
  return planImport(
    { text, answers, settings: DEFAULT_SETTINGS },
    destination ?? createEmptyDocument(new HomeBuilder().build().project),
    createId,
  );
}

/** Applies `answers` and accepts each suggestion. Any other question stays open. */
export function planSchedule(text: string, { destination, answers = {} }: PlanOptions = {}): ImportPlan {
  const answersById = new Map<string, string>();
  for (;;) {
    const plan = runPlan(text, answersById, destination);
    if (plan.status === 'rejected') throw new Error(`Text rejected: ${plan.error.code}`);
    const answerCount = answersById.size;
    for (const { id, status, value } of plan.decisions) {
      const answer = answers[id] ?? answers[id.split(':')[0]!] ?? (status === 'open' ? value : undefined);
      if (answer !== undefined) answersById.set(id, answer);
    }
    if (answersById.size === answerCount) return plan;
  }
}

export function listQuestionTitles(plan: ImportPlan) {
  return listOpenQuestions(plan).map(({ title }) => title);
}

/** Returns lines such as "1/3 Cooktop 40". */
export function listBreakerLines({ document }: { document: ProjectDocument }) {
  const graph = getFeedGraph(document);
  return listSortedBreakers(graph).map((breaker) =>
    [formatBreakerBadge(graph, breaker), breaker.label, breaker.amps].filter(Boolean).join(' '),
  );
}

/** Returns lines such as "Kitchen, Fridge, 9", with "?" for an unknown breaker. */
export function listDeviceLines({ document }: { document: ProjectDocument }) {
  const graph = getFeedGraph(document);
  return graph.devices.map(({ id, name, roomId }) => {
    const numbers = listFeedingBreakers(graph, id).map((breaker) => findBreakerNumber(graph, breaker));
    return `${graph.roomsById.get(roomId)?.name}, ${name}, ${numbers.join(' and ') || '?'}`;
  });
}

/** Returns "row number, issue code" for each row that is rejected or imported with a caveat. */
export function listProblems(plan: ImportPlan) {
  return plan.reports
    .filter(({ outcome }) => outcome !== 'skipped')
    .map(({ source, issue }) => `${source.rowNumber} ${issue.code}`);
}
