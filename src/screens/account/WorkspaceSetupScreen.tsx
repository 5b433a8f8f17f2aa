export function WorkspaceSetupScreen(): null {
  return null;
}
