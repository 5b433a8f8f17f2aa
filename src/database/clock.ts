/** The device's clock, corrected by its offset from the server's. */
export interface Clock {
  /** Returns an instant later than every earlier result, and later than `lowerBound`. */
  createTimestamp: (lowerBound?: string | null) => string;
  setOffsetMs: (offsetMs: number) => void;
}

// A smaller lead is network jitter, and monotonic timestamps matter more than correcting it.
const MAX_LEAD_MS = 5000;

export function createClock(getDeviceTimeMs: () => number = () => Date.now()): Clock {
  let offsetMs = 0;
  let lastTimestampMs = 0;
  return {
    createTimestamp(lowerBound) {
      const lowerBoundMs = lowerBound ? Date.parse(lowerBound) : 0;
      lastTimestampMs = Math.max(
        getDeviceTimeMs() + offsetMs,
        lastTimestampMs + 1,
        lowerBoundMs + 1,
      );
      return new Date(lastTimestampMs).toISOString();
    },
    setOffsetMs(nextOffsetMs) {
      offsetMs = nextOffsetMs;
      if (lastTimestampMs > getDeviceTimeMs() + offsetMs + MAX_LEAD_MS) lastTimestampMs = 0;
    },
  };
}
