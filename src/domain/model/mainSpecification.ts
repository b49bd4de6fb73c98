import { findMainBreaker, type ProjectIndex } from './projectIndex';
import type { Panel } from './schemas';

/** Reads the main from both of its records, because an imported file may hold only one of them. */
export function getMainSpecification(
  index: ProjectIndex,
  panel: Panel,
): Pick<Panel, 'hasMainBreaker' | 'mainAmps'> {
  const main = findMainBreaker(index, panel.id);
  if (main) return { hasMainBreaker: true, mainAmps: main.amps ?? panel.mainAmps };
  return {
    hasMainBreaker: panel.hasMainBreaker ?? (panel.mainAmps === null ? null : true),
    mainAmps: panel.mainAmps,
  };
}
