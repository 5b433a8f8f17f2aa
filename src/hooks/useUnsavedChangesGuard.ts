import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { useConfirmDiscard } from './useConfirmDiscard';

/** Asks before the screen is left by its header, Android's back button or a swipe. */
export function useUnsavedChangesGuard(
  hasUnsavedChanges: boolean,
  onDiscard?: () => unknown,
): void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (!(await confirmDiscard())) return;
    await onDiscard?.();
    navigation.dispatch(data.action);
  });
}
