export function MemberRemovedScreen(): null {
  return null;
}
