export function SyncBanner(): null {
  return null;
}
