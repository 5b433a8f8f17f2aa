/** The device's clock, corrected by its offset from the server's. */
export interface Clock {
  /** Returns the corrected time, which increases with each call, or an instant just after `lowerBound` if that is later. */
  createTimestamp: (lowerBound?: string | null) => string;
  /** Returns the uncorrected time. */
  getDeviceTimeMs: () => number;
  getOffsetMs: () => number;
  setOffsetMs: (offsetMs: number) => void;
}

// A smaller lead is network jitter, and monotonic timestamps matter more than correcting it.
const MAX_LEAD_MS = 5000;

export function createClock(getDeviceTimeMs: () => number = () => Date.now()): Clock {
  let offsetMs = 0;
  let lastTimestampMs = 0;
  return {
    createTimestamp(lowerBound) {
      lastTimestampMs = Math.max(getDeviceTimeMs() + offsetMs, lastTimestampMs + 1);
      // `lowerBound` is not remembered: one record from a wrong clock must not postdate all edits.
      const lowerBoundMs = lowerBound ? Date.parse(lowerBound) : 0;
      return new Date(Math.max(lastTimestampMs, lowerBoundMs + 1)).toISOString();
    },
    getDeviceTimeMs,
    getOffsetMs: () => offsetMs,
    setOffsetMs(nextOffsetMs) {
      offsetMs = nextOffsetMs;
      if (lastTimestampMs > getDeviceTimeMs() + offsetMs + MAX_LEAD_MS) lastTimestampMs = 0;
    },
  };
}
