export function WorkspaceSettingsScreen(): null {
  return null;
}
