export function PartsScreen(): null {
  return null;
}
