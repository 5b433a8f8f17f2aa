export function ErrorCodeScreen(): null {
  return null;
}
