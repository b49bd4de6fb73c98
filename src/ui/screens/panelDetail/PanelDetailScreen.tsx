export function PanelDetailScreen(): null {
  return null;
}
