export function SyncScreen(): null {
  return null;
}
