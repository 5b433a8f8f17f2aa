export function DebtsScreen(): null {
  return null;
}
