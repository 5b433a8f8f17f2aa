export function OrdersScreen(): null {
  return null;
}
