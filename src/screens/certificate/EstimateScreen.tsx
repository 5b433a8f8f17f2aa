export function EstimateScreen(): null {
  return null;
}
