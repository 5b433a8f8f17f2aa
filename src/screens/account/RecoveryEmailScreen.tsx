export function RecoveryEmailScreen(): null {
  return null;
}
