export function DevicesScreen(): null {
  return null;
}
