import { memoizeByIdentity } from '../../domain/collections';
import type { Panel } from '../../domain/model/schemas';

/** Returns the form in which two names are compared: case and spacing are ignored. */
export function getNameKey(name: string): string {
  return name.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').trim();
}

/** A spreadsheet identifies a panel by name, so a repeated name gets a suffix: "Garage (2)". */
export const getUniqueNamesByPanelId = memoizeByIdentity((panels: Panel[]) => {
  const usedKeys = new Set<string>();
  return new Map(
    panels.map((panel) => {
      const stem = panel.name.trim() || 'Panel';
      let name = stem;
      for (let suffix = 2; usedKeys.has(getNameKey(name)); suffix += 1) name = `${stem} (${suffix})`;
      usedKeys.add(getNameKey(name));
      return [panel.id, name];
    }),
  );
});
