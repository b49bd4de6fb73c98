import { getFeedGraph } from '../../domain/feedGraph/buildFeedGraph';
import type { FeedGraph } from '../../domain/feedGraph/feedNode';
import type { ProjectDocument } from '../../domain/model/document';
import { diagnoseSession } from '../../domain/troubleshooting/diagnoseSession';
import { getSessionView, type SessionStep, type SessionView } from '../../domain/troubleshooting/sessionView';
import { formatDate, formatSortableDate } from '../text/dateText';
import { formatCount, formatNameList, joinDetails } from '../text/quantityText';
import { describeConclusion, RESET_OUTCOME_NAMES } from '../troubleshooting/conclusionText';
import { describeRecordedHazard, HAZARD_TEXTS } from '../troubleshooting/hazardText';
import {
  describeItemChange,
  describeTarget,
  formatDeviceWithRoom,
  formatStatus,
  RESULT_NAMES,
  SYMPTOM_NAMES,
} from '../troubleshooting/sessionText';
import { getStepGuidance } from '../troubleshooting/stepGuidance';
import {
  createPdfDocument,
  createTitleBlocks,
  getContentSize,
  type PdfContext,
  type PdfDocument,
} from './base/pageShell';
import type { Block } from './base/pagination';
import { createFieldRow, createTable, type TableRow } from './base/table';
import { createHeading, createParagraph, createSpacer, styleText } from './base/textBlocks';

const COLUMNS = [
  { title: 'Step', weight: 1.1 },
  { title: 'Check', weight: 6 },
  { title: 'Result', weight: 4.5 },
  { title: 'Note', weight: 5 },
];
const POWER_TEXTS = { energized: 'Seen working', deenergized: 'Seen dead', unknown: '' } as const;
const MAX_LISTED_DEVICE_COUNT = 8;

interface DetailLimits {
  /** In code points, for each name and note. */
  readonly textLength: number;
  readonly findingCount: number;
  readonly stepCount: number;
}

/** The first of these at which the report fits one page is used. */
const DETAIL_LIMITS: readonly DetailLimits[] = [
  { textLength: 1200, findingCount: 8, stepCount: 30 },
  { textLength: 400, findingCount: 6, stepCount: 20 },
  { textLength: 240, findingCount: 4, stepCount: 14 },
  { textLength: 160, findingCount: 4, stepCount: 10 },
  { textLength: 160, findingCount: 4, stepCount: 6 },
  { textLength: 120, findingCount: 3, stepCount: 3 },
  { textLength: 60, findingCount: 2, stepCount: 1 },
];

interface Finding {
  readonly title: string;
  readonly advice: string;
  readonly details?: readonly string[];
}

function shortenText(text: string, maxLength: number): string {
  const codePoints = [...text.replace(/\s+/g, ' ')];
  return codePoints.slice(0, maxLength).join('') + (codePoints.length > maxLength ? '…' : '');
}

function listFindings(graph: FeedGraph, view: SessionView): Finding[] {
  const { hazard } = view.session;
  const reported = hazard ? [HAZARD_TEXTS[hazard]] : [];
  const findings = [
    ...reported.map(({ condition, action, advice }) => ({
      title: `Hazard reported: ${condition}`,
      advice: `${action}. ${advice}`,
    })),
    ...view.recordedHazards
      .map(describeRecordedHazard)
      .map(({ condition, advice }) => ({ title: condition, advice })),
    ...diagnoseSession(view).conclusions.map((conclusion) => {
      const { label, title, advice, deviceLists = [] } = describeConclusion(graph, view, conclusion);
      const details = deviceLists.map((list) => {
        const names = list.devices.map((device) => formatDeviceWithRoom(graph, device));
        return `${list.title}: ${formatNameList(names, MAX_LISTED_DEVICE_COUNT)}.`;
      });
      return { title: `${label}: ${title}`, advice, details };
    }),
  ];
  return findings.length > 0 ? findings : [{ title: 'No finding', advice: 'The checks were not finished.' }];
}

function createFindingBlocks(
  { title, advice, details = [] }: Finding,
  width: number,
  textLength: number,
): Block[] {
  // Twice the length of a name leaves room for the fixed wording around it.
  const shorten = (text: string): string => shortenText(text, 2 * textLength);
  return [
    ...createParagraph(styleText(shorten(title), 'strong'), width),
    ...[advice, ...details].flatMap((text) => createParagraph(styleText(shorten(text)), width)),
    createSpacer(5),
  ];
}

