export function ProjectEditor(): null {
  return null;
}
