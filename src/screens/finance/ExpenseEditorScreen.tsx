export function ExpenseEditorScreen(): null {
  return null;
}
