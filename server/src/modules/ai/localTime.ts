import { addSeconds, SECONDS_PER_MINUTE } from '../../time.js';
import type { DispatcherContext } from './schemas.js';

/** Fills in what `context` omits from the server's clock. */
export function resolveLocalTime(context: DispatcherContext): Required<DispatcherContext> {
  const utcOffsetMinutes = context.utcOffsetMinutes ?? 0;
  const localNow = addSeconds(new Date(), utcOffsetMinutes * SECONDS_PER_MINUTE).toISOString();
  return {
    localDate: context.localDate ?? localNow.slice(0, 10),
    localTime: context.localTime ?? localNow.slice(11, 16),
    utcOffsetMinutes,
  };
}
