export function FinishJobScreen(): null {
  return null;
}
