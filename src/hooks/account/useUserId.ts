export function useUserId(): string {
  throw new Error('useUserId requires a signed-in account');
}
