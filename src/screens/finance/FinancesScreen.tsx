export function FinancesScreen(): null {
  return null;
}