/** Keeps failed steps first, then those with a note or an observation, and returns them in step order. */
function selectSteps(steps: readonly SessionStep[], maxCount: number): SessionStep[] {
  const prioritized = new Set([
    ...steps.filter((step) => step.result === 'fail'),
    ...steps.filter((step) => step.note !== '' || step.powerObservation !== 'unknown'),
    ...steps,
  ]);
  const selected = new Set([...prioritized].slice(0, maxCount));
  return steps.filter((step) => selected.has(step));
}

function createStepRow(graph: FeedGraph, view: SessionView, step: SessionStep, textLength: number): TableRow {
  const { result, resetOutcome } = step;
  const hasMeaning = step.hasSnapshot && (result === 'pass' || result === 'fail');
  const observations = joinDetails(
    POWER_TEXTS[step.powerObservation],
    resetOutcome && RESET_OUTCOME_NAMES[resetOutcome],
    step.hasSymptomPersisted && 'Still not working',
  );
  const details = joinDetails(step.itemLocation, describeItemChange(graph, step));
  return [
    String(step.stepNumber ?? '–'),
    [styleText(shortenText(step.text, textLength)), styleText(shortenText(details, textLength), 'caption')],
    [
      styleText(RESULT_NAMES[result], result === 'fail' ? 'strong' : 'body'),
      styleText(hasMeaning ? getStepGuidance(graph, view, step)[result] : '', 'caption'),
      styleText(observations),
    ],
    shortenText(step.note, textLength),
  ];
}

function createSummaryBlocks(
  graph: FeedGraph,
  { session }: SessionView,
  width: number,
  textLength: number,
): Block[] {
  const { name, location } = describeTarget(graph, session);
  const deviceNames = session.affectedDevices.map((device) => device.name);
  const fields = [
    { label: 'Symptom', value: SYMPTOM_NAMES[session.symptom] },
    { label: 'Where', value: shortenText(joinDetails(name, location), textLength) },
    { label: 'Started', value: formatDate(session.startedAt) },
    { label: 'Status', value: formatStatus(session) },
  ];
  const deviceField = {
    label: 'Affected devices',
    value: shortenText(formatNameList(deviceNames, MAX_LISTED_DEVICE_COUNT), textLength),
  };
  const hasDeviceField = session.targetType === 'room' && deviceNames.length > 0;
  return [...createFieldRow(fields, width), ...(hasDeviceField ? createFieldRow([deviceField], width) : [])];
}

function createOmissionNote(omittedCount: number, noun: string, width: number): Block[] {
  const text = `Not shown, to fit one page: ${formatCount(omittedCount, noun)}.`;
  return omittedCount > 0 ? [createSpacer(4), ...createParagraph(styleText(text, 'caption'), width)] : [];
}

function createBlocks(
  graph: FeedGraph,
  view: SessionView,
  context: PdfContext,
  { textLength, findingCount, stepCount }: DetailLimits,
): Block[] {
  const { width } = getContentSize(context);
  const findings = listFindings(graph, view);
  const rows = selectSteps(view.steps, stepCount).map((step) => createStepRow(graph, view, step, textLength));
  return [
    ...createTitleBlocks(context, 'Troubleshooting report'),
    ...createSummaryBlocks(graph, view, width, textLength),
    ...createHeading('Findings', width),
    ...findings.slice(0, findingCount).flatMap((finding) => createFindingBlocks(finding, width, textLength)),
    ...createOmissionNote(findings.length - findingCount, 'finding', width),
    ...createHeading('Checks, nearest first', width),
    ...createTable(COLUMNS, [{ rows }], width),
    ...createOmissionNote(view.steps.length - rows.length, 'check', width),
  ];
}

/** Returns a report of one page. Throws when `sessionId` is not in `document`. */
export function layOutSessionPdf(
  document: ProjectDocument,
  context: PdfContext,
  sessionId: string,
): PdfDocument {
  const session = document.troubleshootSessions.find(({ id }) => id === sessionId);
  if (!session) throw new Error(`layOutSessionPdf found no session with sessionId ${sessionId}`);
  const graph = getFeedGraph(document);
  const view = getSessionView(graph, session, document.troubleshootSteps);

  let blocks: Block[] = [];
  for (const limits of DETAIL_LIMITS) {
    blocks = createBlocks(graph, view, context, limits);
    if (blocks.reduce((total, block) => total + block.height, 0) <= getContentSize(context).height) break;
  }
  return createPdfDocument(
    context,
    `Troubleshooting ${formatSortableDate(new Date(session.startedAt))}`,
    blocks,
  );
}
