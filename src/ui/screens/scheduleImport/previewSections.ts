import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Columns3 from 'lucide-react-native/icons/columns-3';
import FileText from 'lucide-react-native/icons/file-text';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Shapes from 'lucide-react-native/icons/shapes';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { groupByKey } from '../../../domain/collections';
import type { Device, Panel } from '../../../domain/model/schemas';
import type { Decision } from '../../../formats/schedule/DecisionLog';
import type { ImportSummary } from '../../../formats/schedule/importSummary';
import type { ImportPlan } from '../../../formats/schedule/planImport';
import type { RowIssue, RowOutcome, RowSource } from '../../../formats/schedule/RowLog';
import { formatCount, formatNumber } from '../../../formats/text/quantityText';
import { ENTITY_ICONS } from '../../components/icons';

export type SectionItem =
  | { readonly kind: 'decision'; readonly decision: Decision }
  | { readonly kind: 'report'; readonly source: RowSource; readonly issues: readonly RowIssue[] }
  | { readonly kind: 'panel'; readonly panel: Panel }
  | { readonly kind: 'device'; readonly device: Device };

export interface PreviewSection {
  readonly key: string;
  readonly title: string;
  readonly icon: LucideIcon;
  readonly summary: string;
  readonly isWarning?: boolean;
  readonly items: readonly SectionItem[];
}

function createCountedSection(
  title: string,
  icon: LucideIcon,
  items: readonly SectionItem[],
): PreviewSection {
  return { key: title, title, icon, items, summary: formatNumber(items.length) };
}

/** Returns the sections that have content: problems first, then the result, then what can be changed. */
export function listPreviewSections(plan: ImportPlan, { panels, devices }: ImportSummary): PreviewSection[] {
  const reports = plan.reports.filter(({ issue }) => issue.code !== 'awaiting_answer');
  const listReports = (outcome: RowOutcome): SectionItem[] =>
    [...groupByKey(reports, (report) => (report.outcome === outcome ? report.source : null))].map(
      ([source, group]) => ({ kind: 'report', source, issues: group.map(({ issue }) => issue) }),
    );
  const listDecisions = (status: Decision['status'], topic?: Decision['topic']): SectionItem[] =>
    plan.decisions
      .filter((decision) => decision.status === status && decision.topic === (topic ?? decision.topic))
      .map((decision) => ({ kind: 'decision', decision }));
  const sections: PreviewSection[] = [
    { ...createCountedSection('Not imported', TriangleAlert, listReports('rejected')), isWarning: true },
    { ...createCountedSection('Imported with a note', CircleAlert, listReports('partial')), isWarning: true },
    ...panels.map((panel, panelIndex) => ({
      key: `panel:${panelIndex}`,
      title: panel.name,
      icon: ENTITY_ICONS.panel,
      summary: formatCount(
        plan.document.breakers.filter(({ panelId }) => panelId === panel.id).length,
        'breaker',
      ),
      items: [{ kind: 'panel', panel } as const],
    })),
    createCountedSection(
      'Devices',
      ENTITY_ICONS.device,
      devices.map((device) => ({ kind: 'device', device })),
    ),
    createCountedSection('Your answers', CircleCheck, listDecisions('answered')),
    createCountedSection('Assumptions', Lightbulb, listDecisions('inferred', 'wiring')),
    createCountedSection('Device types', Shapes, listDecisions('inferred', 'deviceType')),
    createCountedSection('Columns', Columns3, listDecisions('inferred', 'column')),
    {
      ...createCountedSection('Technical details', FileText, [
        ...listDecisions('inferred', 'fileLayout'),
        ...listReports('skipped'),
      ]),
      summary: '',
    },
  ];
  return sections.filter(({ items }) => items.length > 0);
}
