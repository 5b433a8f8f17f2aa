export function ClientEditorScreen(): null {
  return null;
}
