export function AccountSettingsSection(): null {
  return null;
}
