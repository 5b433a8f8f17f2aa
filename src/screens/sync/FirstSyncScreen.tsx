export function FirstSyncScreen(): null {
  return null;
}
