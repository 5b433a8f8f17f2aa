import { clamp } from 'es-toolkit/math/clamp';

import type { Database } from '../../database/database';
import { storedClockOffsetMs } from '../../database/repositories/syncCheckpoint';

// Ignoring a smaller error keeps an idle poll from writing to the database.
const TOLERANCE_MS = 500;

/** Sends a request and corrects the database's clock by the `serverTime` of its response. */
export async function requestWithClockCorrection<Response extends { serverTime: string }>(
  database: Database,
  sendRequest: () => Promise<Response>,
): Promise<Response> {
  const { clock } = database;
  const sentAtMs = clock.getDeviceTimeMs();
  const response = await sendRequest();
  const receivedAtMs = clock.getDeviceTimeMs();

  // The server read its clock at an unknown moment of the round trip, which bounds the offset. A
  // slow response has wide bounds and so leaves a good estimate alone.
  const serverTimeMs = Date.parse(response.serverTime);
  const offsetMs = clock.getOffsetMs();
  const boundedOffsetMs = clamp(offsetMs, serverTimeMs - receivedAtMs, serverTimeMs - sentAtMs);
  const isOffsetWrong = Math.abs(boundedOffsetMs - offsetMs) > TOLERANCE_MS;

  clock.setOffsetMs(isOffsetWrong ? boundedOffsetMs : offsetMs);
  if (isOffsetWrong) await storedClockOffsetMs.write(database, boundedOffsetMs);
  return response;
}
