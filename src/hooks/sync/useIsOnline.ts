import { useAppSelector } from '../useAppSelector';

export function useIsOnline(): boolean {
  return useAppSelector((state) => state.sync.isOnline);
}
