import { useServices } from '../context/RuntimeContext';

interface HapticFeedback {
  playSuccess: () => void;
  playWarning: () => void;
}

/** A failed vibration is only logged, so that it never fails the action that it accompanies. */
export function useHaptics(): HapticFeedback {
  const { haptics, logger } = useServices();

  function logFailure(error: unknown): void {
    logger.logError('Haptic feedback failed', error);
  }

  return {
    playSuccess: () => void haptics.playSuccess().catch(logFailure),
    playWarning: () => void haptics.playWarning().catch(logFailure),
  };
}
