import { useAppSelector } from '../useAppSelector';

export function useIsOwner(): boolean {
  return useAppSelector(({ account }) => account.workspace?.ownerId === account.userId);
}
