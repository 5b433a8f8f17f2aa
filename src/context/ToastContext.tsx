import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useContext,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { AccessibilityInfo } from 'react-native';

import { useRequiredContext } from './useRequiredContext';

interface ToastOptions {
  onUndo?: () => unknown;
}

export interface ToastContent extends ToastOptions {
  message: string;
  isError: boolean;
}

interface ToastActions {
  showToast: (message: string, options?: ToastOptions) => void;
  showErrorToast: (message: string) => void;
}

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 6000;

const ToastActionsContext = createContext<ToastActions | null>(null);
const CurrentToastContext = createContext<ToastContent | null>(null);

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [toast, setToast] = useState<ToastContent | null>(null);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.isError || toast.onUndo ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  const actions = useMemo<ToastActions>(
    () => ({
      showToast: (message, { onUndo } = {}) => {
        const hideAndUndo = (): void => {
          setToast(null);
          onUndo?.();
        };
        setToast({ message, isError: false, onUndo: onUndo && hideAndUndo });
      },
      showErrorToast: (message) => setToast({ message, isError: true }),
    }),
    [],
  );

  return (
    <ToastActionsContext value={actions}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ToastActionsContext>
  );
}

export function useToast(): ToastActions {
  return useRequiredContext(ToastActionsContext, 'ToastProvider');
}

export function useCurrentToast(): ToastContent | null {
  return useContext(CurrentToastContext);
}
