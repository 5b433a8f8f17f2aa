export function PriceListScreen(): null {
  return null;
}
