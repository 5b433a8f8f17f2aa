import { noop } from 'es-toolkit/function/noop';
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useContext,
  useEffect,
  useState,
} from 'react';

/** A position relative to the window. */
export interface TapPosition {
  pageX: number;
  pageY: number;
}

type RecordTap = (position: TapPosition) => void;

// A little over the 300 ms within which Android recognizes a double tap.
const DOUBLE_TAP_TIMEOUT_MS = 350;

const RecordTapContext = createContext<RecordTap>(noop);
const RecentTapContext = createContext<TapPosition | null>(null);

/** Holds the position of a tap for as long as the next one would make it a double tap. */
export function RecentTapProvider({ children }: PropsWithChildren): ReactElement {
  const [recentTap, setRecentTap] = useState<TapPosition | null>(null);

  useEffect(() => {
    if (!recentTap) return undefined;
    const timer = setTimeout(() => setRecentTap(null), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [recentTap]);

  return (
    <RecordTapContext value={setRecentTap}>
      <RecentTapContext value={recentTap}>{children}</RecentTapContext>
    </RecordTapContext>
  );
}

export function useRecordTap(): RecordTap {
  return useContext(RecordTapContext);
}

export function useRecentTap(): TapPosition | null {
  return useContext(RecentTapContext);
}
