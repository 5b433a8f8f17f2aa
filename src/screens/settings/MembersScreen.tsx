export function MembersScreen(): null {
  return null;
}
