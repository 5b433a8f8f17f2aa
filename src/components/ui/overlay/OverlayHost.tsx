import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useCallback,
  useId,
  useLayoutEffect,
  useMemo,
  useState,
} from 'react';

import { useCurrentDialog } from '../../../context/DialogContext';
import { useCurrentToast } from '../../../context/ToastContext';
import { useRequiredContext } from '../../../context/useRequiredContext';
import { Dialog } from './Dialog';
import { Toast } from './Toast';

interface HostRegistry {
  topHostId: string | undefined;
  /** Returns the function that unregisters the host. */
  registerHost: (hostId: string) => () => void;
}

interface OverlaysProps {
  toastPosition: 'top' | 'bottom';
}

const HostRegistryContext = createContext<HostRegistry | null>(null);

/**
 * Renders the current toast and dialog inside the topmost modal, or at the root when none is open.
 * A root view would be covered by a modal, and iOS presents a second Modal only from inside the first.
 */
export function OverlayHostProvider({ children }: PropsWithChildren): ReactElement {
  const [hostIds, setHostIds] = useState<string[]>([]);
  const topHostId = hostIds.at(-1);

  const registerHost = useCallback((hostId: string) => {
    setHostIds((ids) => [...ids, hostId]);
    return () => setHostIds((ids) => ids.filter((id) => id !== hostId));
  }, []);
  const registry = useMemo(() => ({ topHostId, registerHost }), [topHostId, registerHost]);

  return (
    <HostRegistryContext value={registry}>
      {children}
      {topHostId === undefined && <Overlays toastPosition="bottom" />}
    </HostRegistryContext>
  );
}

/** The last child of a modal over which toasts and dialogs can appear. */
export function OverlayHost(): ReactElement | null {
  const hostId = useId();
  const { topHostId, registerHost } = useRequiredContext(
    HostRegistryContext,
    'OverlayHostProvider',
  );

  useLayoutEffect(() => registerHost(hostId), [registerHost, hostId]);

  return hostId === topHostId ? <Overlays toastPosition="top" /> : null;
}

function Overlays({ toastPosition }: OverlaysProps): ReactElement {
  const toast = useCurrentToast();
  const dialog = useCurrentDialog();
  return (
    <>
      {toast && <Toast toast={toast} position={toastPosition} />}
      {dialog && <Dialog dialog={dialog} />}
    </>
  );
}
