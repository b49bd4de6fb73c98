export function PanelEditor(): null {
  return null;
}
