export function OrderCardScreen(): null {
  return null;
}
