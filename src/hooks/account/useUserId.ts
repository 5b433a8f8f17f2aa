import { useAppSelector } from '../useAppSelector';

export function useUserId(): string {
  const userId = useAppSelector((state) => state.account.userId);
  if (userId === null) throw new Error('useUserId requires a signed-in account');
  return userId;
}
