export function ProjectContentsScreen(): null {
  return null;
}
