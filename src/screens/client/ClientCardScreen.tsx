export function ClientCardScreen(): null {
  return null;
}
