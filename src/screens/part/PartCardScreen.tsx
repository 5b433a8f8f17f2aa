export function PartCardScreen(): null {
  return null;
}
