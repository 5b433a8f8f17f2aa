export function OrderEditorScreen(): null {
  return null;
}
