export function PartEditorScreen(): null {
  return null;
}
